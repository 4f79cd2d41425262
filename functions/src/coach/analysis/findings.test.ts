import {
    createCoachInput,
    removeGuidance,
    SAMPLE_SESSIONS,
} from '../../../../tests/support/guided-tracks';
import { analyzeWorkout } from '.';

const { easyRun, longRun, intervalRun, tempoRun, runWalk, walk, race, easyRide } = SAMPLE_SESSIONS;

const indexFindings = (input) =>
    Object.fromEntries(analyzeWorkout(input).findings.map((finding) => [finding.type, finding]));

const getFindings = (session, getStep) => indexFindings(createCoachInput(session, { getStep }));

describe('targets', () => {
    test('finds an average in the band', () => {
        expect(1000 / getFindings(tempoRun).onTarget.speedMps).toBeCloseTo(324, 0);
    });

    test('finds an average just outside the band', () => {
        expect(getFindings(tempoRun, () => ({ paceRatio: 1.035 }))).toHaveProperty('nearTarget');
    });

    test('finds 80% in the band when 8 of 40 minutes are slow', () => {
        const { timeInBand } = getFindings(easyRun, ({ progress }) => ({
            paceRatio: progress < 0.8 ? 1 : 1.2,
        }));

        expect(timeInBand.fraction).toBeCloseTo(0.8, 1);
    });

    test('compares only the splits inside the tempo block with its band', () => {
        const { splitsOnTarget } = getFindings(tempoRun);

        expect(splitsOnTarget.splits.map(({ number }) => number)).toEqual([3, 4, 5]);
    });

    test.each([
        ['easyTooHard', 'easyRun', 0.88],
        ['easyTooHard', 'runWalk', 0.85],
        ['easyTooHard', 'walk', 0.55],
        ['slowEasyPace', 'easyRun', 1.15],
        ['fasterThanTarget', 'intervalRun', 0.92],
        ['slowerThanTarget', 'tempoRun', 1.08],
        ['aheadOfGoal', 'race', 0.9],
    ])('finds %s in %s at %d times the target pace', (type, name, paceRatio) => {
        expect(getFindings(SAMPLE_SESSIONS[name], () => ({ paceRatio }))).toHaveProperty(type);
    });

    test.each(['warmup', 'recover', 'cooldown'])('finds a fast %s segment', (label) => {
        const { easySegmentTooFast } = getFindings(intervalRun, ({ segment }) => ({
            paceRatio: segment.label === label ? 0.8 : 1,
        }));

        expect(easySegmentTooFast.label).toBe(label);
    });

    test('finds gentleWalk in a slow recovery walk', () => {
        expect(getFindings(walk, () => ({ paceRatio: 1.5 }))).toHaveProperty('gentleWalk');
    });

    test('adds wind as context to a deviation on a ride', () => {
        expect(getFindings(easyRide, () => ({ paceRatio: 0.7 }))).toHaveProperty('wind');
    });
});

describe('trends', () => {
    test('finds a fast first split', () => {
        const { fastStart } = getFindings(easyRun, ({ distanceM }) => ({
            paceRatio: distanceM < 1000 ? 0.87 : 1,
        }));

        expect(fastStart.span).toMatchObject({ series: 'split', number: 1 });
    });

    test('finds a fast first third of a tempo block', () => {
        const { fastStart } = getFindings(tempoRun, ({ repeatNumber, progress }) => ({
            paceRatio: repeatNumber === 1 && progress < 0.3 ? 0.9 : 1,
        }));

        expect(fastStart.span).toBeNull();
    });

    test('finds a fast first repeat', () => {
        const { fastStart } = getFindings(intervalRun, ({ repeatNumber }) => ({
            paceRatio: repeatNumber === 1 ? 0.9 : 1,
        }));

        expect(fastStart.span).toMatchObject({ series: 'repeat', number: 1 });
    });

    test.each([
        ['fade', 1, 1.12],
        ['negativeSplit', 1.03, 0.98],
        ['evenHalves', 1, 1],
    ])('finds %s in halves at %d and %d times the target pace', (type, first, second) => {
        const findings = getFindings(longRun, ({ progress }) => ({
            paceRatio: progress < 0.5 ? first : second,
        }));

        expect(findings).toHaveProperty(type);
    });

    test.each([
        ['fadingRepeats', [0.99, 1, 1.04, 1.08, 1.12], 1, 5],
        ['unevenRepeats', [1, 1.08, 1, 0.93, 1], 4, 2],
        ['evenRepeats', [1, 0.99, 1.01, 1, 1], 2, 3],
    ])('finds %s in the pace ratios %j', (type, ratios, fasterNumber, slowerNumber) => {
        const findings = getFindings(intervalRun, ({ repeatNumber }) => ({
            paceRatio: ratios[repeatNumber - 1],
        }));

        expect(findings[type]).toMatchObject({
            faster: { number: fasterNumber },
            slower: { number: slowerNumber },
        });
    });

    test('finds the hill that explains a slow split', () => {
        const { hill } = getFindings(easyRun, ({ distanceM }) =>
            distanceM >= 3000 && distanceM < 4000 ? { paceRatio: 1.14, grade: 0.04 } : {},
        );

        expect(hill.span).toMatchObject({ series: 'split', number: 4 });
    });

    test('does not explain a very slow split with a small hill', () => {
        const findings = getFindings(easyRun, ({ distanceM }) =>
            distanceM >= 3000 && distanceM < 4000 ? { paceRatio: 1.5, grade: 0.02 } : {},
        );

        expect(findings).not.toHaveProperty('hill');
    });
});

