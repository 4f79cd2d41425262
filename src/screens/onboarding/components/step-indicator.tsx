import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Row } from '@/components/primitives/stack';

const STEPS = ['profile', 'location', 'health'] as const;

export type OnboardingStep = (typeof STEPS)[number];

export function StepIndicator({ step }: { step: OnboardingStep }): ReactElement {
    const { t } = useTranslation();
    const stepIndex = STEPS.indexOf(step);

    return (
        <Row
            accessible
            role="progressbar"
            aria-label={t('onboarding.step', { number: stepIndex + 1, count: STEPS.length })}
            gap={1.5}
            style={styles.indicator}
        >
            {STEPS.map((name, index) => (
                <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
            ))}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    indicator: { paddingHorizontal: theme.getSpacing(4), paddingVertical: theme.getSpacing(6) },
    segment: {
        flex: 1,
        height: theme.getSpacing(1),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.surfaceRaised,
    },
    reached: { backgroundColor: theme.colors.accent },
}));
