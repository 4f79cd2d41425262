import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/colors-context';

export function Spinner({ color = 'textMuted' }: { color?: ColorName }): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();

    return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}
