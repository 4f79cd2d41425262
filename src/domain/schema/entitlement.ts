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

/** The UUID that the App Store records with an account's purchases. */
export const appAccountTokenRecordSchema = z.object({ appAccountToken: z.uuid() });

export type Entitlement = z.infer<typeof entitlementSchema>;
export type AppAccountTokenRecord = z.infer<typeof appAccountTokenRecordSchema>;
