import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/banner';
import type { Plan } from '@/domain/schema';

export function FrozenBanner({ plan }: { plan: Plan }): ReactElement {
    const { t } = useTranslation();

    return (
        <Banner
            icon={CirclePause}
            message={t(plan.hasRaceDate ? 'plans.calendar.frozenRace' : 'plans.calendar.frozen')}
            actions={[
                { label: t('plans.calendar.renew'), onPress: () => router.navigate('/paywall') },
            ]}
        />
    );
}
