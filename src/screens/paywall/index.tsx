import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useEntitlementStatus } from '@/hooks/use-subscription';

import { Paywall } from './components/paywall';

/** Closes when the subscription becomes active. */
export function PaywallScreen(): ReactElement {
    const isActive = useEntitlementStatus() === 'active';
    const isFocused = useIsFocused();

    useEffect(() => {
        if (isActive && isFocused) navigateBack();
    }, [isActive, isFocused]);

    return <Paywall />;
}