describe('heart rate', () => {
    test('finds drift at a constant pace', () => {
        const { heartRateDrift } = getFindings(easyRun, ({ progress }) => ({
            hr: progress < 0.6 ? 140 : 154,
        }));

        expect(heartRateDrift).toMatchObject({ firstHr: 140, secondHr: 154 });
    });

    test('finds a steady heart rate', () => {
        expect(getFindings(easyRun, () => ({ hr: 140 }))).toHaveProperty('steadyHeartRate');
    });

    test.each([
        ['a faster pace', { paceRatio: 0.95 }],
        ['a climb', { grade: 0.02 }],
    ])('finds no drift if %s explains the rise', (_, lateStep) => {
        const findings = getFindings(easyRun, ({ progress }) =>
            progress < 0.6 ? { hr: 140 } : { hr: 154, ...lateStep },
        );

        expect(findings).not.toHaveProperty('heartRateDrift');
    });

    test('finds no steady heart rate if the sensor disconnects', () => {
        const findings = getFindings(easyRun, ({ progress }) => ({
            hr: progress < 0.7 ? 140 : null,
        }));

        expect(findings).not.toHaveProperty('steadyHeartRate');
    });
});

describe('completion', () => {
    test.each([
        ['easyRun', 1200, { type: 'cutShort', actual: 1200, planned: 2400 }],
        ['race', 1350, { type: 'cutShort', measure: 'distanceM', planned: 5000 }],
        ['tempoRun', 1200, { type: 'blockCutShort', actualSec: 600, plannedSec: 1200 }],
        ['intervalRun', 1440, { type: 'repeatsCutShort', completedCount: 3, plannedCount: 5 }],
        ['intervalRun', 400, { type: 'mainSetMissed' }],
    ])('%s finished after %d s yields %j', (name, finishSec, expectedFinding) => {
        const findings = indexFindings(createCoachInput(SAMPLE_SESSIONS[name], { finishSec }));

        expect(findings[expectedFinding.type]).toMatchObject(expectedFinding);
    });

    test('does not count a skipped repeat', () => {
        const { repeatsCutShort } = getFindings(intervalRun, ({ repeatNumber }) =>
            repeatNumber === 2 ? { action: 'skip' } : {},
        );

        expect(repeatsCutShort.completedCount).toBe(4);
    });

    test('counts the runs of a run/walk session', () => {
        expect(getFindings(runWalk).repeatsCompleted.completedCount).toBe(8);
    });

    test('finds a finished race', () => {
        expect(getFindings(race).goalFinished.distanceM).toBeCloseTo(5000, -2);
    });
});

describe('without segmentTimes', () => {
    test('rates no segment of an interval session', () => {
        const findings = indexFindings(removeGuidance(createCoachInput(intervalRun)));

        expect(Object.keys(findings)).toEqual(['unguided', 'totals', 'fastestSplit']);
    });

    test('compares a session of one segment with its target', () => {
        const input = createCoachInput(easyRun, { getStep: () => ({ paceRatio: 0.88 }) });

        expect(indexFindings(removeGuidance(input))).toHaveProperty('easyTooHard');
    });

    test('finds a session cut short from its duration', () => {
        const input = createCoachInput(intervalRun, { finishSec: 900 });

        expect(indexFindings(removeGuidance(input)).cutShort.actual).toBe(900);
    });
});

describe('standing still', () => {
    test('does not count the intervals in which the user stood still', () => {
        const input = createCoachInput(intervalRun, {
            getStep: ({ repeatNumber }) => (repeatNumber > 2 ? { action: 'stop' } : {}),
            noise: { seed: 1 },
        });

        expect(indexFindings(input).repeatsCutShort).toMatchObject({ completedCount: 2 });
    });

    test('reports only the moving time of a tempo block that was mostly a stop', () => {
        const { blockCutShort } = getFindings(tempoRun, ({ segment, progress }) =>
            segment.label === 'tempo' && progress >= 0.25 ? { action: 'stop' } : {},
        );

        expect(blockCutShort.actualSec).toBeCloseTo(300, -1);
    });
});
