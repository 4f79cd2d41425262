import { communityWriteOperation } from '../operations/community';
import { photoWriteOperation } from '../operations/media';
import type { SyncContext } from '../sync-context';
import { listRefusedRequests } from './refused-requests';
import type { PendingWrite } from './writes';

/** The writes that a query applies to the server's values, in order. */
export function listPendingWrites({ storage, outbox }: SyncContext): PendingWrite[] {
    return [
        ...listRefusedRequests(storage),
        ...outbox.listPayloads(communityWriteOperation),
        ...outbox.listPayloads(photoWriteOperation),
    ];
}
