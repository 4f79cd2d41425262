import type { FindingType } from '../analysis/finding';

/** The variants of each finding's sentence. `finding-values.ts` supplies the placeholders. */
export const FINDING_SENTENCES: Record<FindingType, readonly string[]> = {
    goalFinished: [
        'You did it: {distance} in {time}, the day this whole plan was built for.',
        'That’s the goal reached, {distance} in {time}. Congratulations!',
        '{distance} in {time}: this is what the training was for. Well done!',
    ],
    gentleWalk: [
        'A gentle {distance} in {time} is just what a recovery day is for.',
        'You kept it to a walk, {distance} in {time}, and that sets up your running days.',
        'Quiet days count too, and you gave this one {distance} in {time}.',
        'That was {distance} of easy movement in {time}. Nicely done.',
    ],
    aheadOfGoal: [
        'You averaged {pace}, ahead of the planned {range}.',
        'The plan called for {range}, and you found {pace}.',
    ],
    negativeSplit: [
        'You finished {work} stronger than you started, going from {first} in the first half to {second} in the second.',
        'That’s a negative split: {first} for the first half of {work}, then {second}.',
        'A patient first half at {first} let you close {work} at {second}.',
    ],
    onTarget: [
        'You averaged {pace} for {work}, inside the {range} target.',
        'The plan asked for {range} in {work}, and you delivered {pace}.',
        'Overall, {work} averaged {pace}, nicely within the target of {range}.',
        'At {pace} on average, {work} came out right where the plan wanted.',
        'Your average of {pace} for {work} is just what the day called for.',
    ],
    nearTarget: [
        'You averaged {pace} for {work}, close to the {range} target.',
        'At {pace}, {work} came out within reach of the planned {range}.',
    ],
    evenRepeats: [
        'Your {repeats} were well matched at {paces}.',
        'Good consistency: the {repeats} came in at {paces}.',
        'You found a rhythm and repeated it, with the {repeats} at {paces}.',
    ],
    evenHalves: [
        'You kept {work} balanced, with the two halves at {paces}.',
        'The two halves of {work} were well matched at {paces}.',
        'You finished {work} as steadily as you began, with the halves at {paces}.',
    ],
    timeInBand: [
        'During {work}, you were in the target range {share} of the time.',
        'Good control in {work}: you were on target {share} of the time.',
        'You kept {work} within {range} {share} of the time.',
    ],
    repeatsCompleted: [
        'You finished {allRepeats}, which is the main job of this session.',
        'That’s {allRepeats} done, start to finish.',
        'Good work seeing {allRepeats} through.',
    ],
    steadyHeartRate: [
        'Once you were warm, your heart rate held steady around {heartRate}.',
        'Heart rate stayed level near {heartRate} after the opening minutes.',
        'Your heart rate settled around {heartRate} and didn’t creep up late.',
    ],
    splitsOnTarget: [
        '{splits} landed right on target at {paces}.',
        '{splits} sat in the range at {paces}.',
        'You had {splits} dialed in at {paces}.',
        '{splits} came in at {paces}, just as planned.',
        'You hit the mark in {splits} with {paces}.',
    ],

    cutShort: [
        'You wrapped up at {actual} of the planned {planned}, and what you did still counts.',
        'This one ended early, at {actual} of {planned}. Some days go that way.',
        'You got in {actual} of the {planned} on the plan, and a shorter day is still training.',
    ],
    blockCutShort: [
        'You did {actual} of the {planned} planned for {work}, and that still counts.',
        '{work} ended early, at {actual} of {planned}. Some days go that way.',
    ],
    repeatsCutShort: [
        'You completed {completedCount} of the {plannedCount} {repeats} in full, and that work still counts.',
        'You got through {completedCount} of {plannedCount} {repeats} this time. Some days go that way.',
    ],
    mainSetMissed: [
        'You didn’t get through {work} this time, but you did get out the door.',
        '{work} will keep for another day, and showing up still counts.',
    ],
    easyTooHard: [
        'At {pace}, {work} came out quicker than the easy {range}, and easy days work best when they stay easy.',
        'You averaged {pace} where the plan asked for {range}, which is more than an easy day needs.',
        'This was meant to be gentle, at {range}, and {pace} made it more of a workout.',
    ],
    fastStart: [
        '{opening} went out quick at {first}, before you settled to {second}.',
        'The start was eager: {first} for {opening}, then {second} for the rest.',
        'You opened ahead of target, with {opening} at {first} and the rest at {second}.',
    ],
    fade: [
        'The second half of {work} eased to {second} after a first half at {first}.',
        'You held {first} for the first half of {work}, then drifted to {second}.',
        'The drift came late in {work}, from {first} in the first half to {second} in the second.',
    ],
    fadingRepeats: [
        'The later {repeats} slipped, from {fasterPace} on {faster} to {slowerPace} on {slower}.',
        'It got harder to hold as the set went on: {faster} was {fasterPace} and {slower} was {slowerPace}.',
    ],
    unevenRepeats: [
        'The {repeats} varied, from {fasterPace} on {faster} to {slowerPace} on {slower}.',
        'There’s room to even things out: {faster} was {fasterPace} and {slower} was {slowerPace}.',
        '{faster} came in at {fasterPace} and {slower} at {slowerPace}, a wider gap than you need.',
    ],
    fasterThanTarget: [
        '{work} averaged {pace}, quicker than the {range} that does the job.',
        'You pushed {work} to {pace}, and {range} would have been plenty.',
    ],
    slowerThanTarget: [
        '{work} averaged {pace}, short of the {range} target, and one day doesn’t define your fitness.',
        'The {range} target was hard to reach this time, and {work} averaged {pace}.',
    ],
    easySegmentTooFast: [
        'Your {segment} averaged {pace}, quicker than the easy {range}.',
        'The {segment} could be gentler: {pace} against a target of {range}.',
    ],
    heartRateDrift: [
        'Your heart rate crept from {firstHr} to {secondHr} with no real gain in speed, so the later part took more work.',
        'Heart rate rose from {firstHr} early to {secondHr} late, without extra speed to show for it.',
    ],

    unguided: [
        'This was recorded without guidance, so I can’t tell where {work} began and ended.',
        'Without guidance I can see your splits but not {work}; start from the plan to get that detail.',
    ],
    wind: [
        'Wind may have played a part, so trust how it felt.',
        'I can’t see the wind, so let effort have the last word.',
    ],
    hill: [
        '{span} slipped to {pace}, but it climbed {climb}, so that’s the hill talking.',
        'Don’t mind the {pace} in {span}: it gained {climb}.',
        '{span} climbed {climb}, which explains the {pace} there.',
        'Easing to {pace} in {span} was right for a climb of {climb}.',
    ],
    slowEasyPace: [
        'At {pace}, {work} came out gentler than the {range} range, which is fine on an easy day.',
        'You took {work} at {pace}, easier than the planned {range}, and that’s no problem on a day like this.',
    ],

    totals: [
        'You put in {distance} in {time}.',
        'That’s another {distance} in the bank, in {time}.',
        'Good job getting out for {distance} in {time}.',
    ],
    fastestSplit: [
        '{span} was your quickest full split at {paceAndHr}.',
        'Your fastest full split was {span}, at {paceAndHr}.',
        '{span} led the full splits at {paceAndHr}.',
    ],
    onlySplit: [
        '{span} as a whole came to {paceAndHr}.',
        'All told, {span} went by at {paceAndHr}.',
        'Your split for {span} was {paceAndHr}.',
    ],
    mixedSplit: [
        'With {easyParts} included, {span} came to {paceAndHr}.',
        '{span} worked out to {paceAndHr}, counting {easyParts}.',
        '{span}, which mixes in {easyParts}, was {paceAndHr}.',
        'Add in {easyParts} and {span} averaged {paceAndHr}.',
    ],
    partialSplit: [
        'You averaged {pace} over the first {distance} of {span}.',
        'Your {distance} of {span} went by at {pace}.',
    ],
};
