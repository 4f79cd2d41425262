import {
    collection,
    type CollectionReference,
    doc,
    type DocumentReference,
} from 'firebase/firestore';

import { MAX_PHOTO_COUNT, type Photo, photoSchema } from '@/domain/schema';
import { SlotConflictError } from '@/services/media';
import type { Unsubscribe } from '@/services/listeners';

import type { AccountApi } from './account-api';
import { addSchemaVersion, addUpdatedAt, parseDocument } from './documents';
import { type ValueObserver, watchQuery } from './watch-value';
import { deleteMatchingDocument } from './write-document';

export const PHOTO_SLOTS = Array.from({ length: MAX_PHOTO_COUNT }, (_, slot) => slot);

function getPhotosRef(api: AccountApi, workoutId: string): CollectionReference {
    return collection(api.firestore, 'workouts', workoutId, 'photos');
}

export function getPhotoRef(
    api: AccountApi,
    { workoutId, slot }: Pick<Photo, 'workoutId' | 'slot'>,
): DocumentReference {
    return doc(getPhotosRef(api, workoutId), String(slot));
}

export function watchPhotos(
    api: AccountApi,
    workoutId: string,
    observer: ValueObserver<Photo[]>,
): Unsubscribe {
    return watchQuery(getPhotosRef(api, workoutId), photoSchema, observer);
}

/** A query could be answered from an open listener, which lags behind the account's own writes. */
export async function downloadPhotos(api: AccountApi, workoutId: string): Promise<Photo[]> {
    const snapshots = await api.runTransaction((transaction) =>
        Promise.all(
            PHOTO_SLOTS.map((slot) => transaction.get(getPhotoRef(api, { workoutId, slot }))),
        ),
    );
    return snapshots.flatMap((snapshot) => parseDocument(snapshot, photoSchema) ?? []);
}

/** Idempotent. Rejects with `SlotConflictError` if another photo has the slot. */
export async function createPhoto(api: AccountApi, photo: Photo): Promise<void> {
    const isStored = await api.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(getPhotoRef(api, photo));
        if (snapshot.exists()) return snapshot.get('id') === photo.id;

        transaction.set(snapshot.ref, addSchemaVersion(addUpdatedAt(photo)));
        return true;
    });
    if (!isStored) throw new SlotConflictError(photo.storagePath);
}

/** Does nothing if another photo has taken the slot. */
export function deletePhoto(api: AccountApi, photo: Photo): Promise<void> {
    return deleteMatchingDocument(api, getPhotoRef(api, photo), 'id', photo.id);
}
