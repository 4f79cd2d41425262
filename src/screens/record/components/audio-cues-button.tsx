import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/icon-button';

export function AudioCuesButton(): ReactElement {
    const { t } = useTranslation();

    return (
        <IconButton
            icon={Settings}
            label={t('coaching.settings.title')}
            onPress={() => router.navigate('/settings/audio-cues')}
        />
    );
}
