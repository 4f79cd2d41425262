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
    usePatchDevicePreferencesMutation,
} from '@/hooks/use-device-preferences';
import { useSettings } from '@/hooks/use-settings';

import type { LocationGuard } from '../hooks/use-location-guard';
import { Countdown } from './countdown';
import { ReadinessList } from './readiness-list';
import { StartButton } from './start-button';
import { TypePicker } from './type-picker';

export function RecordingSetup({ locationGuard }: { locationGuard: LocationGuard }): ReactElement {
    const { t } = useTranslation();
    const { defaultVisibility } = useSettings();
    const { mutate: patchPreferences } = usePatchDevicePreferencesMutation();
    const [type, setType] = useState(useDevicePreferences().workoutType);
    const [isCountingDown, setIsCountingDown] = useState(false);

    function selectType(workoutType: WorkoutType): void {
        setType(workoutType);
        patchPreferences({ workoutType });
        locationGuard.requireLocation();
    }

    if (isCountingDown) return <Countdown type={type} onCancel={() => setIsCountingDown(false)} />;

    return (
        <Screen header={<StackHeader title={t('record.title')} backButton="close" />}>
            <TypePicker value={type} onChange={selectType} />
            <ReadinessList locationGuard={locationGuard} />
            <Column gap={4} align="center" justify="center" style={styles.start}>
                <StartButton
                    onPress={() => locationGuard.requireLocation(() => setIsCountingDown(true))}
                />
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
