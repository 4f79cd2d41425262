import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/banner';

export function FrozenBanner(): ReactElement {
    const { t } = useTranslation();

    return (
        <Banner
            icon={CirclePause}
            message={t('plans.calendar.frozen')}
            actions={[
                { label: t('plans.calendar.renew'), onPress: () => router.navigate('/paywall') },
            ]}
        />
    );
}
