const UINT16_FORMAT_FLAG = 0b001;
const CONTACT_DETECTED_FLAG = 0b010;
const CONTACT_SUPPORTED_FLAG = 0b100;

const MIN_BPM = 25;
const MAX_BPM = 250;

/**
 * Returns the bpm of a Heart Rate Measurement value (GATT characteristic 2A37), or `null` if
 * `bytes` is truncated, reports no skin contact or holds an implausible rate.
 */
export function parseHeartRateMeasurement(bytes: readonly number[]): number | null {
    const [flags, lowByte, highByte] = bytes;
    const isUint16 = (flags & UINT16_FORMAT_FLAG) !== 0;
    if (bytes.length < (isUint16 ? 3 : 2)) return null;

    const isContactLost =
        (flags & CONTACT_SUPPORTED_FLAG) !== 0 && (flags & CONTACT_DETECTED_FLAG) === 0;
    if (isContactLost) return null;

    const bpm = isUint16 ? lowByte | (highByte << 8) : lowByte;
    return bpm >= MIN_BPM && bpm <= MAX_BPM ? bpm : null;
}
