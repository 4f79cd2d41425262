import type { WorkoutType } from '@/domain/schema';

import { i18n } from '.';

function getDayPeriod(localHour: number): 'morning' | 'afternoon' | 'evening' | 'night' {
    if (localHour < 4 || localHour >= 21) return 'night';
    if (localHour < 12) return 'morning';
    return localHour < 17 ? 'afternoon' : 'evening';
}

export function getDefaultWorkoutTitle(type: WorkoutType, localHour: number): string {
    return i18n.t(`workout.defaultTitle.${getDayPeriod(localHour)}`, {
        type: i18n.t(`workout.typeNoun.${type}`),
    });
}
