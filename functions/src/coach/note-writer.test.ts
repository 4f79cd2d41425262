import { analyzeTrack, computeSplits } from '@/domain/track';
import { formatDuration, formatElevation } from '@/domain/units';

import {
    createCoachInput,
    removeGuidance,
    SAMPLE_SESSIONS,
} from '../../../tests/support/guided-tracks';
import { createNoteWriter } from '.';
import { analyzeWorkout } from './analysis';
import { FINDING_CATEGORIES } from './analysis/finding';
import { writeAdvice } from './wording/advice';
import { composeNote } from './wording/compose-note';
import { createStatements } from './wording/statements';

const { easyRun, intervalRun, tempoRun, runWalk, walk, race, easyRide } = SAMPLE_SESSIONS;
const WORKOUT_IDS = Array.from({ length: 40 }, (_, index) => `workout-${index}`);
const writeNote = createNoteWriter();

const createPacedInput = (session, getPaceRatio) =>
    createCoachInput(session, { getStep: (position) => ({ paceRatio: getPaceRatio(position) }) });

/** The notes for all WORKOUT_IDS, from one analysis. */
function composeVariants(input) {
    const analysis = analyzeWorkout(input);
    return WORKOUT_IDS.map((workoutId) => {
        const variant = { ...input, workoutId, nextSession: intervalRun.session };
        const advice = writeAdvice(variant, analysis);
        return composeNote(createStatements(variant, analysis), advice, workoutId);
    });
}

const INPUTS = {
    steadyRun: createCoachInput(easyRun, { getStep: () => ({ hr: 140 }) }),
    heartRateDrift: createCoachInput(easyRun, {
        getStep: ({ progress }) => ({ paceRatio: 1.12, hr: progress < 0.6 ? 140 : 155 }),
    }),
    hill: createCoachInput(easyRun, {
        getStep: ({ distanceM }) =>
            distanceM >= 3000 && distanceM < 4000 ? { paceRatio: 1.14, grade: 0.04 } : {},
        noise: { seed: 1 },
    }),
    fade: createPacedInput(tempoRun, ({ progress }) => 0.83 + 0.42 * progress),
    evenRepeats: createCoachInput(intervalRun),
    fastRepeats: createPacedInput(intervalRun, () => 0.8),
    fadingRepeats: createPacedInput(intervalRun, ({ repeatNumber }) => 1 + 0.03 * repeatNumber),
    unevenRepeats: createPacedInput(runWalk, ({ repeatNumber }) => (repeatNumber === 3 ? 0.7 : 1)),
    fastRace: createPacedInput(race, ({ progress }) => 0.95 - 0.1 * progress),
    fastRide: createPacedInput(easyRide, () => 0.7),
    partialSplit: createCoachInput(walk, { finishSec: 345 }),
    shortTempo: createCoachInput(tempoRun, { finishSec: 900 }),
    shortIntervals: createCoachInput(intervalRun, { finishSec: 900 }),
    warmUpOnly: createCoachInput(intervalRun, { finishSec: 400 }),
    unguided: removeGuidance(createCoachInput(runWalk)),
};

test('INPUTS yield every type of finding', () => {
    const findings = Object.values(INPUTS).flatMap((input) => analyzeWorkout(input).findings);

    expect(new Set(findings.map(({ type }) => type))).toEqual(
        new Set(Object.keys(FINDING_CATEGORIES)),
    );
});

describe.each(Object.keys(INPUTS))('every note for %s', (name) => {
    const notes = composeVariants(INPUTS[name]);

    test('has at most 600 characters', () => {
        expect(notes.filter((note) => note.length > 600)).toEqual([]);
    });

    test('cites a split number', () => {
        expect(notes.filter((note) => !/Kilometers? \d/.test(note))).toEqual([]);
    });

    test('has a value for every placeholder', () => {
        expect(notes.filter((note) => /[{}—]|undefined|null|NaN/.test(note))).toEqual([]);
    });
});

test('cites the pace and the climb of the splits table', async () => {
    const split = computeSplits(analyzeTrack(INPUTS.hill.track, 'run'), 'km')[3];

    const sentence = (await writeNote(INPUTS.hill))
        .split('. ')
        .find((text) => / \d+ m\b/.test(text));

    expect(sentence).toContain('Kilometer 4');
    expect(sentence).toContain(`${formatDuration(split.durationSec)} /km`);
    expect(sentence).toContain(`${formatElevation(split.elevDeltaM, 'km')} m`);
});

test('cites the distance and pace of a workout with only a partial split', async () => {
    const note = await writeNote(INPUTS.partialSplit);

    expect(note).toContain('0.50 km of Kilometer 1');
    expect(note).toContain('11:30 /km');
});

test('uses only miles if units is mi', async () => {
    const note = await writeNote({ ...INPUTS.hill, units: 'mi' });

    expect(note).toMatch(/Miles? \d.* \d+ ft/);
    expect(note).not.toMatch(/kilometer|km/i);
});

test('describes a ride by speed', async () => {
    const note = await writeNote(INPUTS.fastRide);

    expect(note).toMatch(/\d km\/h/);
    expect(note).not.toMatch(/\/km|\brun/);
});

test('does not mention heart rate that was not recorded', () => {
    expect(composeVariants(INPUTS.evenRepeats).join(' ')).not.toMatch(/heart|bpm/i);
});

test('returns the same note for the same input', async () => {
    expect(await writeNote(INPUTS.fade)).toBe(await writeNote(INPUTS.fade));
});

test('varies the wording with workoutId', () => {
    expect(new Set(composeVariants(INPUTS.steadyRun)).size).toBeGreaterThan(30);
});

describe('advice', () => {
    const addNextSession = (input, date) => ({
        ...input,
        localDate: '2027-01-05',
        nextSession: { ...intervalRun.session, date },
    });

    test.each([
        ['2027-01-07', 'Thursday'],
        ['2027-01-14', 'January 14'],
    ])('calls %s "%s" after a workout on 2027-01-05', async (date, expectedDay) => {
        expect(await writeNote(addNextSession(INPUTS.unguided, date))).toContain(expectedDay);
    });

    test('names the next session', async () => {
        const note = await writeNote(addNextSession(INPUTS.unguided, '2027-01-07'));

        expect(note).toContain('your 5 × 3 min intervals');
    });

    test('applies a fast start to the next session', async () => {
        const note = await writeNote(addNextSession(INPUTS.fade, '2027-01-07'));

        expect(note).toContain('the first interval');
    });

    test('recommends rest after the last race', async () => {
        expect(await writeNote(INPUTS.fastRace)).toMatch(/restful days|job is rest/);
    });
});

test('rejects a track without a split', async () => {
    const input = { ...INPUTS.steadyRun, track: { points: [], pauses: [] } };

    await expect(writeNote(input)).rejects.toThrow('track must have at least 1 split');
});
