import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

import type { FunctionDependencies } from '../dependencies';
import { recordPurchase } from '../subscriptions/record-purchase';
import { parsePayload, VerificationError } from '../subscriptions/store-transaction';
import { type AppStoreSettings, verifyAppStoreNotification } from './signed-data';

const HTTP_OK = 200;
const HTTP_BAD_REQUEST = 400;

const requestBodySchema = z.object({ signedPayload: z.string() });

/**
 * Applies an App Store Server Notification V2 and resolves to the HTTP status. Every type is
 * handled alike, because its transaction and renewal info describe the resulting state.
 */
export async function handleNotification(
    dependencies: FunctionDependencies,
    settings: AppStoreSettings,
    requestBody: unknown,
): Promise<number> {
    try {
        const { signedPayload } = parsePayload(requestBodySchema, requestBody);
        const storeTransaction = await verifyAppStoreNotification(settings, signedPayload);
        if (storeTransaction) await recordPurchase(dependencies, storeTransaction, null);
        return HTTP_OK;
    } catch (error) {
        if (!(error instanceof VerificationError)) throw error;
        warn(`signedPayload is invalid: ${error.message}`);
        return HTTP_BAD_REQUEST;
    }
}
