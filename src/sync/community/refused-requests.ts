import { refusedFollowRequestsFormat } from '@/storage/formats';
import type { TypedStorage } from '@/storage/typed-storage';

import type { FollowRequest } from './writes';

/** The rules refuse a request to a user who blocked the account. It must look unanswered. */
export function listRefusedRequests(storage: TypedStorage): FollowRequest[] {
    const requests = storage.tryReadValue(refusedFollowRequestsFormat) ?? [];
    return requests.map((request) => ({ ...request, type: 'requestFollow' }));
}

export function removeRefusedRequest(storage: TypedStorage, userId: string): void {
    const requests = listRefusedRequests(storage).filter((request) => request.userId !== userId);
    storage.writeValue(refusedFollowRequestsFormat, requests);
}

export function addRefusedRequest(storage: TypedStorage, request: FollowRequest): void {
    const requests = listRefusedRequests(storage).filter(({ userId }) => userId !== request.userId);
    storage.writeValue(refusedFollowRequestsFormat, [...requests, request]);
}
