import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { MetricCard } from '@/components/layout/metric';
import { Pressable } from '@/components/primitives/pressable';
import { writeHealthBacklog } from '@/crud/health';
import type { LocalDate } from '@/domain/dates';
import { formatNumber, VALUE_PLACEHOLDER } from '@/domain/units';
import { useHealthPermission } from '@/hooks/use-permissions';
import { useSession } from '@/hooks/use-session';

import { useStepCount } from '../hooks/use-step-count';

export function StepsCard({ today }: { today: LocalDate }): ReactElement {
    const { t } = useTranslation();
    const session = useSession();
    const { health } = session.services;
    const { permission, requestPermission } = useHealthPermission();
    const stepCount = useStepCount(today, permission === 'granted');
    const storeName = t(`home.healthStore.${health.storeName}`);

    if (permission === 'undetermined' || permission === 'denied') {
        return (
            <Pressable
                aria-label={t('home.steps.connectLabel', { storeName })}
                onPress={() =>
                    permission === 'denied'
                        ? health.openSettings()
                        : requestPermission(() => writeHealthBacklog(session))
                }
                style={styles.button}
            >
                <MetricCard
                    label={t('home.steps.label')}
                    measurement={{ value: t('home.steps.connect') }}
                    color="accentText"
                />
            </Pressable>
        );
    }

    return (
        <MetricCard
            label={
                permission === 'unavailable'
                    ? t('home.steps.unavailable', { storeName })
                    : t('home.steps.label')
            }
            measurement={{
                value: stepCount === undefined ? VALUE_PLACEHOLDER : formatNumber(stepCount),
            }}
        />
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
});
