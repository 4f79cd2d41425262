import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatLocalDate } from '@/domain/dates';
import { estimateSession } from '@/domain/plan';
import type { PlanWorkout } from '@/domain/schema';
import { useSettings } from '@/hooks/use-settings';
import { describeTotalDistance, formatMeasurement } from '@/locale/measurements';

import { Banner } from '../feedback/banner';

/** Explains the skipped workouts of a plan whose race date stayed fixed during a lapse. */
export function ResumeBanner({
    loadJumpSession,
}: {
    loadJumpSession: PlanWorkout | null;
}): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    if (!loadJumpSession) return <Banner icon={Flag} message={t('plans.calendar.resumed')} />;

    const { distanceM } = estimateSession(loadJumpSession.segments);
    return (
        <Banner
            icon={TrendingUp}
            message={t('plans.calendar.resumedWithLoadJump', {
                distance: formatMeasurement(describeTotalDistance(distanceM, units)),
                date: formatLocalDate(loadJumpSession.date, 'dddd, MMM D'),
            })}
            actions={[
                { label: t('plans.calendar.browse'), onPress: () => router.navigate('/plans') },
            ]}
        />
    );
}
