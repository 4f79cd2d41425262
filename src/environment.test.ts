import { parseFirebaseSettings } from './environment';

const ENVIRONMENT = {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
};

test('returns the Firebase options', () => {
    expect(parseFirebaseSettings(ENVIRONMENT)).toEqual({
        options: { apiKey: 'api-key', projectId: 'project-id', appId: 'app-id' },
    });
});

test('names every missing variable', () => {
    expect(() => parseFirebaseSettings({ EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id' })).toThrow(
        'variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.',
    );
});

test('treats a blank value as missing', () => {
    const environment = { ...ENVIRONMENT, EXPO_PUBLIC_FIREBASE_APP_ID: ' ' };

    expect(() => parseFirebaseSettings(environment)).toThrow(
        'variables: EXPO_PUBLIC_FIREBASE_APP_ID.',
    );
});
