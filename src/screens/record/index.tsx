import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/layout/screen';
import { useHeartRateConnection } from '@/hooks/use-heart-rate';
import { useRecorderState } from '@/hooks/use-recorder';

import { ActiveRecording } from './components/active-recording';
import { LocationExplanation } from './components/location-explanation';
import { RecordingSetup } from './components/recording-setup';
import { StartCountdown } from './components/start-countdown';
import { useLocationGuard } from './hooks/use-location-guard';
import { openSavedWorkout } from './open-saved-workout';

export function RecordScreen(): ReactElement {
    const hasRecording = useRecorderState((state) => state.recording !== null);
    const countdown = useRecorderState((state) => state.countdown);
    const locationGuard = useLocationGuard();
    const [isSaved, setIsSaved] = useState(false);
    useHeartRateConnection();

    function openSummary(workoutId: string, isPlanWorkout: boolean): void {
        setIsSaved(true);
        openSavedWorkout(workoutId, isPlanWorkout);
    }

    // Without this, the Start button would show during the transition to Summary.
    if (isSaved) return <Screen />;
    if (locationGuard.blockingPermission) {
        return (
            <LocationExplanation
                permission={locationGuard.blockingPermission}
                onDismiss={locationGuard.dismissExplanation}
            />
        );
    }
    if (countdown) return <StartCountdown countdown={countdown} />;
    if (!hasRecording) return <RecordingSetup locationGuard={locationGuard} />;

    return <ActiveRecording locationGuard={locationGuard} onSaved={openSummary} />;
}
