import type { Units } from '../schema';
import { collapseWhitespace, parseDecimal } from '../text';
import { METERS_PER_UNIT, SECONDS_PER_HOUR } from '../units';

/** "30:15", "0:30:15", and the forms that a numeric keypad allows, such as "30.15". */
const CLOCK_TIME_PATTERN =
    /^(?:(\d+)[:.,](?=[0-5]\d\D))?(\d+)[:., ]([0-5]\d)(?:m|mins?|minutes?)?$/;

/** "30", "30,5", "30min", "30m15s", "30'15" and "1h", without spaces around the units. */
const UNIT_TIME_PATTERN =
    /^(?:(\d+)(?:h|hrs?|hours?))?(?:([\d.,]+)(?:(?:m|mins?|minutes?|['’])(?:([0-5]?\d)(?:s|secs?|seconds?|["”])?)?)?)?$/;

const DISTANCE_PATTERN = /^([\d.,]+) ?(?:(k|kms?|kilomet(?:er|re)s?)|(mi|miles?))?$/;

/**
 * Returns `null` if `text` is unreadable. A number without a unit is minutes. After a point or a
 * comma, two digits below 60 are seconds and any other digits are a fraction of a minute.
 */
export function parseRaceTimeSec(text: string): number | null {
    const normalizedText = collapseWhitespace(text).toLowerCase();
    if (normalizedText === '') return null;

    const compactText = normalizedText.replace(/ ?([a-z'’]+) ?/g, '$1');
    const match = CLOCK_TIME_PATTERN.exec(compactText) ?? UNIT_TIME_PATTERN.exec(compactText);
    if (!match) return null;

    const [, hours = '0', minutes = '0', seconds = '0'] = match;
    const totalSec =
        Number(hours) * SECONDS_PER_HOUR + parseDecimal(minutes) * 60 + Number(seconds);
    return Number.isFinite(totalSec) ? Math.round(totalSec) : null;
}

/** Returns `null` if `text` is unreadable. A unit in `text` overrides `units`. */
export function parseDistanceKm(text: string, units: Units): number | null {
    const match = DISTANCE_PATTERN.exec(collapseWhitespace(text).toLowerCase());
    if (!match) return null;

    const [, numberText, kilometerSuffix, mileSuffix] = match;
    const distance = parseDecimal(numberText);
    if (!Number.isFinite(distance)) return null;

    const isMiles = mileSuffix !== undefined || (kilometerSuffix === undefined && units === 'mi');
    return isMiles ? (distance * METERS_PER_UNIT.mi) / METERS_PER_UNIT.km : distance;
}
