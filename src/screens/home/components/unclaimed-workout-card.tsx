import Watch from 'lucide-react-native/icons/watch';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/buttons/button';
import { ButtonRow } from '@/components/buttons/button-row';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { claimWatchWorkout, discardWatchWorkout } from '@/crud/watch';
import { useAccountWrite } from '@/hooks/use-account-write';
import { useSession } from '@/hooks/use-session';
import { useSettings } from '@/hooks/use-settings';
import { formatEventTime } from '@/locale/dates';
import { formatDistanceAndTime, joinDetails } from '@/locale/measurements';

/** Asks about a workout that the watch recorded while no account was signed in. */
export function UnclaimedWorkoutCard(): ReactElement | null {
    const { t } = useTranslation();
    const { watchStore, services } = useSession();
    const { units } = useSettings();
    const workout = useStore(watchStore, (state) => state.unclaimedWorkouts.at(0));
    const claimWorkout = useAccountWrite(claimWatchWorkout);
    const discardWorkout = useAccountWrite(discardWatchWorkout);
    const [isConfirming, setIsConfirming] = useState(false);
    if (!workout) return null;

    const details = formatDistanceAndTime(workout, units);
    const type = t(`workout.typeNoun.${workout.type}`);

    return (
        <Card>
            <ListRow
                icon={Watch}
                iconColor="accentText"
                label={t('connections.watch.unclaimed')}
                description={joinDetails([
                    formatEventTime(workout.startedAt, services.clock),
                    t(`workout.type.${workout.type}`),
                    details,
                ])}
            />
            <ButtonRow>
                <Button
                    label={t('connections.watch.discard.action')}
                    variant="secondary"
                    isCompact
                    onPress={() => setIsConfirming(true)}
                />
                <Button
                    label={t('connections.watch.claim')}
                    isCompact
                    onPress={() => claimWorkout(workout.workoutId)}
                />
            </ButtonRow>
            {isConfirming && (
                <ConfirmSheet
                    title={t('connections.watch.discard.title', { type })}
                    message={t('record.discardSheet.message', { details })}
                    confirmLabel={t('connections.watch.discard.confirm', { type })}
                    isDestructive
                    onConfirm={() => discardWorkout(workout.workoutId)}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </Card>
    );
}
