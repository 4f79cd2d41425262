import * as fc from 'fast-check';

import type * as actions from './actions';
import { PHONE_COUNT, Simulation } from './simulation';

const DEFAULT_SEED = 1;
const MAX_STEP_COUNT = 50;

const WEIGHTS_BY_ACTION: Record<keyof typeof actions, number> = {
    extendRecording: 3,
    finishRecording: 5,
    discardRecording: 1,
    editTitle: 3,
    deleteListedWorkout: 2,
    deliverWatchWorkout: 3,
    claimWorkout: 3,
    resendWatchWorkouts: 2,
    toggleWatchAcknowledgements: 1,
    dropServerAcknowledgement: 2,
    toggleNetwork: 2,
    restartProcess: 1,
    switchAccount: 2,
    advanceTime: 1,
};

const faultArbitrary = fc.record({
    type: fc.constantFrom('crash', 'fullDisk'),
    writeCount: fc.oneof(fc.nat(4), fc.nat(20)),
});

const stepArbitrary = fc.record({
    action: fc.oneof(
        ...Object.entries(WEIGHTS_BY_ACTION).map(([action, weight]) => ({
            arbitrary: fc.constant(action),
            weight,
        })),
    ),
    // Most steps use the first phone, because most faults need several steps on one phone.
    phoneIndex: fc.oneof(fc.constant(0), fc.nat(PHONE_COUNT - 1)),
    index: fc.nat(5),
    fault: fc.option(faultArbitrary, { freq: 2 }),
    messageIndexes: fc.array(fc.nat(7), { maxLength: 16, size: 'max' }),
});

/** Rejects with the seed and the failing sequence. */
export function checkSequences({ server, createRuntime, sequenceCount }) {
    const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });
    const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
        const simulation = new Simulation({ server, createRuntime });
        try {
            await simulation.createAccounts();
            for (const step of steps) await simulation.runStep(step);
            await simulation.assertConvergence();
        } finally {
            await simulation.endProcesses();
            server.resetState();
        }
    });
    const seed = Number(process.env.FAULT_SEED ?? DEFAULT_SEED);
    return fc.assert(property, {
        seed,
        endOnFailure: !process.env.FAULT_SHRINK,
        unbiased: true,
        includeErrorInReport: true,
        numRuns: sequenceCount,
    });
}
