import { createChangeCursor } from './change-cursor';

const createTime = (seconds, nanoseconds = 0) => ({ seconds, nanoseconds });

test('returns null without documents', () => {
    expect(createChangeCursor(createTime(0), [])).toBeNull();
});

test('counts the documents of the last 60 s with microsecond precision', () => {
    const documentTimes = [
        createTime(940, 5000),
        createTime(940, 6000),
        createTime(1000, 5000),
        createTime(1000, 5000),
    ];

    expect(createChangeCursor(createTime(0), documentTimes)).toEqual({
        overlapStartTime: createTime(940, 5000),
        endTime: createTime(1000, 5000),
        overlapCount: 3,
    });
});

test('does not extend the overlap to before startTime', () => {
    const cursor = createChangeCursor(createTime(990), [createTime(1000)]);

    expect(cursor.overlapStartTime).toEqual(createTime(990));
});
