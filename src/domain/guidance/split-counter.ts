import type { Units } from '../schema';
import { METERS_PER_UNIT } from '../units';
import { interpolateSamples } from './interpolation';
import type { GuidanceProgress } from './progress';
import type { GuidanceSample, SplitCue } from './types';

const MAX_SPLIT_AGE_SEC = 30;

/** Counts splits in both units, because the user can change units during a recording. */
export class SplitCounter {
    private readonly pendingSplits: { cue: SplitCue; endSec: number }[] = [];

    constructor(
        public totals: GuidanceProgress['splitTotals'],
        private lastSample: GuidanceSample,
    ) {}

    addSample(sample: GuidanceSample): void {
        this.countSplits('km', sample);
        this.countSplits('mi', sample);
        this.lastSample = sample;
    }

    /** Returns each split once, unless it ended over MAX_SPLIT_AGE_SEC before `activeSec`. */
    takeCues(activeSec: number): SplitCue[] {
        return this.pendingSplits
            .splice(0)
            .filter(({ endSec }) => activeSec - endSec <= MAX_SPLIT_AGE_SEC)
            .map(({ cue }) => cue);
    }

    private countSplits(units: Units, sample: GuidanceSample): void {
        const unitM = METERS_PER_UNIT[units];
        const splitCount = Math.floor(sample.distanceM / unitM);
        for (let index = this.totals[units].splitCount + 1; index <= splitCount; index++) {
            const end = interpolateSamples(this.lastSample, sample, 'distanceM', index * unitM);
            const movingSec = Math.round(end.movingSec);
            const durationSec = movingSec - this.totals[units].movingSec;
            this.totals = { ...this.totals, [units]: { splitCount: index, movingSec } };
            this.pendingSplits.push({
                cue: { type: 'split', units, index, durationSec },
                endSec: end.activeSec,
            });
        }
    }
}
