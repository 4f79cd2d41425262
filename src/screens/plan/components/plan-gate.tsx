import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadTimeoutBanner } from '@/components/feedback/download-timeout-banner';
import { Skeleton } from '@/components/feedback/skeleton';
import { StateMessage } from '@/components/feedback/state-message';
import { StackHeader, TabHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import { usePlanSchedule } from '@/hooks/use-plan';
import { useIsOnline } from '@/hooks/use-runtime';
import { useSyncState } from '@/hooks/use-session';
import { useEntitlementStatus } from '@/hooks/use-subscription';

import { Paywall } from '../../paywall/components/paywall';

function PlanDownload({ isTab }: { isTab: boolean }): ReactElement {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    return (
        <Screen
            isTab={isTab}
            header={isTab ? <TabHeader title={t('plans.title')} /> : <StackHeader />}
        >
            {isOnline ? (
                <>
                    <DownloadTimeoutBanner />
                    <Skeleton heights={[120, 64, 64, 64, 64]} />
                </>
            ) : (
                <StateMessage
                    icon={CloudOff}
                    title={t('plans.offline.title')}
                    message={t('plans.offline.message')}
                />
            )}
        </Screen>
    );
}

interface PlanGateProps {
    isTab?: boolean;
    /** A lapsed subscriber can read a frozen plan. */
    allowsFrozenPlan?: boolean;
    children: ReactElement;
}

/** Wraps every plan route, and shows the paywall in its place to anyone without a subscription. */
export function PlanGate({
    isTab = false,
    allowsFrozenPlan = false,
    children,
}: PlanGateProps): ReactElement {
    const status = useEntitlementStatus();
    const hasPlan = usePlanSchedule() !== null;
    const hasLoadedPlans = useSyncState((state) => state.hasLoadedPlans);

    if (status === 'free') return <Paywall isTab={isTab} />;
    if (status === 'unknown' || !(hasLoadedPlans || hasPlan)) return <PlanDownload isTab={isTab} />;
    if (status === 'lapsed' && !(allowsFrozenPlan && hasPlan)) return <Paywall isTab={isTab} />;
    return children;
}
