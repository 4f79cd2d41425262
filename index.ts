// First, because nanoid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { parseFirebaseSettings } from '@/environment';
import { registerApp } from '@/register-app';
import { createAdapters } from '@/services/adapters';

// Expo inlines a variable only where it is written out as `process.env.NAME`.
const firebase = parseFirebaseSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});

registerApp({ services: createAdapters(), firebase });
