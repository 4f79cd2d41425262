import { z } from 'zod';

/** After `timeout` the outcome is unknown. `refused` means that a repeated request fails too. */
export type ApiErrorCode =
    | 'offline'
    | 'timeout'
    | 'invalidCredentials'
    | 'emailInUse'
    | 'invalidEmail'
    | 'weakPassword'
    | 'tooManyRequests'
    | 'accountDisabled'
    | 'refused'
    | 'unknown';

export class ApiError extends Error {
    constructor(
        readonly code: ApiErrorCode,
        message: string = `Request failed with code ${code}`,
        options?: ErrorOptions,
    ) {
        super(message, options);
        this.name = 'ApiError';
    }
}

/**
 * Firestore's codes have no prefix. Its `failed-precondition`, `aborted` and `already-exists`
 * report a transaction conflict, so they are not refusals.
 */
const CODE_BY_FIREBASE_CODE: Record<string, ApiErrorCode | undefined> = {
    'auth/email-already-in-use': 'emailInUse',
    'auth/account-exists-with-different-credential': 'emailInUse',
    'auth/invalid-credential': 'invalidCredentials',
    'auth/missing-password': 'invalidCredentials',
    'auth/user-mismatch': 'invalidCredentials',
    'auth/user-not-found': 'invalidCredentials',
    'auth/wrong-password': 'invalidCredentials',
    'auth/invalid-email': 'invalidEmail',
    'auth/missing-email': 'invalidEmail',
    'auth/network-request-failed': 'offline',
    'auth/password-does-not-meet-requirements': 'weakPassword',
    'auth/weak-password': 'weakPassword',
    'auth/timeout': 'timeout',
    'auth/too-many-requests': 'tooManyRequests',
    'auth/user-disabled': 'accountDisabled',
    'deadline-exceeded': 'timeout',
    'invalid-argument': 'refused',
    'permission-denied': 'refused',
    'resource-exhausted': 'tooManyRequests',
    unavailable: 'offline',
    'functions/deadline-exceeded': 'timeout',
    'functions/failed-precondition': 'refused',
    'functions/invalid-argument': 'refused',
    'functions/permission-denied': 'refused',
    'functions/resource-exhausted': 'tooManyRequests',
    'functions/unavailable': 'offline',
};

const firebaseErrorSchema = z.object({ code: z.string() });

export function toApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    const firebaseError = firebaseErrorSchema.safeParse(error).data;
    const code = firebaseError && CODE_BY_FIREBASE_CODE[firebaseError.code];
    return new ApiError(code ?? 'unknown', String(error), { cause: error });
}

export function isRefusal(error: unknown): boolean {
    return error instanceof ApiError && error.code === 'refused';
}
