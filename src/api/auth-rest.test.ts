import { isUserDeleted, parseBundleId, revokeAppleToken } from './auth-rest';

const SETTINGS = { options: { apiKey: 'api-key' } };
const TOKENS = { userId: 'owner', idToken: 'id-token', refreshToken: 'refresh-token' };

const createErrorResponse = (message, status = 400) =>
    Response.json({ error: { message } }, { status });

beforeEach(() => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({}));
});

afterEach(() => jest.restoreAllMocks());

test.each([
    ['USER_NOT_FOUND', true],
    ['TOKEN_EXPIRED', false],
    ['USER_DISABLED', false],
])(
    'with an expired idToken and refresh error %s, isUserDeleted is %s',
    async (message, expected) => {
        fetch
            .mockResolvedValueOnce(createErrorResponse('INVALID_ID_TOKEN'))
            .mockResolvedValueOnce(createErrorResponse(message));

        expect(await isUserDeleted(SETTINGS, TOKENS)).toBe(expected);
    },
);

describe('revokeAppleToken', () => {
    test('sends the authorization code with tokenType CODE', async () => {
        await revokeAppleToken(SETTINGS, 'id-token', 'code', null);

        const [url, { body }] = fetch.mock.lastCall;
        expect(url).toBe(
            'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=api-key',
        );
        expect(JSON.parse(body)).toEqual({
            providerId: 'apple.com',
            tokenType: 'CODE',
            token: 'code',
            idToken: 'id-token',
        });
    });

    test('sends bundleId as a header', async () => {
        await revokeAppleToken(SETTINGS, 'id-token', 'code', 'app.unweary');

        const [, { headers }] = fetch.mock.lastCall;
        expect(headers['X-Ios-Bundle-Identifier']).toBe('app.unweary');
    });

    test('rejects for a transient failure', async () => {
        fetch.mockResolvedValue(createErrorResponse('UNAVAILABLE', 503));

        await expect(revokeAppleToken(SETTINGS, 'id-token', 'code', null)).rejects.toThrow(
            'status 503',
        );
    });
});

test.each([
    [
        `header.${Buffer.from('{"aud":"app.unweary"}').toString('base64url')}.signature`,
        'app.unweary',
    ],
    ['not-a-jwt', null],
])('parseBundleId(%s) is %s', (identityToken, expected) => {
    expect(parseBundleId(identityToken)).toBe(expected);
});
