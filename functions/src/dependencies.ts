import type { Firestore } from 'firebase-admin/firestore';

/** What an entry point passes to the functions. */
export interface FunctionDependencies {
    firestore: Firestore;
}
