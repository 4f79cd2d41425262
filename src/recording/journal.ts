import type { TypedStorage } from '@/storage/typed-storage';

import {
    CHUNK_FORMAT,
    HEADER_FORMAT,
    packPoint,
    unpackPoint,
    type Checkpoint,
    type JournaledGuidance,
    type RecordingMetadata,
} from './journal-format';
import type { LiveTrackData } from './live-track';

const CHUNK_POINT_COUNT = 20;
/** The header is stored twice, because the chunks are unusable without it. */
const HEADER_IDS = ['primary', 'backup'];

export interface RecordingSnapshot extends LiveTrackData {
    metadata: RecordingMetadata;
    guidance: JournaledGuidance;
    checkpoint: Checkpoint;
}

/** The persistent copy of one recording. Each recording needs a new instance. */
export class Journal {
    /** The last `writeSnapshot` failed. The next one also writes what is missing. */
    hasWriteError = false;

    private openChunkIndex = 0;
    /** The index in the snapshot's `points` of the open chunk's first point. */
    private openChunkOffset = 0;
    /** The values of the stored header that can change, for comparison by identity. */
    private writtenHeaderValues: unknown[] = [];

    constructor(private readonly storage: TypedStorage) {}

    /** Skips unreadable chunks. Later writes append to the returned snapshot. */
    recoverSnapshot(): RecordingSnapshot | null {
        const header = HEADER_IDS.map((id) => this.storage.tryReadValue(HEADER_FORMAT, id)).find(
            Boolean,
        );
        if (!header) return null;

        const chunkIndexes = this.storage
            .listIds(CHUNK_FORMAT)
            .map(Number)
            .sort((a, b) => a - b);
        const chunks = chunkIndexes
            .map((index) => this.storage.tryReadValue(CHUNK_FORMAT, String(index)))
            .filter((chunk) => chunk !== null)
            .filter((chunk) => chunk.recordingId === header.metadata.id);
        const points = chunks.flatMap((chunk) => chunk.points.map(unpackPoint));
        const { checkpoint } = [header, ...chunks].reduce((latest, entry) =>
            entry.checkpoint.elapsedMs >= latest.checkpoint.elapsedMs ? entry : latest,
        );

        this.openChunkIndex = (chunkIndexes.at(-1) ?? -1) + 1;
        this.openChunkOffset = points.length;
        const heartRateWithoutFix = chunks.at(-1)?.heartRateWithoutFix;
        return { ...header, points, heartRateWithoutFix, checkpoint };
    }

    /** Writes only the open chunk, and the header if it changed. Never throws. */
    writeSnapshot(snapshot: RecordingSnapshot): void {
        try {
            this.writeHeader(snapshot);
            this.writeChunks(snapshot);
            this.hasWriteError = false;
        } catch {
            this.hasWriteError = true;
        }
    }

    /** Removes the header first, so that a partly removed journal is never recovered. */
    removeSnapshot(): void {
        HEADER_IDS.forEach((id) => this.storage.removeValue(HEADER_FORMAT, id));
        this.storage
            .listIds(CHUNK_FORMAT)
            .forEach((id) => this.storage.removeValue(CHUNK_FORMAT, id));
    }

    private writeHeader(snapshot: RecordingSnapshot): void {
        const { metadata, pauses, pauseStartSec, guidance, checkpoint } = snapshot;
        const { boundaries, splitTotals } = guidance.progress ?? {};
        const values = [pauses.length, pauseStartSec, boundaries, splitTotals];
        if (values.every((value, index) => value === this.writtenHeaderValues[index])) return;

        const header = { metadata, pauses, pauseStartSec, guidance, checkpoint };
        HEADER_IDS.forEach((id) => this.storage.writeValue(HEADER_FORMAT, header, id));
        this.writtenHeaderValues = values;
    }

    private writeChunks(snapshot: RecordingSnapshot): void {
        this.writeOpenChunk(snapshot);
        while (snapshot.points.length > this.openChunkOffset + CHUNK_POINT_COUNT) {
            this.openChunkIndex += 1;
            this.openChunkOffset += CHUNK_POINT_COUNT;
            this.writeOpenChunk(snapshot);
        }
    }

    private writeOpenChunk(snapshot: RecordingSnapshot): void {
        const { metadata, points, heartRateWithoutFix, checkpoint } = snapshot;
        const chunkPoints = points.slice(
            this.openChunkOffset,
            this.openChunkOffset + CHUNK_POINT_COUNT,
        );
        const chunk = {
            recordingId: metadata.id,
            points: chunkPoints.map(packPoint),
            heartRateWithoutFix,
            checkpoint,
        };
        this.storage.writeValue(CHUNK_FORMAT, chunk, String(this.openChunkIndex));
    }
}
