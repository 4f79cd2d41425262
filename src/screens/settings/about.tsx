import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Logo } from '@/components/brand/logo';
import { StackHeader } from '@/components/layout/headers';
import { ListGroup, ListRow } from '@/components/layout/list';
import { Screen } from '@/components/layout/screen';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';

const CREDIT_KEYS = ['scripture', 'voice', 'fonts', 'icons'] as const;

export function AboutScreen(): ReactElement {
    const { t } = useTranslation();

    return (
        <Screen header={<StackHeader title={t('settings.about.title')} />}>
            <Column gap={2} align="center" style={styles.brand}>
                <Logo size={72} />
                <Text variant="heading">{t('common.appName')}</Text>
                <Text variant="caption" color="textMuted">
                    {t('settings.about.version', { version: Constants.expoConfig?.version })}
                </Text>
            </Column>
            <ListGroup>
                <ListRow
                    label={t('legal.privacy.title')}
                    onPress={() => router.navigate('/privacy')}
                />
                <ListRow label={t('legal.terms.title')} onPress={() => router.navigate('/terms')} />
            </ListGroup>
            <ListGroup>
                {CREDIT_KEYS.map((key) => (
                    <ListRow
                        key={key}
                        label={t(`settings.about.${key}.title`)}
                        description={t(`settings.about.${key}.credit`)}
                    />
                ))}
            </ListGroup>
        </Screen>
    );
}

const styles = StyleSheet.create((theme) => ({
    brand: { paddingVertical: theme.getSpacing(4) },
}));
