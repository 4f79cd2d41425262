import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/buttons/button';

import { SettingChoice } from './choice-group';
import { useControls } from './controls-context';
import { Section } from './section';
import { useAction } from './use-action';

export function BillingSection(): ReactElement {
    const controls = useControls();
    const isPending = useStore(controls.state.billing, (state) => state.pendingOfferId !== null);
    const { errorMessage, runAction } = useAction();

    return (
        <Section title="Billing" errorMessage={errorMessage}>
            <SettingChoice
                name="purchaseOutcome"
                label="Next purchase"
                options={[
                    ['purchased', 'Purchased'],
                    ['pending', 'Pending'],
                    ['cancelled', 'Cancelled'],
                    ['failed', 'Failed'],
                ]}
            />
            <SettingChoice
                name="hasOffers"
                label="Offers"
                options={[
                    [true, 'Yearly and monthly'],
                    [false, 'No offers'],
                ]}
            />
            <SettingChoice
                name="billingDelayMs"
                label="Store delay"
                options={[
                    [0, 'No delay'],
                    [2000, '2 s'],
                    [10_000, '10 s'],
                ]}
            />
            {isPending && (
                <Button
                    label="Approve pending purchase"
                    variant="secondary"
                    isCompact
                    onPress={() => runAction(() => controls.approvePendingPurchase())}
                />
            )}
            <Button
                label="Lapse subscription"
                variant="secondary"
                isCompact
                onPress={() => runAction(() => controls.lapseSubscription())}
            />
        </Section>
    );
}
