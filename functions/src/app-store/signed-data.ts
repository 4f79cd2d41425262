import { compactVerify, decodeJwt } from 'jose';
import { z } from 'zod';

import {
    parsePayload,
    type StoreTransaction,
    storeTransactionSchema,
    VerificationError,
} from '../subscriptions/store-transaction';
import { parseCertificate, verifyCertificateChain } from './certificate-chain';

export interface AppStoreSettings {
    /** Base64 DER. */
    rootCertificate: string;
    bundleId: string;
    environments: string[];
}

const signedPayloadSchema = z.object({ signedDate: z.number() });
const renewalInfoSchema = z.object({ gracePeriodExpiresDate: z.number().nullish() });

function createAppSchema({
    bundleId,
    environments,
}: AppStoreSettings): z.ZodType<{ bundleId: string; environment: string }> {
    return z.object({ bundleId: z.literal(bundleId), environment: z.enum(environments) });
}

async function verifyJws<Payload>(
    { rootCertificate }: AppStoreSettings,
    jws: string,
    payloadSchema: z.ZodType<Payload>,
): Promise<Payload> {
    // Outside the try block: an invalid parameter is a server error, which the sender retries.
    const root = parseCertificate(rootCertificate);
    try {
        const payload = decodeJwt(jws);
        const { signedDate } = parsePayload(signedPayloadSchema, payload);
        await compactVerify(jws, ({ x5c = [] }) => verifyCertificateChain(x5c, root, signedDate), {
            algorithms: ['ES256'],
        });
        return parsePayload(payloadSchema, payload);
    } catch (error) {
        if (error instanceof VerificationError) throw error;
        throw new VerificationError(String(error), { cause: error });
    }
}

export function verifyAppStoreTransaction(
    settings: AppStoreSettings,
    signedTransaction: string,
): Promise<StoreTransaction> {
    const payloadSchema = storeTransactionSchema.and(createAppSchema(settings));
    return verifyJws(settings, signedTransaction, payloadSchema);
}

/** Resolves to `null` for a notification without a transaction, such as TEST. */
export async function verifyAppStoreNotification(
    settings: AppStoreSettings,
    signedPayload: string,
): Promise<StoreTransaction | null> {
    const dataSchema = z
        .object({
            signedTransactionInfo: z.string().nullish(),
            signedRenewalInfo: z.string().nullish(),
        })
        .and(createAppSchema(settings));
    const payloadSchema = z.object({ notificationType: z.string(), data: dataSchema.nullish() });
    const { data } = await verifyJws(settings, signedPayload, payloadSchema);
    if (!data?.signedTransactionInfo) return null;

    const transaction = await verifyAppStoreTransaction(settings, data.signedTransactionInfo);
    if (!data.signedRenewalInfo) return transaction;
    const renewalInfo = await verifyJws(settings, data.signedRenewalInfo, renewalInfoSchema);
    return { ...transaction, ...renewalInfo };
}
