import { getMainSegment } from '@/domain/plan';
import type { PlanDay, Segment } from '@/domain/schema/plan';

export type SessionType =
    'easy' | 'long' | 'runWalk' | 'walk' | 'intervals' | 'tempo' | 'climbing' | 'goal';

export interface SessionOutline {
    sessionType: SessionType;
    mainSegment: Segment;
    /** The indexes of the segments that have the label and the target of `mainSegment`. */
    mainIndexes: number[];
}

function getSessionType({ kind, focus }: PlanDay, { effort }: Segment): SessionType {
    if (effort === 'race') return 'goal';
    if (focus === 'climbing') return 'climbing';
    if (effort === 'interval') return 'intervals';
    if (effort === 'tempo' || effort === 'walk') return effort;
    if (focus === 'runWalk') return 'runWalk';
    return kind === 'long' ? 'long' : 'easy';
}

export function isEasySession(sessionType: SessionType): boolean {
    return ['easy', 'long', 'runWalk', 'walk'].includes(sessionType);
}

/** Returns null for a rest day. */
export function outlineSession(session: PlanDay): SessionOutline | null {
    const mainSegment = getMainSegment(session.segments);
    if (!mainSegment) return null;

    const mainIndexes = session.segments.flatMap((segment, index) => {
        const isMain =
            segment.label === mainSegment.label &&
            segment.targetLowSecPerKm === mainSegment.targetLowSecPerKm &&
            segment.targetHighSecPerKm === mainSegment.targetHighSecPerKm;
        return isMain ? [index] : [];
    });
    return { sessionType: getSessionType(session, mainSegment), mainSegment, mainIndexes };
}
