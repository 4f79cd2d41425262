import type { LocationSample } from '.';
import { ListenerSet, type Unsubscribe } from '../listeners';

/** 12 hours at 1 Hz: the longest recording. */
const MAX_BUFFERED_SAMPLE_COUNT = 43_200;

/** Forwards samples to listeners, and keeps those that arrive before the first listener. */
export class SampleBuffer {
    private readonly listeners = new ListenerSet<[LocationSample[]]>();
    private readonly bufferedSamples: LocationSample[] = [];

    addSamples(samples: LocationSample[]): void {
        if (this.listeners.size > 0) {
            this.listeners.notifyListeners(samples);
        } else if (this.bufferedSamples.length < MAX_BUFFERED_SAMPLE_COUNT) {
            this.bufferedSamples.push(...samples);
        }
    }

    watchSamples(listener: (samples: LocationSample[]) => void): Unsubscribe {
        const unsubscribe = this.listeners.addListener(listener);
        if (this.bufferedSamples.length > 0) listener(this.bufferedSamples.splice(0));
        return unsubscribe;
    }
}
