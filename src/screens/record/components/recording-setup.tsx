import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { StackHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import { Icon } from '@/components/primitives/icon';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { VISIBILITY_ICONS } from '@/components/workout/visibility';
import type { WorkoutType } from '@/domain/schema';
import {
    useDevicePreferences,
    useUpdateDevicePreferencesMutation,
} from '@/hooks/use-device-preferences';
import { useSession } from '@/hooks/use-session';
import { useSettings } from '@/hooks/use-settings';
import { showToast } from '@/stores/toast';

import type { LocationGuard } from '../hooks/use-location-guard';
import { ReadinessList } from './readiness-list';
import { StartButton } from './start-button';
import { TypePicker } from './type-picker';

export function RecordingSetup({ locationGuard }: { locationGuard: LocationGuard }): ReactElement {
    const { t } = useTranslation();
    const { recorder } = useSession();
    const { defaultVisibility } = useSettings();
    const { mutate: updatePreferences } = useUpdateDevicePreferencesMutation();
    const [type, setType] = useState(useDevicePreferences().workoutType);

    function selectType(workoutType: WorkoutType): void {
        setType(workoutType);
        updatePreferences({ workoutType });
        locationGuard.requireLocation();
    }

    function startCountdown(): void {
        recorder.startCountdown({ type }).catch(() => showToast(t('record.startFailed')));
    }

    return (
        <Screen header={<StackHeader title={t('record.title')} backButton="close" />}>
            <TypePicker value={type} onChange={selectType} />
            <ReadinessList locationGuard={locationGuard} />
            <Column gap={4} align="center" justify="center" style={styles.start}>
                <StartButton onPress={() => locationGuard.requireLocation(startCountdown)} />
                <Row gap={1.5}>
                    <Icon icon={VISIBILITY_ICONS[defaultVisibility]} color="textMuted" size={14} />
                    <Text variant="caption" color="textMuted" style={styles.visibility}>
                        {t(`record.visibility.${defaultVisibility}`)}
                    </Text>
                </Row>
            </Column>
        </Screen>
    );
}

const styles = StyleSheet.create({
    start: { flexGrow: 1 },
    visibility: { flexShrink: 1 },
});
