import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ApiErrorBanner } from '@/components/feedback/api-error-banner';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { createPlan } from '@/crud/plan';
import type { PlanInput } from '@/domain/schema';
import { usePlanSchedule } from '@/hooks/use-plan';
import { useSession } from '@/hooks/use-session';
import { getTemplateName } from '@/locale/plan-sessions';
import { showToast } from '@/stores/toast';

interface BuildButtonProps {
    input: PlanInput;
    validationMessage: string | null;
}

export function BuildButton({ input, validationMessage }: BuildButtonProps): ReactElement {
    const { t } = useTranslation();
    const session = useSession();
    const schedule = usePlanSchedule();
    const [isConfirming, setIsConfirming] = useState(false);
    const creation = useMutation({ mutationFn: () => createPlan(session, input) });

    function buildPlan(): void {
        creation.mutate(undefined, { onSuccess: () => router.dismissTo('/plan') });
    }

    function submitForm(): void {
        if (validationMessage !== null) showToast(validationMessage);
        else if (schedule) setIsConfirming(true);
        else buildPlan();
    }

    return (
        <>
            <ApiErrorBanner error={creation.error} onRetry={submitForm} />
            <Button
                label={t('plans.setup.submit')}
                isLoading={creation.isPending}
                onPress={submitForm}
            />
            {isConfirming && schedule && (
                <ConfirmSheet
                    title={t('plans.setup.replace.title', {
                        name: getTemplateName(schedule.plan.templateKey),
                    })}
                    message={t('plans.setup.replace.message')}
                    confirmLabel={t('plans.setup.replace.confirm')}
                    isDestructive
                    onConfirm={buildPlan}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
