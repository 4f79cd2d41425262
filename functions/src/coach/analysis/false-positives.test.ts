import {
    createCoachInput,
    removeGuidance,
    SAMPLE_SESSIONS,
} from '../../../../tests/support/guided-tracks';
import { addGpsNoise, filterPoints } from '../../../../tests/support/tracks';
import { analyzeWorkout } from '.';
import { FINDING_CATEGORIES } from './finding';

const { easyRun, intervalRun, tempoRun, easyRide, climbingRide } = SAMPLE_SESSIONS;

const listTypes = (input) => analyzeWorkout(input).findings.map(({ type }) => type);

const listDeviations = (input) =>
    listTypes(input).filter((type) => FINDING_CATEGORIES[type] === 'deviation');

describe.each(Object.keys(SAMPLE_SESSIONS))('%s on target', (name) => {
    const input = createCoachInput(SAMPLE_SESSIONS[name]);

    test.each([1, 2, 3])('has no deviation with GPS noise of seed %d', (seed) => {
        const track = addGpsNoise(input.track, { seed });

        expect(listDeviations({ ...input, track })).toEqual([]);
    });
});

test('a tempo block after its warm-up is not a negative split', () => {
    const input = createCoachInput(tempoRun, { finishSec: 1800 });

    expect([...listTypes(input), ...listTypes(removeGuidance(input))]).not.toContain(
        'negativeSplit',
    );
});

test('an omitted cool-down is not a deviation', () => {
    expect(listDeviations(createCoachInput(tempoRun, { finishSec: 1800 }))).toEqual([]);
});

test('walked recoveries and a walked cool-down are not a deviation', () => {
    const input = createCoachInput(intervalRun, {
        getStep: ({ segment }) => ({ paceRatio: segment.effort === 'recovery' ? 1.8 : 1 }),
    });

    expect(listDeviations(input)).toEqual([]);
});

test.each([
    [
        'a run down and up a hill',
        easyRun,
        { paceRatio: 0.9, grade: -0.04 },
        { paceRatio: 1.16, grade: 0.04 },
    ],
    [
        'a ride down and up a hill',
        easyRide,
        { paceRatio: 0.6, grade: -0.04 },
        { paceRatio: 1.9, grade: 0.04 },
    ],
    ['a ride with a tailwind, then a headwind', easyRide, { paceRatio: 0.83 }, { paceRatio: 1.2 }],
])('%s has no deviation', (_, session, firstStep, secondStep) => {
    const input = createCoachInput(session, {
        getStep: ({ progress }) => (progress < 0.5 ? firstStep : secondStep),
    });

    expect(listDeviations(input)).toEqual([]);
});

test('slow climbs and fast descents in a climbing session are not a deviation', () => {
    const stepsByLabel = {
        tempo: { paceRatio: 2.2, grade: 0.06 },
        recover: { paceRatio: 0.55, grade: -0.05 },
    };
    const input = createCoachInput(climbingRide, {
        getStep: ({ segment }) => stepsByLabel[segment.label] ?? {},
    });

    expect(listDeviations(input)).toEqual([]);
});

test.each([
    ['stop', 'easyRun'],
    ['pause', 'easyRun'],
    ['stop', 'intervalRun'],
    ['pause', 'intervalRun'],
])('a 90 s %s late in %s is not a deviation', (action, name) => {
    const input = createCoachInput(SAMPLE_SESSIONS[name], {
        getStep: ({ elapsedSec }) => (elapsedSec >= 1830 && elapsedSec < 1920 ? { action } : {}),
        noise: { seed: 1 },
    });

    expect(listDeviations(input)).toEqual([]);
});

test('a GPS gap across the end of a repeat is not a deviation', () => {
    const input = createCoachInput(intervalRun);
    const track = filterPoints(input.track, ({ t }) => t < 1850 || t > 2200);

    expect(listDeviations({ ...input, track })).toEqual([]);
});
