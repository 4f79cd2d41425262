import { outboxEntryFormat } from '@/storage/formats';

import { communityWriteOperation } from '../operations/community';
import { photoWriteOperation } from '../operations/media';
import type { SyncContext } from '../sync-context';
import { listRefusedRequests } from './refused-requests';
import { type PendingWrite, photoWriteSchema } from './writes';

/** The writes that a query applies to the server's values, in order. */
export function listPendingWrites({ storage, outbox }: SyncContext): PendingWrite[] {
    return [
        ...listRefusedRequests(storage),
        ...outbox.listPayloads(communityWriteOperation),
        ...outbox.listPayloads(photoWriteOperation),
    ];
}

/** The photos whose upload or removal the outbox holds as refused. */
export function listRefusedPhotoIds({ storage, syncStore }: SyncContext): string[] {
    return syncStore.getState().refusedEntries.flatMap(({ id }) => {
        const entry = storage.tryReadValue(outboxEntryFormat, id);
        return photoWriteSchema.safeParse(entry?.payload).data?.photo.id ?? [];
    });
}
