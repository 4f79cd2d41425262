import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { GuidanceMachine } from '.';

const VECTOR_DIRECTORY = join(__dirname, 'vectors');
const vectors = readdirSync(VECTOR_DIRECTORY).flatMap(
    (fileName) => JSON.parse(readFileSync(join(VECTOR_DIRECTORY, fileName), 'utf8')).vectors,
);

/** The reference runner of the format that docs/guidance.md describes. */
function runVector({ type, segments, steps }) {
    let machine = new GuidanceMachine({ type, segments });
    const totals = { activeSec: 0, distanceM: 0, movingSec: 0, altM: 0, speedMps: null };
    const cues = [];

    function advanceTime() {
        const { activeSec } = totals;
        cues.push(...machine.advanceTime(activeSec).map((cue) => ({ activeSec, ...cue })));
    }

    function runMovement({
        durationSec,
        paceSecPerKm,
        gradePercent = 0,
        jitterM = 0,
        speedErrorsMps,
        delivery = 'live',
    }) {
        const stepM = paceSecPerKm === null ? 0 : 1000 / paceSecPerKm;
        for (let second = 0; second < durationSec; second++) {
            totals.activeSec += 1;
            totals.distanceM += stepM;
            totals.movingSec += stepM > 0 ? 1 : 0;
            totals.altM += (stepM * gradePercent) / 100;
            const distanceM = totals.distanceM + (totals.activeSec % 2 === 0 ? jitterM : -jitterM);
            const speedMps = speedErrorsMps
                ? stepM + speedErrorsMps[second % speedErrorsMps.length]
                : null;
            if (delivery === 'live' || delivery === 'batch')
                machine.addSample({ ...totals, distanceM, speedMps });
            if (delivery === 'live' || delivery === 'timeOnly') advanceTime();
        }
        if (delivery === 'batch') advanceTime();
    }

    const controls = {
        skip: () => machine.skipSegment(totals.activeSec),
        pause: () => machine.startPause(),
        resume: () => machine.endPause(),
        relaunch: () => {
            machine = new GuidanceMachine({
                type,
                segments,
                progress: machine.getProgress(),
                activeSec: totals.activeSec,
                lastSample: { ...totals },
            });
        },
    };

    machine.addSample({ ...totals });
    advanceTime();
    for (const step of steps) {
        if (step.action === 'move') {
            runMovement(step);
        } else {
            controls[step.action]();
            advanceTime();
        }
    }
    return { cues, state: machine.getState() ?? {} };
}

test.each(vectors)('$name', (vector) => {
    const { cues, state } = runVector(vector);

    expect(cues).toEqual(vector.expectedCues);
    expect(state).toMatchObject(vector.expectedState ?? {});
});
