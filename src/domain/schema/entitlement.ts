import { z } from 'zod';

export const SUBSCRIPTION_PRODUCT_IDS = {
    year: 'app.unweary.subscription.yearly',
    month: 'app.unweary.subscription.monthly',
} as const;

export const entitlementSchema = z.object({
    isSubscriber: z.boolean(),
    /** Epoch milliseconds. `null` if the account has never subscribed. */
    subscriptionExpiresAt: z.number().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
