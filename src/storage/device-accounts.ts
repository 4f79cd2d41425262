import { z } from 'zod';

import type { StoredFormat, TypedStorage } from './typed-storage';

const storedTokensSchema = z.object({
    userId: z.string(),
    idToken: z.string(),
    refreshToken: z.string(),
    /** When this device last asked the server to delete the account. */
    deletionRequestedAtMs: z.number().optional(),
});

const deletedAccountSchema = z.object({
    userId: z.string(),
    /** False until all of the account's local data has been removed. */
    isCleared: z.boolean(),
});

export type StoredTokens = z.infer<typeof storedTokensSchema>;
export type DeletedAccount = z.infer<typeof deletedAccountSchema>;

/** Firebase Auth discards its own copy without reporting whether the user was deleted. */
const accountTokensFormat: StoredFormat<StoredTokens[]> = {
    name: 'accountTokens',
    version: 1,
    schema: z.array(storedTokensSchema),
};

const deletedAccountsFormat: StoredFormat<DeletedAccount[]> = {
    name: 'deletedAccounts',
    version: 1,
    schema: z.array(deletedAccountSchema),
};

export function listTokens(deviceStorage: TypedStorage): StoredTokens[] {
    return deviceStorage.tryReadValue(accountTokensFormat) ?? [];
}

export function findTokens(deviceStorage: TypedStorage, userId: string): StoredTokens | undefined {
    return listTokens(deviceStorage).find((tokens) => tokens.userId === userId);
}

/** Keeps the stored `deletionRequestedAtMs` if `tokens` has none. */
export function storeTokens(deviceStorage: TypedStorage, tokens: StoredTokens): void {
    deviceStorage.writeValue(accountTokensFormat, [
        ...listTokens(deviceStorage).filter(({ userId }) => userId !== tokens.userId),
        { ...findTokens(deviceStorage, tokens.userId), ...tokens },
    ]);
}

export function removeTokens(deviceStorage: TypedStorage, userId: string): void {
    const otherTokens = listTokens(deviceStorage).filter((tokens) => tokens.userId !== userId);
    if (otherTokens.length > 0) deviceStorage.writeValue(accountTokensFormat, otherTokens);
    else deviceStorage.removeValue(accountTokensFormat);
}

export function listDeletedAccounts(deviceStorage: TypedStorage): DeletedAccount[] {
    return deviceStorage.tryReadValue(deletedAccountsFormat) ?? [];
}

export function isAccountDeleted(deviceStorage: TypedStorage, userId: string): boolean {
    return listDeletedAccounts(deviceStorage).some((account) => account.userId === userId);
}

export function storeDeletedAccount(deviceStorage: TypedStorage, account: DeletedAccount): void {
    deviceStorage.writeValue(deletedAccountsFormat, [
        ...listDeletedAccounts(deviceStorage).filter(({ userId }) => userId !== account.userId),
        account,
    ]);
}
