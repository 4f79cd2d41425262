import type { ReactElement } from 'react';

import { ResumeBanner } from '@/components/plan/resume-banner';
import { getResumeNotice } from '@/domain/plan-state';
import { usePlanSchedule } from '@/hooks/use-plan';

/** Repeats the calendar's warning, because a workout can be started from Home. */
export function LoadJumpBanner(): ReactElement | null {
    const schedule = usePlanSchedule();
    if (!schedule || schedule.isFrozen) return null;

    const notice = getResumeNotice(schedule.plan, schedule.days, schedule.today);
    return notice?.loadJumpSession ? <ResumeBanner {...notice} /> : null;
}
