const WINDOW_SAMPLE_COUNT = 30;
const WARM_UP_SAMPLE_COUNT = 3;
const MAX_SAMPLE_RATIO = 3;
const MAX_SAMPLE_OFFSET_M = 1;

/** The exponential moving average of a signal's absolute second difference. */
export class NoiseEstimator {
    meanM = 0;
    isReady = false;

    private sampleCount = 0;

    addSample(secondDifferenceM: number): void {
        // A turn or a stop is one large sample, whereas noise persists, so samples are clipped.
        const maxSampleM = MAX_SAMPLE_RATIO * this.meanM + MAX_SAMPLE_OFFSET_M;
        const isClipped = this.isReady && secondDifferenceM > maxSampleM;
        const sampleM = isClipped ? maxSampleM : secondDifferenceM;

        if (this.sampleCount < WINDOW_SAMPLE_COUNT) {
            this.sampleCount += 1;
            this.isReady = this.sampleCount >= WARM_UP_SAMPLE_COUNT;
        }
        this.meanM += (sampleM - this.meanM) / this.sampleCount;
    }
}
