import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { StateMessage } from '@/components/feedback/state-message';
import { Screen } from '@/components/layout/screen';
import { useUpdateDevicePreferencesMutation } from '@/hooks/use-device-preferences';
import {
    type PermissionState,
    useHealthPermission,
    useLocationPermission,
} from '@/hooks/use-permissions';
import { useServices } from '@/hooks/use-runtime';

import { type OnboardingStep, StepIndicator } from './components/step-indicator';

interface PermissionPromptProps {
    step: OnboardingStep;
    state: PermissionState<string>;
    allowLabel: string;
    onComplete(step: OnboardingStep): void;
    children: ReactNode;
}

function PermissionPrompt({
    step,
    state,
    allowLabel,
    onComplete,
    children,
}: PermissionPromptProps): ReactElement {
    const { t } = useTranslation();

    return (
        <Screen
            header={<StepIndicator step={step} />}
            footer={
                <>
                    <Button
                        label={allowLabel}
                        isLoading={state.isRequesting}
                        onPress={() => state.requestPermission(() => onComplete(step))}
                    />
                    <Button
                        label={t('common.notNow')}
                        variant="secondary"
                        onPress={() => onComplete(step)}
                    />
                </>
            }
        >
            {children}
        </Screen>
    );
}

/** Explains each system prompt that has not been answered on this device. */
export function PermissionsScreen(): ReactElement {
    const { t } = useTranslation();
    const storeName = t(`home.healthStore.${useServices().health.storeName}`);
    const location = useLocationPermission();
    const health = useHealthPermission();
    const { mutate: updatePreferences } = useUpdateDevicePreferencesMutation();
    const [completedSteps, setCompletedSteps] = useState<OnboardingStep[]>([]);

    const isLoading = location.isLoading || health.isLoading;
    const needsLocation =
        location.permission === 'undetermined' && !completedSteps.includes('location');
    const needsHealth = health.permission === 'undetermined' && !completedSteps.includes('health');
    const isComplete = !isLoading && !needsLocation && !needsHealth;

    useEffect(() => {
        if (isComplete) updatePreferences({ hasSeenPermissionPrompts: true });
    }, [isComplete, updatePreferences]);

    function completeStep(step: OnboardingStep): void {
        setCompletedSteps((steps) => [...steps, step]);
    }

    if (isLoading || isComplete) return <Screen />;

    return needsLocation ? (
        <PermissionPrompt
            step="location"
            state={location}
            allowLabel={t('onboarding.location.allow')}
            onComplete={completeStep}
        >
            <StateMessage
                icon={MapPin}
                title={t('onboarding.location.title')}
                message={t('onboarding.location.message')}
            />
        </PermissionPrompt>
    ) : (
        <PermissionPrompt
            step="health"
            state={health}
            allowLabel={t('onboarding.health.allow', { storeName })}
            onComplete={completeStep}
        >
            <StateMessage
                icon={Footprints}
                title={t('onboarding.health.title')}
                message={t('onboarding.health.message', { storeName })}
            />
        </PermissionPrompt>
    );
}
