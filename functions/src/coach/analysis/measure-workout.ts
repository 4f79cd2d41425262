import { getSport, type Split, type Units } from '@/domain/schema';
import type { PlanDay } from '@/domain/schema/plan';
import { analyzeTrack, computeSplits, type WorkoutStats } from '@/domain/track';
import { METERS_PER_UNIT } from '@/domain/units';

import type { CoachInput } from '../coach-input';
import { type Band, getBand } from './pacing';
import { type MeasuredSegment, measureSegments } from './segments';
import { outlineSession, type SessionOutline } from './session-outline';
import { measureSpan, type Span, type SpanSource } from './span';

/** The fraction of a split that can lie outside the segment whose target it is compared with. */
const MAX_SPLIT_OUTSIDE_FRACTION = 0.03;

/** A span that the user knows by its number, such as "Mile 2" or "interval 3". */
export interface NumberedSpan extends Span {
    series: 'split' | 'repeat';
    /** Starts at 1. */
    number: number;
}

export interface MeasuredWorkout extends SpanSource, SessionOutline {
    units: Units;
    session: PlanDay;
    stats: WorkoutStats;
    /** The target of `mainSegment`. */
    band: Band;
    /** Empty if the segment boundaries are unknown. */
    segments: MeasuredSegment[];
    /** The full splits, with the values of the splits table. */
    splits: NumberedSpan[];
    /** The main segment of a session that has exactly one. */
    block: Span | null;
    /** The full splits inside `block`. */
    blockSplits: NumberedSpan[];
    /** The complete, uninterrupted main segments of a session that has several. */
    repeats: NumberedSpan[];
}

function measureFullSplits(source: SpanSource, splits: Split[]): NumberedSpan[] {
    return splits.flatMap(({ index, unit, distanceM, durationSec, elevDeltaM, avgHr }) => {
        const startM = (index - 1) * METERS_PER_UNIT[unit];
        const span = measureSpan(source, 'distanceM', startM, startM + distanceM);
        const isFull = Math.round(distanceM) >= Math.round(METERS_PER_UNIT[unit]);
        if (!span || !isFull || durationSec === 0) return [];

        const speedMps = distanceM / durationSec;
        return { ...span, speedMps, elevDeltaM, avgHr, series: 'split', number: index };
    });
}

export function isSplitInside(split: Span, block: Span): boolean {
    const toleranceM = MAX_SPLIT_OUTSIDE_FRACTION * split.distanceM;
    return (
        split.startM >= block.startM - toleranceM &&
        split.startM + split.distanceM <= block.startM + block.distanceM + toleranceM
    );
}

function selectRepeats(segments: MeasuredSegment[], mainIndexes: number[]): NumberedSpan[] {
    return mainIndexes.flatMap((segmentIndex, repeatIndex) => {
        const measured = segments.at(segmentIndex);
        if (!measured?.span || !measured.isComplete || measured.isInterrupted) return [];
        return { ...measured.span, series: 'repeat', number: repeatIndex + 1 };
    });
}

/** The spans that are compared with `band`. */
export function getMainSpans({ block, repeats }: MeasuredWorkout): Span[] {
    return block ? [block] : repeats;
}

/** Throws a RangeError if `input.session` has no segments or `input.track` has no distance. */
export function measureWorkout(input: CoachInput): MeasuredWorkout {
    const { track, type, units, session } = input;
    const outline = outlineSession(session);
    if (!outline) throw new RangeError('session.segments must not be empty');

    const analysis = analyzeTrack(track, type);
    const { samples, stats } = analysis;
    if (stats.distanceM === 0) throw new RangeError('track must have at least 1 split');

    const source: SpanSource = { samples, sport: getSport(type) };
    const segments = measureSegments(source, input, stats);
    const splits = measureFullSplits(source, computeSplits(analysis, units));
    const hasRepeats = outline.mainIndexes.length > 1;
    const block = hasRepeats ? null : (segments.at(outline.mainIndexes[0])?.span ?? null);
    return {
        ...source,
        ...outline,
        units,
        session,
        stats,
        band: getBand(outline.mainSegment, source.sport, units),
        segments,
        splits,
        block,
        blockSplits: block ? splits.filter((split) => isSplitInside(split, block)) : [],
        repeats: hasRepeats ? selectRepeats(segments, outline.mainIndexes) : [],
    };
}
