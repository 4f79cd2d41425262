import { z } from 'zod';

import type { FirebaseSettings } from '@/api';

const requiredValueSchema = z.string().trim().min(1);

const environmentSchema = z.object({
    EXPO_PUBLIC_FIREBASE_API_KEY: requiredValueSchema,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredValueSchema,
    EXPO_PUBLIC_FIREBASE_APP_ID: requiredValueSchema,
});

type Environment = Partial<z.infer<typeof environmentSchema>>;

/** Throws an error that names every variable of `environment` that is missing or blank. */
export function parseFirebaseSettings(environment: Environment): FirebaseSettings {
    const { data, error } = environmentSchema.safeParse(environment);
    if (error) {
        const missingNames = error.issues.map((issue) => issue.path[0]).join(', ');
        throw new Error(`Missing environment variables: ${missingNames}. See .env.example.`);
    }
    return {
        options: {
            apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
            projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
            appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
        },
    };
}
