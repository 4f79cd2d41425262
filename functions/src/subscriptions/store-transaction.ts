import { z } from 'zod';

import { recordIdSchema, SUBSCRIPTION_PRODUCT_IDS } from '@/domain/schema';

/** Fields of Apple's JWSTransactionDecodedPayload. Dates are epoch milliseconds. */
export const storeTransactionSchema = z.object({
    /** Identifies one billing period. */
    transactionId: recordIdSchema,
    /** Identifies the purchase, across renewals. */
    originalTransactionId: recordIdSchema,
    productId: z.enum(SUBSCRIPTION_PRODUCT_IDS),
    purchaseDate: z.number(),
    expiresDate: z.number(),
    signedDate: z.number(),
    revocationDate: z.number().nullish(),
    /** Absent or empty for a purchase outside the app, as with an offer code or Family Sharing. */
    appAccountToken: z.string().nullish(),
});

export type StoreTransaction = z.infer<typeof storeTransactionSchema> & {
    /** From the renewal info, which only a notification contains. */
    gracePeriodExpiresDate?: number | null;
};

/** The signed data is malformed, untrusted or for another app. A retry cannot succeed. */
export class VerificationError extends Error {
    override name = 'VerificationError';
}

export function parsePayload<Payload>(schema: z.ZodType<Payload>, payload: unknown): Payload {
    const result = schema.safeParse(payload);
    if (!result.success) throw new VerificationError(z.prettifyError(result.error));
    return result.data;
}
