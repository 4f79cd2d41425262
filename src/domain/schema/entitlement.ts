import { z } from 'zod';

export const entitlementSchema = z.object({
    isSubscriber: z.boolean(),
    /** Epoch milliseconds. `null` if the account has never subscribed. */
    subscriptionExpiresAt: z.number().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
