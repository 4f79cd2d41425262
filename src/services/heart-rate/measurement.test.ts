import { parseHeartRateMeasurement } from './measurement';

test.each([
    ['an 8-bit value', [0x00, 142], 142],
    ['a 16-bit little-endian value', [0x01, 180, 0], 180],
    ['a value with skin contact', [0x06, 150], 150],
    ['a value followed by energy and RR intervals', [0x18, 75, 0x10, 0x00, 0x33, 0x03], 75],
])('parses %s', (_description, bytes, expectedBpm) => {
    expect(parseHeartRateMeasurement(bytes)).toBe(expectedBpm);
});

test.each([
    ['no bytes', []],
    ['flags without a value', [0x00]],
    ['a truncated 16-bit value', [0x01, 150]],
    ['lost skin contact', [0x04, 150]],
    ['0 bpm', [0x00, 0]],
    ['406 bpm', [0x01, 150, 1]],
])('returns null for %s', (_description, bytes) => {
    expect(parseHeartRateMeasurement(bytes)).toBeNull();
});
