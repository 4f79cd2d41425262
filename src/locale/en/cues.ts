/** Text for a speech engine, which misreads abbreviations and reads "7:53" as a time of day. */
export const cues = {
    segment: {
        walk: '{{name}}. {{length}}',
        run: '{{name}}. {{length}} at {{target}}',
        ride: '{{name}}. {{length}} at {{target}}. Effort {{min}} to {{max}} out of 10',
    },
    remaining: '{{length}} left',
    paceAlert: { slow: 'Speed up', fast: 'Slow down' },
    completion: 'Workout complete. Well done. Recording continues until you finish',
    split: { mi: 'Mile {{index}}. {{result}}', km: 'Kilometer {{index}}. {{result}}' },
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
    seconds_one: '{{count}} second',
    seconds_other: '{{count}} seconds',
    meters_one: '{{count}} meter',
    meters_other: '{{count}} meters',
    distance: {
        mi_one: '{{count}} mile',
        mi_other: '{{count}} miles',
        km_one: '{{count}} kilometer',
        km_other: '{{count}} kilometers',
    },
    paceTime: { oneDigit: '{{minutes}} oh {{seconds}}', twoDigits: '{{minutes}} {{seconds}}' },
    pace: { mi: '{{time}} per mile', km: '{{time}} per kilometer' },
    speed: '{{distance}} per hour',
};
