/** A measurement applies for this long, unless a newer one replaces it. */
const MEASUREMENT_EXPIRY_MS = 10_000;
/** Half of a sensor's 1 s interval: a measurement this soon after a fix is the nearest one. */
const LOOKAHEAD_MS = 500;
/** Location samples that arrive later than this get no heart rate. */
const RETENTION_MS = 5 * 60_000;

/** Recent measurements, so that a late location sample gets the heart rate of its own time. */
export class HeartRateHistory {
    private readonly measurements: { timeMs: number; bpm: number }[] = [];

    addMeasurement(timeMs: number, bpm: number): void {
        this.measurements.push({ timeMs, bpm });
        while (timeMs - this.measurements[0].timeMs > RETENTION_MS) this.measurements.shift();
    }

    getBpmAt(timeMs: number): number | null {
        const latest = this.measurements.findLast(
            (measurement) => measurement.timeMs <= timeMs + LOOKAHEAD_MS,
        );
        return latest && timeMs - latest.timeMs <= MEASUREMENT_EXPIRY_MS ? latest.bpm : null;
    }
}
