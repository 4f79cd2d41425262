import { randomUUID, sign } from 'node:crypto';

import { createCertificateChain } from './certificate-chain';

const APP_FIELDS = { bundleId: 'app.unweary', environment: 'Production' };

const encodeJson = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** The fields of a transaction that is signed at the start of its period. */
export function createPeriod(transactionId, startTime, endTime) {
    return {
        transactionId,
        purchaseDate: Date.parse(startTime),
        signedDate: Date.parse(startTime),
        expiresDate: Date.parse(endTime),
    };
}

export function createRefund(period, time) {
    return { ...period, revocationDate: Date.parse(time), signedDate: Date.parse(time) };
}

/** Signs data in the App Store's formats with a generated chain, which `settings` trusts. */
export function createAppStore(chainOverrides) {
    const { leaf, intermediate, root } = createCertificateChain(chainOverrides);
    const x5c = [leaf.base64Der, intermediate.base64Der, root.base64Der];

    function signPayload(payload, header = {}) {
        const input = `${encodeJson({ alg: 'ES256', x5c, ...header })}.${encodeJson(payload)}`;
        const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' };
        return `${input}.${sign('sha256', Buffer.from(input), key).toString('base64url')}`;
    }

    function signTransaction(fields = {}, header = {}) {
        const payload = {
            ...APP_FIELDS,
            ...createPeriod('1000', '2027-01-01', '2027-02-01'),
            originalTransactionId: '1000',
            productId: 'app.unweary.subscription.monthly',
            type: 'Auto-Renewable Subscription',
            ...fields,
        };
        return signPayload(payload, header);
    }

    function signNotification(notificationType, { transaction, renewalInfo, data } = {}) {
        const signedDate = transaction?.signedDate ?? Date.parse('2027-01-01');
        const signedInfo = transaction && {
            signedTransactionInfo: signTransaction(transaction),
            signedRenewalInfo: signPayload({ signedDate, ...renewalInfo }),
        };
        return signPayload({
            notificationType,
            notificationUUID: randomUUID(),
            version: '2.0',
            signedDate,
            data: { ...APP_FIELDS, ...signedInfo, ...data },
        });
    }

    const settings = {
        rootCertificate: root.base64Der,
        bundleId: 'app.unweary',
        environments: ['Production'],
    };
    return { settings, signPayload, signTransaction, signNotification };
}
