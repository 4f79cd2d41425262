import { deflateSync, inflateSync } from 'fflate';

import { ByteReader, ByteWriter, computeChecksum, decodeBase64, encodeBase64 } from './byte-stream';
import type { TimeRange, Track, TrackPoint } from './types';

// docs/track.md describes the format.
const FORMAT_VERSION = 1;
const CHECKSUM_OFFSET = 1;
const HEADER_SIZE = 5;

interface ColumnFormat {
    name: string;
    /** The stored integer is the value times `scale`. */
    scale: number;
    /** Order 1 stores differences, and order 2 differences of differences. */
    deltaOrder: 1 | 2;
}

const TIME: ColumnFormat = { name: 'time', scale: 1, deltaOrder: 1 };
const LATITUDE: ColumnFormat = { name: 'lat', scale: 1e6, deltaOrder: 2 };
const LONGITUDE: ColumnFormat = { name: 'lng', scale: 1e6, deltaOrder: 2 };
const ALTITUDE: ColumnFormat = { name: 'altM', scale: 10, deltaOrder: 1 };
const HEART_RATE: ColumnFormat = { name: 'hr', scale: 1, deltaOrder: 1 };
const ACCURACY: ColumnFormat = { name: 'accuracyM', scale: 10, deltaOrder: 1 };

/** Rounds to the codec's precision. A non-finite `altM`, `hr` or `accuracyM` becomes absent. */
export function roundTrackPoint({ t, lat, lng, altM, hr, accuracyM }: TrackPoint): TrackPoint {
    const point: TrackPoint = {
        t: roundValue(t, TIME),
        lat: roundValue(lat, LATITUDE),
        lng: roundValue(lng, LONGITUDE),
        altM: isFiniteNumber(altM) ? roundValue(altM, ALTITUDE) : null,
        hr: isFiniteNumber(hr) ? roundValue(hr, HEART_RATE) : null,
    };
    if (isFiniteNumber(accuracyM)) point.accuracyM = roundValue(accuracyM, ACCURACY);
    return point;
}

/** Returns base64. Throws a RangeError if `track` contains a non-finite number. */
export function encodeTrack(track: Track): string {
    const payload = deflateSync(serializeTrack(track));
    const bytes = new Uint8Array(HEADER_SIZE + payload.length);
    bytes[0] = FORMAT_VERSION;
    new DataView(bytes.buffer).setUint32(CHECKSUM_OFFSET, computeChecksum(payload));
    bytes.set(payload, HEADER_SIZE);
    return encodeBase64(bytes);
}

/** Throws if `encodedTrack` is corrupt or has an unknown format version. */
export function decodeTrack(encodedTrack: string): Track {
    try {
        return deserializeTrack(inflateSync(extractPayload(decodeBase64(encodedTrack))));
    } catch (cause) {
        const reason = cause instanceof Error ? cause.message : String(cause);
        throw new Error(`Cannot decode encodedTrack: ${reason}`, { cause });
    }
}

function extractPayload(bytes: Uint8Array): Uint8Array {
    if (bytes.length <= HEADER_SIZE) {
        throw new RangeError(`byte count must exceed ${HEADER_SIZE}, received ${bytes.length}`);
    }
    if (bytes[0] !== FORMAT_VERSION) {
        throw new RangeError(`format version must be ${FORMAT_VERSION}, received ${bytes[0]}`);
    }
    const payload = bytes.subarray(HEADER_SIZE);
    if (new DataView(bytes.buffer).getUint32(CHECKSUM_OFFSET) !== computeChecksum(payload)) {
        throw new Error('checksum does not match the payload');
    }
    return payload;
}

