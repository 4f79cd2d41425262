import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { SwitchRow } from '@/components/forms/switch-row';
import { StackHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import { Icon } from '@/components/primitives/icon';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { VISIBILITY_ICONS } from '@/components/workout/visibility';
import { getStartableSession } from '@/domain/plan-schedule';
import { canLinkWorkout } from '@/domain/plan-state';
import type { WorkoutType } from '@/domain/schema';
import {
    useDevicePreferences,
    useUpdateDevicePreferencesMutation,
} from '@/hooks/use-device-preferences';
import { usePlanSchedule } from '@/hooks/use-plan';
import { useSession } from '@/hooks/use-session';
import { useSettings } from '@/hooks/use-settings';
import { getSessionTitle } from '@/locale/plan-sessions';
import { showToast } from '@/stores/toast';

import type { LocationGuard } from '../hooks/use-location-guard';
import { AudioCuesButton } from './audio-cues-button';
import { ReadinessList } from './readiness-list';
import { StartButton } from './start-button';
import { TypePicker } from './type-picker';

export function RecordingSetup({ locationGuard }: { locationGuard: LocationGuard }): ReactElement {
    const { t } = useTranslation();
    const { recorder } = useSession();
    const { defaultVisibility, units } = useSettings();
    const { mutate: updatePreferences } = useUpdateDevicePreferencesMutation();
    const { workoutType: lastType } = useDevicePreferences();
    const schedule = usePlanSchedule();
    const session = schedule && getStartableSession(schedule);
    const [type, setType] = useState(schedule && session ? schedule.plan.sport : lastType);
    const [followsPlan, setFollowsPlan] = useState(true);
    const canFollowPlan =
        schedule &&
        session &&
        canLinkWorkout(session, schedule.plan, { type, localDate: schedule.today });

    function selectType(workoutType: WorkoutType): void {
        setType(workoutType);
        updatePreferences({ workoutType });
        locationGuard.requireLocation();
    }

    function startCountdown(): void {
        const planWorkoutId = canFollowPlan && followsPlan ? session.id : null;
        recorder
            .startCountdown({ type, planWorkoutId })
            .catch(() => showToast(t('record.startFailed')));
    }

    return (
        <Screen
            header={
                <StackHeader
                    title={t('record.title')}
                    backButton="close"
                    action={<AudioCuesButton />}
                />
            }
        >
            <TypePicker value={type} onChange={selectType} />
            <ReadinessList locationGuard={locationGuard}>
                {canFollowPlan && (
                    <SwitchRow
                        icon={CalendarDays}
                        label={t('record.followPlan')}
                        description={getSessionTitle(session, schedule.plan.sport, units)}
                        isOn={followsPlan}
                        onChange={setFollowsPlan}
                    />
                )}
            </ReadinessList>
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
