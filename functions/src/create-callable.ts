import type { DecodedIdToken } from 'firebase-admin/auth';
import { type CallableFunction, HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { type CallableName, type CallableRequest, callableRequestSchemas } from '@/domain/schema';

import { isDeletedUser } from './account-deletion/marker';
import type { FunctionDependencies, SecretOptions } from './dependencies';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

/** Calls `handleRequest` only for a signed-in, undeleted user and a request that is valid for `name`. */
type CallableFactory = <Name extends CallableName>(
    name: Name,
    handleRequest: (
        dependencies: FunctionDependencies,
        userId: string,
        request: CallableRequest<Name>,
        idToken: DecodedIdToken,
    ) => Promise<unknown>,
    options?: SecretOptions,
) => Callable;

export function createCallableFactory(dependencies: FunctionDependencies): CallableFactory {
    return (name, handleRequest, options = {}) =>
        onCall<unknown>(options, async ({ auth, data }) => {
            if (!auth) throw new HttpsError('unauthenticated', `${name} requires an ID token`);
            const result = callableRequestSchemas[name].safeParse(data);
            if (!result.success) {
                throw new HttpsError('invalid-argument', z.prettifyError(result.error));
            }
            // A client repeats deleteAccount if the first response is lost.
            if (
                name !== 'deleteAccount' &&
                (await isDeletedUser(dependencies.firestore, auth.uid))
            ) {
                throw new HttpsError('permission-denied', `the caller of ${name} is deleted`);
            }
            const request = result.data as CallableRequest<typeof name>;
            return handleRequest(dependencies, auth.uid, request, auth.token);
        });
}
