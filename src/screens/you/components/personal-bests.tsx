import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { MetricCard } from '@/components/layout/metric';
import { SectionHeader } from '@/components/layout/section-header';
import { Pressable } from '@/components/primitives/pressable';
import { Row } from '@/components/primitives/stack';
import type { PersonalBest } from '@/domain/history';
import { useSettings } from '@/hooks/use-settings';
import { describePersonalBest } from '@/locale/measurements';

export function PersonalBests({
    personalBests,
}: {
    personalBests: PersonalBest[];
}): ReactElement | null {
    const { t } = useTranslation();
    const { units } = useSettings();
    if (personalBests.length === 0) return null;

    return (
        <>
            <SectionHeader title={t('you.bests.title')} />
            <Row gap={2} style={styles.cards}>
                {personalBests.map((best) => (
                    <Pressable
                        key={best.key}
                        onPress={() => router.navigate(`/workout/${best.workout.id}`)}
                        style={styles.card}
                    >
                        <MetricCard
                            label={t(`you.bests.name.${best.key}`)}
                            measurement={describePersonalBest(best, units)}
                        />
                    </Pressable>
                ))}
            </Row>
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    cards: { flexWrap: 'wrap' },
    card: { flexGrow: 1, minWidth: theme.getSpacing(26) },
}));
