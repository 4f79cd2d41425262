import type { z } from 'zod';

import type { AccountApi } from '@/api';
import type { Services } from '@/services';
import type { MediaStore } from '@/services/media';
import type { MediaCache } from '@/storage/media-cache';
import type { MediaDirectory } from '@/storage/media-directory';
import type { TypedStorage } from '@/storage/typed-storage';

import type { SourceRegistry } from './community/source-registry';

export interface AccountMedia {
    store: MediaStore;
    /** The images that were queued on this device. The system never evicts them. */
    uploads: MediaDirectory;
    cache: MediaCache;
}

export interface OperationContext {
    api: AccountApi;
    storage: TypedStorage;
    services: Pick<Services, 'billing'>;
    sources: SourceRegistry;
    media: AccountMedia;
}

/** The entries for one record and one destination, which are sent in order. */
export interface OutboxQueue {
    /** `<destination>/<record>`. */
    key: string;
    requiresNetwork: boolean;
    /** The workout that is shown as unsynced while the queue has entries. */
    workoutId: string | null;
    /** One media queue sends at a time, so that slow uploads cannot delay other writes. */
    isMedia?: boolean;
    /** Its entries are not changes by the user, so `pendingCount` omits them. */
    isUncounted?: boolean;
}

/** One kind of write that the outbox can send. */
export interface Operation<Payload = unknown> {
    /** Stored in each entry, so it must never change. */
    type: string;
    /** It must accept the payloads that earlier releases stored. */
    payloadSchema: z.ZodType<Payload>;
    /** A new entry removes the earlier entries of its queue. */
    supersedesQueue?: boolean;
    /** A refused entry cannot be dismissed, because its record would never reach the server. */
    isRequired?: boolean;
    getQueue(payload: Payload): OutboxQueue;
    /** The entry is not sent while one of these other queues has entries. */
    listPrerequisiteQueues?(payload: Payload): OutboxQueue[];
    /** It must be idempotent: an entry is sent again whenever the outcome is unknown. */
    sendPayload(context: OperationContext, payload: Payload): Promise<unknown>;
    /** Called when the user dismisses a refused entry, before the listeners restart. */
    onDismiss?(context: OperationContext, payload: Payload): void;
}

/** Infers `Payload` from `payloadSchema`. */
export function defineOperation<Payload>(operation: Operation<Payload>): Operation<Payload> {
    return operation;
}
