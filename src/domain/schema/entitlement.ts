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

/**
 * The UUID that the App Store records with an account's purchases. `userIdDigest` is the SHA-256
 * of the user id, in lower-case hexadecimal. The result has version 8 and the RFC 9562 variant.
 */
export function formatAppAccountToken(userIdDigest: string): string {
    return userIdDigest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}
