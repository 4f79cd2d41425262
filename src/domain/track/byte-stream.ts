/** A varint has 7 bits in each byte, least significant first; the high bit means "continued". */
const VARINT_BASE = 0x80;
/** Far below the engine's limit on the argument count of a call. */
const BASE64_CHUNK_SIZE = 4096;

export class ByteWriter {
    private readonly bytes: number[] = [];

    /** Uses arithmetic, because bitwise operators truncate `value` to 32 bits. */
    writeUnsigned(value: number): void {
        let remainder = value;
        while (remainder >= VARINT_BASE) {
            this.bytes.push(VARINT_BASE + (remainder % VARINT_BASE));
            remainder = Math.floor(remainder / VARINT_BASE);
        }
        this.bytes.push(remainder);
    }

    /** Zigzag encoding, shifted by one: null, 0, -1, 1, -2 become 0, 1, 2, 3, 4. */
    writeNullable(value: number | null): void {
        if (value === null) this.writeUnsigned(0);
        else this.writeUnsigned(value < 0 ? -2 * value : 2 * value + 1);
    }

    getBytes(): Uint8Array {
        return new Uint8Array(this.bytes);
    }
}

export class ByteReader {
    private readonly bytes: Uint8Array;
    private offset = 0;

    constructor(bytes: Uint8Array) {
        this.bytes = bytes;
    }

    readUnsigned(): number {
        let value = 0;
        for (let weight = 1; this.offset < this.bytes.length; weight *= VARINT_BASE) {
            const byte = this.bytes[this.offset++];
            if (byte < VARINT_BASE) return value + byte * weight;
            value += (byte - VARINT_BASE) * weight;
        }
        throw new RangeError(`unexpected end of data at offset ${this.offset}`);
    }

    readNullable(): number | null {
        const code = this.readUnsigned();
        if (code === 0) return null;
        return code % 2 === 0 ? -code / 2 : (code - 1) / 2;
    }
}

/** 32-bit FNV-1a. */
export function computeChecksum(bytes: Uint8Array): number {
    return bytes.reduce((hash, byte) => Math.imul(hash ^ byte, 0x01000193), 0x811c9dc5) >>> 0;
}

export function encodeBase64(bytes: Uint8Array): string {
    let binary = '';
    for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_SIZE) {
        binary += String.fromCharCode(...bytes.subarray(offset, offset + BASE64_CHUNK_SIZE));
    }
    return btoa(binary);
}

export function decodeBase64(text: string): Uint8Array {
    const binary = atob(text);
    return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}