function serializeTrack({ points, pauses, endSec, segmentTimes }: Track): Uint8Array {
    const writer = new ByteWriter();
    const writePointColumn = (
        format: ColumnFormat,
        getValue: (point: TrackPoint) => number | null,
    ): void => writeColumn(writer, format, points.map(getValue));

    writer.writeUnsigned(points.length);
    writePointColumn(TIME, ({ t }) => t);
    writePointColumn(LATITUDE, ({ lat }) => lat);
    writePointColumn(LONGITUDE, ({ lng }) => lng);
    writePointColumn(ALTITUDE, ({ altM }) => altM);
    writePointColumn(HEART_RATE, ({ hr }) => hr);
    writePointColumn(ACCURACY, ({ accuracyM }) => accuracyM ?? null);
    writeTimeRanges(writer, pauses);
    writeTimeRanges(writer, segmentTimes);
    writeColumn(writer, TIME, [endSec ?? null]);
    return writer.getBytes();
}

function deserializeTrack(bytes: Uint8Array): Track {
    const reader = new ByteReader(bytes);
    const pointCount = reader.readUnsigned();
    const times = readRequiredColumn(reader, TIME, pointCount);
    const latitudes = readRequiredColumn(reader, LATITUDE, pointCount);
    const longitudes = readRequiredColumn(reader, LONGITUDE, pointCount);
    const altitudes = readColumn(reader, ALTITUDE, pointCount);
    const heartRates = readColumn(reader, HEART_RATE, pointCount);
    const accuracies = readColumn(reader, ACCURACY, pointCount);
    const pauses = readTimeRanges(reader) ?? [];
    const segmentTimes = readTimeRanges(reader);
    const [endSec] = readColumn(reader, TIME, 1);

    const points = times.map((t, index) => {
        const point: TrackPoint = {
            t,
            lat: latitudes[index],
            lng: longitudes[index],
            altM: altitudes[index],
            hr: heartRates[index],
        };
        const accuracyM = accuracies[index];
        if (accuracyM !== null) point.accuracyM = accuracyM;
        return point;
    });

    const track: Track = { points, pauses };
    if (segmentTimes !== undefined) track.segmentTimes = segmentTimes;
    if (endSec !== null) track.endSec = endSec;
    return track;
}

function writeColumn(writer: ByteWriter, format: ColumnFormat, values: (number | null)[]): void {
    let previous = 0;
    let predictedDelta = 0;
    for (const value of values) {
        if (value === null) {
            writer.writeNullable(null);
            continue;
        }
        if (!Number.isFinite(value)) {
            throw new RangeError(`${format.name} must be finite, received ${value}`);
        }
        const delta = Math.round(value * format.scale) - previous;
        writer.writeNullable(delta - predictedDelta);
        previous += delta;
        if (format.deltaOrder === 2) predictedDelta = delta;
    }
}

function readColumn(reader: ByteReader, format: ColumnFormat, count: number): (number | null)[] {
    const values: (number | null)[] = [];
    let previous = 0;
    let predictedDelta = 0;
    while (values.length < count) {
        const residual = reader.readNullable();
        if (residual === null) {
            values.push(null);
            continue;
        }
        const delta = residual + predictedDelta;
        previous += delta;
        values.push(previous / format.scale);
        if (format.deltaOrder === 2) predictedDelta = delta;
    }
    return values;
}

function readRequiredColumn(reader: ByteReader, format: ColumnFormat, count: number): number[] {
    const values = readColumn(reader, format, count);
    if (values.every((value) => value !== null)) return values;
    throw new TypeError(`${format.name} must be a number, received null`);
}

function writeTimeRanges(writer: ByteWriter, ranges: TimeRange[] | undefined): void {
    writer.writeNullable(ranges?.length ?? null);
    writeColumn(writer, TIME, ranges?.flatMap(({ startSec, endSec }) => [startSec, endSec]) ?? []);
}

function readTimeRanges(reader: ByteReader): TimeRange[] | undefined {
    const rangeCount = reader.readNullable();
    if (rangeCount === null) return undefined;

    const times = readRequiredColumn(reader, TIME, 2 * rangeCount);
    return Array.from({ length: rangeCount }, (_, index) => ({
        startSec: times[2 * index],
        endSec: times[2 * index + 1],
    }));
}

function roundValue(value: number, { scale }: ColumnFormat): number {
    // Adding 0 converts -0, which the format cannot represent.
    return Math.round(value * scale) / scale + 0;
}

function isFiniteNumber(value: number | null | undefined): value is number {
    return Number.isFinite(value);
}
