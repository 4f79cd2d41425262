import { type CallableFunction, HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { type CallableName, type CallableRequest, callableRequestSchemas } from '@/domain/schema';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

/** Calls `handleRequest` only for a signed-in user and a request that is valid for `name`. */
export function createCallable<Name extends CallableName>(
    name: Name,
    handleRequest: (userId: string, request: CallableRequest<Name>) => Promise<unknown>,
): Callable {
    return onCall<unknown>(async ({ auth, data }) => {
        if (!auth) throw new HttpsError('unauthenticated', `${name} requires an ID token`);
        const result = callableRequestSchemas[name].safeParse(data);
        if (!result.success) {
            throw new HttpsError('invalid-argument', z.prettifyError(result.error));
        }
        return handleRequest(auth.uid, result.data as CallableRequest<Name>);
    });
}
