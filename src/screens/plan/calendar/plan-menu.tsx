import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/icon-button';
import { ActionSheet } from '@/components/overlays/action-sheet';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import type { Plan } from '@/domain/schema';
import { useEndPlanMutation } from '@/hooks/use-plan';
import { getTemplateName } from '@/locale/plan-sessions';

export function PlanMenu({ plan }: { plan: Plan }): ReactElement {
    const { t } = useTranslation();
    const { mutate: endPlan } = useEndPlanMutation(plan.id);
    const [openSheet, setOpenSheet] = useState<'actions' | 'abandon' | null>(null);
    const name = getTemplateName(plan.templateKey);

    return (
        <>
            <IconButton
                icon={Ellipsis}
                label={t('plans.calendar.actions')}
                onPress={() => setOpenSheet('actions')}
            />
            {openSheet === 'actions' && (
                <ActionSheet
                    title={name}
                    actions={[
                        {
                            label: t('plans.calendar.browse'),
                            icon: CalendarDays,
                            onPress: () => router.navigate('/plans'),
                        },
                        {
                            label: t('plans.calendar.abandon.action'),
                            icon: CalendarX,
                            isDestructive: true,
                            onPress: () => setOpenSheet('abandon'),
                        },
                    ]}
                    onClose={() => setOpenSheet(null)}
                />
            )}
            {openSheet === 'abandon' && (
                <ConfirmSheet
                    title={t('plans.calendar.abandon.title', { name })}
                    message={t('plans.calendar.abandon.message')}
                    confirmLabel={t('plans.calendar.abandon.confirm')}
                    isDestructive
                    onConfirm={() => endPlan('abandoned')}
                    onClose={() => setOpenSheet(null)}
                />
            )}
        </>
    );
}
