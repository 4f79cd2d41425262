import type { FindingType } from '../analysis/finding';
import type { SessionType } from '../analysis/session-outline';

type Variants = readonly string[];
type TipsBySessionType = Partial<Record<SessionType, Variants>>;

export const NEXT_SESSION_SENTENCES: Variants = [
    'For {session} on {day}, {tip}.',
    'Next up, {session} on {day}: {tip}.',
    '{day} brings {session}: {tip}.',
    'When you head out for {session} on {day}, {tip}.',
];

export const NO_NEXT_SESSION_SENTENCES: Variants = [
    'Next time out, {tip}.',
    'When you do this one again, {tip}.',
];

export const PLAN_END_SENTENCES: Variants = [
    'Now take a few restful days before you choose what comes next.',
    'Your next job is rest. Pick a new goal when you feel ready.',
];

/** By the type of the next session, after a workout without a deviation. */
export const GENERAL_TIPS: Record<SessionType, Variants> = {
    easy: [
        'keep it relaxed enough to talk in full sentences',
        'settle in at {range} and enjoy it',
        'aim to finish feeling you could do more',
        'let the first few minutes be the slowest',
        'go by feel and check the numbers only now and then',
        'ease off on any rise so the effort stays the same',
    ],
    long: [
        'start at the slow end of {range} and let the distance do the work',
        'be patient early so the last stretch feels like the first',
        'find a rhythm that feels easy and stay with it',
        'think about time spent moving, not speed',
    ],
    runWalk: [
        'keep each run gentle enough to chat',
        'take every walk break in full, even when you feel fresh',
        'aim to make the last run feel like the first',
        'keep your steps short and your shoulders loose',
        'settle each run at {range}',
    ],
    walk: [
        'leave the pace alone and enjoy being outside',
        'keep it unhurried and let your legs freshen up',
        'go at whatever pace feels restful',
    ],
    intervals: [
        'start the first interval at the slow end of {range}',
        'aim for {range} and keep the recoveries truly easy',
        'think quick and relaxed, with a little left at the end',
        'try to make the last interval your smoothest',
    ],
    tempo: [
        'ease into {range} and hold it there',
        'look for comfortably hard, where you can still say a few words',
        'take the warm-up slowly, then lock into {range}',
        'keep your breathing even and resist speeding up',
    ],
    climbing: [
        'go by effort and let the hill set the speed',
        'pick a gear you can spin and start each climb calmly',
        'keep the effort even from the bottom to the top',
    ],
    goal: [
        'start at the slow end of {range} and trust your training',
        'hold back early and save your best for the final stretch',
    ],
};

const START_SLOWER_TIPS: TipsBySessionType = {
    easy: ['begin at the slow end of {range}', 'make the opening minutes feel almost too slow'],
    long: [
        'hold the slow end of {range} until halfway',
        'start slower than feels natural and save it for the finish',
    ],
    runWalk: ['make the first run your gentlest', 'start the first run at the slow end of {range}'],
    intervals: [
        'start the first interval at the slow end of {range}',
        'hold back on the first interval so the last can match it',
    ],
    tempo: [
        'open at the slow end of {range} and build only if it feels smooth',
        'let the first minutes of tempo feel a little too easy',
    ],
};

const EASE_OFF_TIPS: TipsBySessionType = {
    easy: [
        'stay within {range}, even if you feel great',
        'back off until you can talk in full sentences',
    ],
    long: [
        'stay near the slow end of {range}, since the distance is the workout',
        'keep it conversational from start to finish',
    ],
    runWalk: [
        'slow the runs until you could chat',
        'keep the runs to {range}, however good you feel',
    ],
    intervals: [
        'save the effort for the intervals and keep everything around them gentle',
        'take the warm-up and recoveries slowly, and let {range} be enough for the intervals',
    ],
    tempo: [
        'keep the warm-up gentle and let {range} be enough for the tempo',
        'spend your effort on the tempo and nowhere else',
    ],
};

const EVEN_OUT_TIPS: TipsBySessionType = {
    easy: ['practice holding one rhythm at {range}', 'see how alike you can make your splits'],
    long: ['practice one steady rhythm at {range}', 'see how alike you can make your splits'],
    runWalk: ['pick one gentle rhythm and repeat it', 'aim for {range} on every run'],
    intervals: ['try to make every interval a copy of the first, at {range}'],
    tempo: ['pick one spot in {range} and stay on it'],
};

const RESUME_TIPS: Variants = [
    'pick up the plan as written, with nothing to make up',
    'start gently and don’t add anything extra to catch up',
];

const RESUME_TIPS_BY_TYPE: TipsBySessionType = {
    easy: RESUME_TIPS,
    long: RESUME_TIPS,
    runWalk: RESUME_TIPS,
    intervals: RESUME_TIPS,
    tempo: RESUME_TIPS,
    climbing: RESUME_TIPS,
};

/** By the deviation and the type of the next session. A missing entry uses `GENERAL_TIPS`. */
export const DEVIATION_TIPS: Partial<Record<FindingType, TipsBySessionType>> = {
    cutShort: RESUME_TIPS_BY_TYPE,
    blockCutShort: RESUME_TIPS_BY_TYPE,
    repeatsCutShort: RESUME_TIPS_BY_TYPE,
    mainSetMissed: RESUME_TIPS_BY_TYPE,
    fastStart: START_SLOWER_TIPS,
    fade: START_SLOWER_TIPS,
    fadingRepeats: START_SLOWER_TIPS,
    unevenRepeats: EVEN_OUT_TIPS,
    easyTooHard: EASE_OFF_TIPS,
    fasterThanTarget: EASE_OFF_TIPS,
    easySegmentTooFast: EASE_OFF_TIPS,
    heartRateDrift: EASE_OFF_TIPS,
};
