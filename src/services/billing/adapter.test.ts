import { requireNativeModule } from 'expo';

import { createBillingAdapter } from './adapter.ios';

jest.mock('expo', () => {
    const nativeModule = { purchaseProduct: jest.fn() };
    return { requireNativeModule: () => nativeModule };
});

jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) =>
        jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

test('passes the appAccountToken of userId to StoreKit', async () => {
    await createBillingAdapter().purchase('app.unweary.subscription.yearly', 'abc');

    expect(requireNativeModule('StoreBilling').purchaseProduct).toHaveBeenCalledWith(
        'app.unweary.subscription.yearly',
        'ba7816bf-8f01-8fea-8141-40de5dae2223',
    );
});
