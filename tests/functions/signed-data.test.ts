import { verifyAppStoreTransaction } from '../../functions/src/app-store/signed-data';
import { createAppStore } from './app-store';
import { createCertificateChain } from './certificate-chain';

const appStore = createAppStore();
const otherChain = createCertificateChain();

const verifyTransaction = (jws) => verifyAppStoreTransaction(appStore.settings, jws);
const createExpectedError = (text) => ({
    name: 'VerificationError',
    message: expect.stringContaining(text),
});

test.each(['app.unweary.subscription.monthly', 'app.unweary.subscription.yearly'])(
    'accepts a transaction for %s',
    async (productId) => {
        expect(await verifyTransaction(appStore.signTransaction({ productId }))).toMatchObject({
            originalTransactionId: '1000',
            productId,
            expiresDate: Date.parse('2027-02-01'),
        });
    },
);

test('accepts Sandbox if environments contains it', async () => {
    const settings = { ...appStore.settings, environments: ['Production', 'Sandbox'] };
    const jws = appStore.signTransaction({ environment: 'Sandbox' });

    expect(await verifyAppStoreTransaction(settings, jws)).toMatchObject({ transactionId: '1000' });
});

test('accepts a chain that expired after signedDate', async () => {
    const validity = { validFrom: '2020-01-01', validTo: '2021-01-01' };
    const store = createAppStore({ root: validity, intermediate: validity, leaf: validity });
    const jws = store.signTransaction({ signedDate: Date.parse('2020-06-01') });

    expect(await verifyAppStoreTransaction(store.settings, jws)).toMatchObject({
        transactionId: '1000',
    });
});

test.each([
    ['bundleId', 'com.example.other'],
    ['productId', 'app.unweary.other'],
    ['environment', 'Sandbox'],
    ['expiresDate', undefined],
    ['signedDate', undefined],
    ['originalTransactionId', '1000/1'],
])('rejects %s %s', async (field, value) => {
    const jws = appStore.signTransaction({ [field]: value });

    await expect(verifyTransaction(jws)).rejects.toMatchObject(createExpectedError(field));
});

test.each([
    ['CN=Intermediate is not issued by CA', { intermediate: { issuer: otherChain.root } }],
    ['CN=Leaf is not issued by CA', { leaf: { issuer: otherChain.intermediate } }],
    ['CN=Leaf is not issued by CA CN=Intermediate', { intermediate: { isCa: false } }],
    ['CN=Intermediate lacks extension', { intermediate: { oids: [] } }],
    ['CN=Leaf lacks extension', { leaf: { oids: [] } }],
    ['CN=Root is not valid', { root: { validTo: '2026-12-31' } }],
    ['CN=Intermediate is not valid', { intermediate: { validFrom: '2027-01-02' } }],
    ['CN=Leaf is not valid', { leaf: { validTo: '2026-12-31' } }],
])('rejects a chain in which %s', async (message, chainOverrides) => {
    const store = createAppStore(chainOverrides);

    const verification = verifyAppStoreTransaction(store.settings, store.signTransaction());

    await expect(verification).rejects.toMatchObject(createExpectedError(message));
});

test('does not trust the root in x5c', async () => {
    const jws = createAppStore().signTransaction();

    await expect(verifyTransaction(jws)).rejects.toMatchObject(createExpectedError('not issued'));
});

test.each([
    [{ x5c: undefined }, 'x5c must have 3 certificates'],
    [{ alg: 'none' }, 'not allowed'],
    [{ alg: 'HS256' }, 'not allowed'],
])('rejects the header %p', async (header, message) => {
    const jws = appStore.signTransaction({}, header);

    await expect(verifyTransaction(jws)).rejects.toMatchObject(createExpectedError(message));
});

test('rejects a payload that changed after signing', async () => {
    const [header, , signature] = appStore.signTransaction().split('.');
    const [, payload] = appStore.signTransaction({ expiresDate: Date.parse('2099') }).split('.');

    const verification = verifyTransaction(`${header}.${payload}.${signature}`);

    await expect(verification).rejects.toMatchObject(createExpectedError('signature'));
});
