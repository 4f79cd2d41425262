import { setImmediate as flushPromises } from 'node:timers/promises';

export const SERVER_TIMESTAMP = Symbol('serverTimestamp');

/** Shorter than the cursor's overlap of 60 s, so that the overlap holds several commits. */
const COMMIT_INTERVAL_SEC = 25;
const MAX_RETRY_COUNT = 100;

function createFirebaseError(code) {
    return Object.assign(new Error(`Request failed with code ${code}`), { code });
}

/** Firestore and `deleteWorkout` behind a network that delivers a message only on demand. */
class MemoryServer {
    /** `{ fields, version }` by path. */
    documents = new Map();
    /** Functions that each deliver one request, response or snapshot. */
    messages = [];
    commitListeners = new Set();
    commitCount = 0;
    dropsNextResponse = false;

    resetState() {
        Object.assign(this, new MemoryServer());
    }

    /** The next write is applied, but its client sees a connection failure. */
    dropNextWriteResponse() {
        this.dropsNextResponse = true;
    }

    /** Each of `indexes` selects one pending message, so messages overtake each other. */
    async deliverMessages(indexes) {
        await flushPromises();
        for (const index of indexes) {
            if (this.messages.length === 0) return;
            const [deliverMessage] = this.messages.splice(index % this.messages.length, 1);
            deliverMessage();
            await flushPromises();
        }
    }

    async deliverAllMessages() {
        await flushPromises();
        while (this.messages.length > 0) {
            this.messages.splice(0).forEach((deliverMessage) => deliverMessage());
            await flushPromises();
        }
    }

    advanceTimers(durationMs) {
        jest.advanceTimersByTime(durationMs);
    }

    /** Delivers every message and runs the retry timers until `assertCondition` passes. */
    async waitUntil(assertCondition) {
        for (let retryCount = 0; ; retryCount++) {
            await this.deliverAllMessages();
            try {
                return assertCondition();
            } catch (error) {
                if (retryCount === MAX_RETRY_COUNT) throw error;
                jest.advanceTimersToNextTimer();
            }
        }
    }

    async sendRequest(handleRequest) {
        await this.waitForDelivery();
        try {
            return handleRequest();
        } finally {
            await this.waitForDelivery();
        }
    }

    /** As in the rules, only the owner reads a document that has a `userId`. */
    readDocument(userId, path) {
        const document = this.documents.get(path);
        const ownerId = document?.fields.userId ?? userId;
        if (ownerId !== userId) throw createFirebaseError('permission-denied');
        return document;
    }

    /** `reads` maps a path to the document that was read. A write without `fields` deletes. */
    commitWrites(writes, reads = new Map()) {
        for (const [path, document] of reads) {
            if (this.documents.get(path) !== document) throw createFirebaseError('aborted');
        }
        this.commitCount++;
        for (const { path, fields } of writes) {
            if (fields) this.documents.set(path, this.createDocument(fields));
            else this.documents.delete(path);
        }
        this.commitListeners.forEach((listener) => listener());

        if (!this.dropsNextResponse) return;
        this.dropsNextResponse = false;
        throw createFirebaseError('unavailable');
    }

    deleteWorkout(userId, workoutId) {
        const workoutPath = `workouts/${workoutId}`;
        const tombstonePath = `deletedWorkouts/${workoutId}`;
        this.readDocument(userId, workoutPath);
        if (this.readDocument(userId, tombstonePath)) return;
        this.commitWrites([
            { path: workoutPath },
            {
                path: tombstonePath,
                fields: { schemaVersion: 1, userId, deletedAt: SERVER_TIMESTAMP },
            },
        ]);
    }

    createDocument(fields) {
        const time = { seconds: this.commitCount * COMMIT_INTERVAL_SEC, nanoseconds: 0 };
        const entries = Object.entries(fields).map(([name, value]) => [
            name,
            value === SERVER_TIMESTAMP ? time : value,
        ]);
        return { fields: Object.fromEntries(entries), version: this.commitCount };
    }

    waitForDelivery() {
        return new Promise((resolve) => this.messages.push(resolve));
    }
}

export const memoryServer = new MemoryServer();
