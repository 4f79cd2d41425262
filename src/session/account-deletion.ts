import { ApiError, type AuthTokens, toApiError } from '@/api';
import { findTokens, isAccountDeleted, storeTokens } from '@/storage/device-accounts';

import { type DeletionDependencies, removeLocalAccount } from './account-removal';
import type { AccountSession } from './account-session';

export type SignInMethod = 'password' | 'apple';
export type DeletionOutcome = 'deleted' | 'cancelled';

/** Prefers Apple, because only its prompt supplies the code that revokes its token. */
export function getSignInMethod({ isAppleUser, services }: AccountSession): SignInMethod {
    return isAppleUser && services.appleAuth ? 'apple' : 'password';
}

/** Resolves to `null` if the user cancels. Revoking Apple's token requires an existing user. */
async function prepareDeletion(
    { auth, services }: DeletionDependencies,
    session: AccountSession,
    password: string,
): Promise<AuthTokens | null> {
    if (getSignInMethod(session) === 'password') return auth.reauthenticateWithPassword(password);

    const credential = await services.appleAuth?.requestCredential();
    if (!credential) return null;
    const tokens = await auth.reauthenticateWithApple(credential);
    await auth.revokeAppleToken(tokens, credential);
    return tokens;
}

/** Resolves to false if the server is unreachable. */
async function isDeletionConfirmed(
    { auth, deviceStorage }: DeletionDependencies,
    userId: string,
): Promise<boolean> {
    const tokens = findTokens(deviceStorage, userId);
    if (!tokens) return isAccountDeleted(deviceStorage, userId);
    return auth.isUserDeleted(tokens).catch(() => false);
}

export async function deleteAccount(
    dependencies: DeletionDependencies,
    password: string = '',
): Promise<DeletionOutcome> {
    const { services, deviceStorage, store } = dependencies;
    const { session } = store.getState();
    if (!session) throw new ApiError('unknown', 'deleteAccount requires a signed-in account');

    try {
        const tokens = await prepareDeletion(dependencies, session, password);
        if (!tokens) return 'cancelled';
        const deletionRequestedAtMs = services.clock.getWallTimeMs();
        storeTokens(deviceStorage, { ...tokens, deletionRequestedAtMs });
        await session.api.callFunction('deleteAccount', {});
    } catch (error) {
        // The response to this call, or to an earlier one, can have been lost.
        if (!(await isDeletionConfirmed(dependencies, session.userId))) throw toApiError(error);
    }

    // The account is gone even if this fails, and the deletion monitor then repeats it.
    await removeLocalAccount(dependencies, session.userId).catch((error: unknown) =>
        console.warn(`removeLocalAccount failed for userId ${session.userId}`, error),
    );
    return 'deleted';
}
