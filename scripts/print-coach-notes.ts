// Usage: tsx scripts/print-coach-notes.ts [templateKey ...] [--5k 30:00] [--units mi]
// Simulates an imperfect athlete through each plan and prints the composed notes in order.
import { parseArgs } from 'node:util';

import { formatLocalDate } from '@/domain/dates';
import { estimateSession, parseRaceTimeSec, PLAN_TEMPLATES } from '@/domain/plan';
import { unitsSchema } from '@/domain/schema';
import { type Effort, type Sport, type TemplateKey, templateKeySchema } from '@/domain/schema/plan';
import { getSessionTitle, getTemplateName } from '@/locale/plan-sessions';

import { createNoteWriter } from '../functions/src/coach';
import {
    type AthleteStep,
    createCoachInput,
    listPlanSessions,
    removeGuidance,
    type SessionPosition,
} from '../tests/support/guided-tracks';

interface Scenario {
    name: string;
    /** Applies to the main segments. */
    getPaceRatio?: (position: SessionPosition, sessionProgress: number) => number;
    maxGrade?: number;
    hrDriftBpm?: number;
    finishFraction?: number;
    isUnguided?: boolean;
}

/** The length is coprime with the 4 sessions of a week, so a scenario meets different sessions. */
const SCENARIOS: Scenario[] = [
    {
        name: 'fast start',
        getPaceRatio: ({ repeatNumber, segment, progress }) => {
            const isShort = (segment.durationSec ?? Infinity) <= 480;
            return repeatNumber === 1 && (isShort || progress < 0.3) ? 0.85 : 1.02;
        },
    },
    { name: 'as planned' },
    { name: 'too fast', getPaceRatio: () => 0.88 },
    { name: 'hills', maxGrade: 0.035 },
    { name: 'uneven', getPaceRatio: ({ repeatNumber }) => (repeatNumber % 2 === 0 ? 0.9 : 1.08) },
    { name: 'strong finish', getPaceRatio: (_, progress) => 1.05 - 0.09 * progress },
    { name: 'cut short', finishFraction: 0.55 },
    { name: 'fading', getPaceRatio: (_, progress) => 0.95 + 0.27 * progress },
    { name: 'unguided', isUnguided: true },
    { name: 'hot day', hrDriftBpm: 28 },
    { name: 'as planned' },
    { name: 'tired', getPaceRatio: () => 1.13 },
    { name: 'as planned' },
];

const DEFAULT_TEMPLATE_KEYS: TemplateKey[] = ['first-5k', 'faster-5k', 'first-long-ride'];
const PACE_CHANGE_PER_GRADE: Record<Sport, number> = { run: 3, ride: 15 };
const HEART_RATES: Record<Effort, number> = {
    walk: 105,
    recovery: 130,
    easy: 138,
    tempo: 160,
    interval: 170,
    race: 165,
};

const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
        '5k': { type: 'string', default: '30:00' },
        units: { type: 'string', default: 'mi' },
    },
});
const units = unitsSchema.parse(options.units);
const writeNote = createNoteWriter();

function simulateStep(
    { getPaceRatio = () => 1, maxGrade = 0, hrDriftBpm = 6 }: Scenario,
    position: SessionPosition,
    { sport, plannedSec, hasSensor }: { sport: Sport; plannedSec: number; hasSensor: boolean },
): AthleteStep {
    const { segment, repeatNumber, elapsedSec, distanceM } = position;
    const progress = elapsedSec / plannedSec;
    const grade = maxGrade * Math.sin(distanceM / 800);
    const isMain = repeatNumber > 0 || segment.durationSec === plannedSec;
    const effortRatio = isMain ? getPaceRatio(position, progress) : 1.02;
    const variation = 1 + 0.015 * Math.sin((elapsedSec + plannedSec) / 170);
    return {
        paceRatio: effortRatio * variation * Math.exp(PACE_CHANGE_PER_GRADE[sport] * grade),
        grade,
        hr: hasSensor ? Math.round(HEART_RATES[segment.effort] + hrDriftBpm * progress) : null,
    };
}

async function printNotes(templateKey: TemplateKey): Promise<void> {
    const { sport } = PLAN_TEMPLATES[templateKey];
    const sessions = listPlanSessions(templateKey, parseRaceTimeSec(options['5k']) ?? NaN);
    console.log(`\n${getTemplateName(templateKey)}`);

    for (const [index, session] of sessions.entries()) {
        const scenario = SCENARIOS[index % SCENARIOS.length];
        const plannedSec = estimateSession(session.segments).durationSec;
        const conditions = { sport, plannedSec, hasSensor: index % 3 !== 2 };
        const input = createCoachInput(
            { type: sport, session },
            {
                getStep: (position) => simulateStep(scenario, position, conditions),
                finishSec: plannedSec * (scenario.finishFraction ?? Infinity),
                noise: { seed: index + 1, driftM: 2 },
            },
        );
        const note = await writeNote({
            ...(scenario.isUnguided ? removeGuidance(input) : input),
            workoutId: `${templateKey}-${session.date}`,
            units,
            nextSession: sessions.at(index + 1) ?? null,
        });

        const day = `Week ${session.week} ${formatLocalDate(session.date, 'ddd')}`;
        const title = getSessionTitle(session, sport, units);
        console.log(`\n${day}: ${title} (${scenario.name}, ${note.length} characters)\n${note}`);
    }
}

async function printPlans(templateKeys: TemplateKey[]): Promise<void> {
    for (const templateKey of templateKeys) await printNotes(templateKey);
}

const templateKeys = templateKeySchema.array().parse(positionals);
void printPlans(templateKeys.length > 0 ? templateKeys : DEFAULT_TEMPLATE_KEYS);
