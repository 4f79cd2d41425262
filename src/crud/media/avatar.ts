import { nanoid } from 'nanoid';

import { getAvatarPath } from '@/domain/community';
import { profileFormat } from '@/storage/formats';
import { setAvatarOperation } from '@/sync';

import type { AccountContext } from '../account-context';
import { getProfile } from '../profile';
import { AVATAR_LIMITS, encodeImage } from './encode-image';

function setAvatarUrl(account: AccountContext, avatarUrl: string | null): void {
    const { outbox, storage, userId } = account;
    const profile = getProfile(account);
    if (!profile) throw new Error(`userId ${userId} has no local profile`);

    // The new entry supersedes the queued one, so it takes over that entry's removals.
    const obsoletePaths = outbox
        .listPayloads(setAvatarOperation)
        .flatMap((payload) => payload.obsoletePaths);
    if (profile.avatarUrl) obsoletePaths.push(profile.avatarUrl);
    outbox.enqueueEntry(setAvatarOperation, { avatarUrl, obsoletePaths });
    storage.writeValue(profileFormat, { ...profile, avatarUrl });
}

/** Opens the system picker, and resolves when the image is queued or the user has cancelled. */
export async function chooseAvatar(account: AccountContext): Promise<void> {
    const { imagePicker } = account.services;
    const uri = (await imagePicker.pickImages({ maxCount: 1, isSquare: true })).at(0);
    if (uri === undefined) return;

    const { base64 } = await encodeImage(imagePicker, uri, AVATAR_LIMITS);
    const path = getAvatarPath(account.userId, nanoid());
    await account.media.uploads.writeImage(path, base64);
    if (account.outbox.isOpen) setAvatarUrl(account, path);
}

export function removeAvatar(account: AccountContext): void {
    if (getProfile(account)?.avatarUrl) setAvatarUrl(account, null);
}
