import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BrandScreen } from '@/components/brand/brand-screen';
import { Logo } from '@/components/brand/logo';
import { Button } from '@/components/buttons/button';
import { RouteMap } from '@/components/charts/route-map';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { NormalizedRoute } from '@/domain/schema';
import { useServices } from '@/hooks/use-runtime';

import { AppleSignIn } from './components/apple-sign-in';

const ILLUSTRATION_ROUTE: NormalizedRoute = [
    {
        x: [
            0, 0.08, 0.11, 0.22, 0.35, 0.38, 0.38, 0.42, 0.36, 0.27, 0.36, 0.4, 0.47, 0.59, 0.71,
            0.71, 0.68, 0.68, 0.78, 0.91, 1,
        ],
        y: [
            0.7, 0.58, 0.47, 0.5, 0.51, 0.45, 0.37, 0.31, 0.23, 0.15, 0.11, 0.05, 0, 0.04, 0.1,
            0.16, 0.22, 0.31, 0.29, 0.27, 0.15,
        ],
    },
];

export function WelcomeScreen(): ReactElement {
    const { t } = useTranslation();
    const { appleAuth } = useServices();

    return (
        <BrandScreen
            footer={
                <>
                    {appleAuth && <AppleSignIn appleAuth={appleAuth} />}
                    <Button
                        label={t('auth.welcome.continueWithEmail')}
                        variant={appleAuth ? 'secondary' : 'primary'}
                        onPress={() => router.navigate('/sign-up')}
                    />
                </>
            }
        >
            <View aria-hidden style={styles.illustration}>
                <RouteMap lines={ILLUSTRATION_ROUTE} />
            </View>
            <Column gap={2.5} style={styles.introduction}>
                <Row gap={2}>
                    <Logo size={32} />
                    <Text variant="heading">{t('common.appName')}</Text>
                </Row>
                <Text role="heading" variant="scriptureDisplay">
                    {t('auth.welcome.motto')}
                </Text>
                <Text color="textMuted">{t('auth.welcome.description')}</Text>
            </Column>
        </BrandScreen>
    );
}

const styles = StyleSheet.create((theme) => ({
    illustration: {
        flexGrow: 3,
        minHeight: theme.getSpacing(32),
        marginHorizontal: theme.getSpacing(6),
    },
    introduction: { flexGrow: 1, paddingHorizontal: theme.getSpacing(2) },
}));
