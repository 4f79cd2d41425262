// Usage: tsx scripts/print-plan.ts [templateKey ...] [--5k 30:00] [--ride 40] [--days 4]
//     [--long-day 6] [--rest-day 0] [--start 2027-01-03] [--units km]
// Prints one line per week for each template, or for every template if none is named.
import { parseArgs } from 'node:util';

import { formatLocalDate, getLocalDate } from '@/domain/dates';
import {
    computeWeeklyVolumes,
    estimateSession,
    generatePlanWorkouts,
    parseDistanceKm,
    parseRaceTimeSec,
    PLAN_TEMPLATES,
    suggestStartDate,
} from '@/domain/plan';
import { unitsSchema } from '@/domain/schema';
import {
    type PlanDay,
    type Sport,
    type TemplateKey,
    templateKeySchema,
} from '@/domain/schema/plan';
import { formatDistance } from '@/domain/units';
import { formatTargetRange, getSessionTitle, getTemplateName } from '@/locale/plan-sessions';

const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
        '5k': { type: 'string', default: '30:00' },
        ride: { type: 'string', default: '40 km' },
        days: { type: 'string', default: '4' },
        'long-day': { type: 'string', default: '6' },
        'rest-day': { type: 'string' },
        start: { type: 'string' },
        units: { type: 'string', default: 'km' },
    },
});
const units = unitsSchema.parse(options.units);

function generateDays(templateKey: TemplateKey): PlanDay[] {
    const longDay = Number(options['long-day']);
    return generatePlanWorkouts({
        templateKey,
        fitnessInput: {
            recent5kSec: parseRaceTimeSec(options['5k']) ?? NaN,
            longestRideKm: parseDistanceKm(options.ride, units) ?? NaN,
        },
        daysPerWeek: Number(options.days),
        longDay,
        restDay: options['rest-day'] === undefined ? null : Number(options['rest-day']),
        startDate: options.start ?? suggestStartDate(getLocalDate(Date.now(), 0), longDay),
    });
}

function formatSession(day: PlanDay, sport: Sport): string {
    const { durationSec, distanceM } = estimateSession(day.segments);
    const weekday = formatLocalDate(day.date, 'dd');
    const distance = day.kind === 'long' ? `${formatDistance(distanceM, units, 1)} ${units}, ` : '';
    const minutes = Math.round(durationSec / 60);
    return `${weekday} ${getSessionTitle(day, sport, units)} (${distance}${minutes}')`;
}

function printPlan(templateKey: TemplateKey): void {
    const { sport } = PLAN_TEMPLATES[templateKey];
    const sessions = generateDays(templateKey).filter(({ kind }) => kind !== 'rest');
    const bands = sessions
        .flatMap(({ segments }) => segments)
        .map((segment) => `${segment.effort} ${formatTargetRange(segment, sport, units)}`);
    console.log(`\n${getTemplateName(templateKey)}: ${[...new Set(bands)].join(', ')}`);

    for (const { week, durationSec } of computeWeeklyVolumes(sessions)) {
        const minutes = String(Math.round(durationSec / 60)).padStart(4);
        const columns = sessions
            .filter((day) => day.week === week)
            .map((day) => formatSession(day, sport));
        console.log([`${String(week).padStart(2)} ${minutes}'`, ...columns].join(' | '));
    }
}

const templateKeys = templateKeySchema.array().parse(positionals);
(templateKeys.length > 0 ? templateKeys : templateKeySchema.options).forEach(printPlan);
