import { type DocumentData, FieldValue } from 'firebase-admin/firestore';

import { SCHEMA_VERSION } from '@/domain/schema';

/** Adds `schemaVersion` and `updatedAt`. A listener receives only writes that advance `updatedAt`. */
export function addDocumentMetadata(fields: DocumentData): DocumentData {
    return { ...fields, schemaVersion: SCHEMA_VERSION, updatedAt: FieldValue.serverTimestamp() };
}
