import {
    type DocumentData,
    type DocumentSnapshot,
    type QuerySnapshot,
    serverTimestamp,
} from 'firebase/firestore';
import type { z } from 'zod';

import { SCHEMA_VERSION, versionedSchema } from '@/domain/schema';

export function addSchemaVersion(fields: DocumentData): DocumentData {
    return { ...fields, schemaVersion: SCHEMA_VERSION };
}

export function addUpdatedAt(fields: DocumentData): DocumentData {
    return { ...fields, updatedAt: serverTimestamp() };
}

/** Returns `null` for a document that is absent, fails `schema` or has another `schemaVersion`. */
export function parseDocument<Value>(
    snapshot: DocumentSnapshot,
    schema: z.ZodType<Value>,
): Value | null {
    if (!snapshot.exists()) return null;
    // A photo's `id` field differs from its document id.
    const fields = { id: snapshot.id, ...snapshot.data() };
    try {
        versionedSchema.parse(fields);
        return schema.parse(fields);
    } catch (error) {
        console.warn(`Document ${snapshot.ref.path} is invalid`, error);
        return null;
    }
}

/** Omits the invalid documents. */
export function parseDocuments<Value>(snapshot: QuerySnapshot, schema: z.ZodType<Value>): Value[] {
    return snapshot.docs
        .map((document) => parseDocument(document, schema))
        .filter((value) => value !== null);
}
