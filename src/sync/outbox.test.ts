import { z } from 'zod';

import { ApiError } from '@/api/api-error';
import { TypedStorage } from '@/storage/typed-storage';

import { FakeKeyValue } from '../../dev/fakeKeyValue';
import { Outbox } from './outbox';

const ONE_HOUR_MS = 3_600_000;
const sendPayload = jest.fn();

/** The payload `a1` is the first write to record `a`. */
function createOperation(type, { requiresNetwork = true, supersedesQueue = false } = {}) {
    return {
        type,
        supersedesQueue,
        payloadSchema: z.string(),
        getQueue: ([recordId]) => ({
            key: `${requiresNetwork ? 'server' : 'device'}/${recordId}`,
            requiresNetwork,
            workoutId: recordId,
        }),
        sendPayload: async (_, payload) => sendPayload(payload),
    };
}

const updateOperation = createOperation('update');
const deleteOperation = createOperation('delete', { supersedesQueue: true });
const deviceOperation = createOperation('writeToDevice', { requiresNetwork: false });
const dependentOperation = {
    ...createOperation('updateAfterRecordA'),
    listPrerequisiteQueues: () => [updateOperation.getQueue('a')],
};

let keyValue;
let store;
let state;

function openOutbox({ isOnline = true, payloads = [] } = {}) {
    const outbox = new Outbox({
        context: { storage: new TypedStorage(store) },
        operations: [updateOperation, deleteOperation, deviceOperation, dependentOperation],
        onStateChange: (nextState) => (state = nextState),
        onDismiss: jest.fn(),
    });
    outbox.setOnline(isOnline);
    payloads.forEach((payload) => outbox.enqueueEntry(updateOperation, payload));
    return outbox;
}

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getSentPayloads = () => sendPayload.mock.calls.flat();
const respondAfter = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

beforeEach(() => {
    jest.useFakeTimers();
    sendPayload.mockReset();
    keyValue = new FakeKeyValue();
    store = keyValue.openStore('account');
});

afterEach(() => jest.useRealTimers());

describe('sending', () => {
    test('sends an entry only after its prerequisite queue is empty', async () => {
        sendPayload.mockRejectedValueOnce(new ApiError('timeout'));
        const outbox = openOutbox({ payloads: ['a1'] });

        outbox.enqueueEntry(dependentOperation, 'b1');
        await advanceTime(1000);

        expect(getSentPayloads()).toEqual(['a1', 'a1', 'b1']);
    });

    test('removes an acknowledged entry', async () => {
        openOutbox({ payloads: ['a1'] });
        await advanceTime();

        openOutbox();

        expect(getSentPayloads()).toEqual(['a1']);
        expect(state.pendingCount).toBe(0);
    });

    test('reports each pending workout once', () => {
        openOutbox({ isOnline: false, payloads: ['a1', 'a2', 'b1'] });

        expect(state).toEqual({
            pendingWorkoutIds: ['a', 'b'],
            pendingCount: 3,
            refusedEntries: [],
        });
    });

    test('sends only entries that need no network while offline', async () => {
        const outbox = openOutbox({ isOnline: false, payloads: ['a1'] });

        outbox.enqueueEntry(deviceOperation, 'a2');
        await advanceTime(ONE_HOUR_MS);

        expect(getSentPayloads()).toEqual(['a2']);
    });

    test('has at most 4 requests in flight', async () => {
        sendPayload.mockImplementation(() => respondAfter(100));

        openOutbox({ payloads: ['a1', 'b1', 'c1', 'd1', 'e1'] });
        await advanceTime(99);

        expect(getSentPayloads()).toEqual(['a1', 'b1', 'c1', 'd1']);
    });

    test('throws for an invalid payload', () => {
        expect(() => openOutbox().enqueueEntry(updateOperation, 7)).toThrow('expected string');
    });

    test('throws for an unregistered operation', () => {
        expect(() => openOutbox().enqueueEntry(createOperation('other'), 'a1')).toThrow(
            'Operation type other is not registered',
        );
    });
});

describe('order', () => {
    test('delays only the queue of a failing entry', async () => {
        sendPayload.mockRejectedValueOnce(new ApiError('offline'));

        openOutbox({ payloads: ['a1', 'a2', 'b1', 'b2'] });
        await advanceTime(1000);

        expect(getSentPayloads()).toEqual(['a1', 'b1', 'b2', 'a1', 'a2']);
    });

    test('does not send superseded entries', async () => {
        const outbox = openOutbox({ isOnline: false, payloads: ['a1', 'a2', 'b1'] });

        outbox.enqueueEntry(deleteOperation, 'a3');
        outbox.setOnline(true);
        await advanceTime();

        expect(getSentPayloads()).toEqual(['b1', 'a3']);
    });

    test('waits for a superseded entry that is in flight', async () => {
        sendPayload.mockImplementationOnce(() => respondAfter(100));
        const outbox = openOutbox({ payloads: ['a1'] });
        await advanceTime();

        outbox.enqueueEntry(deleteOperation, 'a2');
        await advanceTime(99);
        expect(getSentPayloads()).toEqual(['a1']);

        await advanceTime(1);
        expect(getSentPayloads()).toEqual(['a1', 'a2']);
    });
});

describe('retries', () => {
    test.each([new ApiError('offline'), new ApiError('timeout'), new TypeError('Unexpected')])(
        'retries after %s',
        async (error) => {
            sendPayload.mockRejectedValueOnce(error);

            openOutbox({ payloads: ['a1'] });
            await advanceTime(1000);

            expect(getSentPayloads()).toEqual(['a1', 'a1']);
        },
    );

    test.each([
        [1, 999],
        [2, 1000],
        [3, 3000],
        [7, 63_000],
        [67, 63_000 + ONE_HOUR_MS],
    ])('has made %i attempts after %i ms', async (expectedCount, elapsedMs) => {
        sendPayload.mockRejectedValue(new ApiError('offline'));

        openOutbox({ payloads: ['a1'] });
        await advanceTime(elapsedMs);

        expect(sendPayload).toHaveBeenCalledTimes(expectedCount);
    });

    test('retries at once on reconnection', async () => {
        sendPayload.mockRejectedValueOnce(new ApiError('offline'));
        const outbox = openOutbox({ payloads: ['a1'] });
        await advanceTime();

        outbox.setOnline(false);
        outbox.setOnline(true);

        expect(getSentPayloads()).toEqual(['a1', 'a1']);
    });
});

describe('a refused entry', () => {
    let outbox;

    beforeEach(async () => {
        sendPayload.mockRejectedValueOnce(new ApiError('refused'));
        outbox = openOutbox({ payloads: ['a1', 'a2'] });
        await advanceTime();
    });

    test('is reported with its workoutId', () => {
        expect(state.refusedEntries).toEqual([{ id: '1', workoutId: 'a', isDismissible: true }]);
    });

    test('is not retried, even after a restart', async () => {
        await advanceTime(ONE_HOUR_MS);
        outbox.dispose();

        openOutbox();
        await advanceTime(ONE_HOUR_MS);

        expect(getSentPayloads()).toEqual(['a1']);
        expect(state.refusedEntries).toHaveLength(1);
    });

    test('is sent before the rest of its queue by retryRefusedEntries', async () => {
        outbox.retryRefusedEntries();
        await advanceTime();

        expect(getSentPayloads()).toEqual(['a1', 'a1', 'a2']);
    });

    test('stops delaying its queue after dismissRefusedEntries', async () => {
        outbox.dismissRefusedEntries();
        await advanceTime();

        expect(getSentPayloads()).toEqual(['a1', 'a2']);
        expect(state.refusedEntries).toEqual([]);
    });
});

describe('persistence', () => {
    test('resends an entry that was in flight when the process ended', async () => {
        const outbox = openOutbox({ payloads: ['a1', 'a2'] });
        sendPayload.mockImplementationOnce(() => outbox.dispose());
        await advanceTime();

        openOutbox();
        await advanceTime();

        expect(getSentPayloads()).toEqual(['a1', 'a1', 'a2']);
    });

    test('ignores a refusal that arrives after dispose', async () => {
        const outbox = openOutbox({ payloads: ['a1'] });
        sendPayload.mockImplementationOnce(() => {
            outbox.dispose();
            throw new ApiError('refused');
        });
        await advanceTime();

        openOutbox({ isOnline: false });

        expect(state).toMatchObject({ pendingCount: 1, refusedEntries: [] });
    });

    test('does not send an entry that it could not persist', () => {
        const outbox = openOutbox();
        keyValue.isDiskFull = true;

        expect(() => outbox.enqueueEntry(updateOperation, 'a1')).toThrow('No disk space');
        expect(getSentPayloads()).toEqual([]);
    });

    test.each([
        ['invalid JSON', '{'],
        ['an unknown type', '{"version":1,"value":{"type":"x","payload":"a1","isRefused":false}}'],
        [
            'an invalid payload',
            '{"version":1,"value":{"type":"update","payload":7,"isRefused":false}}',
        ],
    ])('skips and keeps an entry with %s', async (_, json) => {
        openOutbox({ isOnline: false, payloads: ['a1', 'b1'] }).dispose();
        store.set('outboxEntry/2', json);

        openOutbox({ payloads: ['c1'] });
        await advanceTime();

        expect(getSentPayloads()).toEqual(['a1', 'c1']);
        expect(store.getString('outboxEntry/2')).toBe(json);
    });

    test('recovers the entries in order if the index is unreadable', async () => {
        const payloads = Array.from({ length: 11 }, (_, index) => `a${index}`);
        openOutbox({ isOnline: false, payloads }).dispose();
        store.set('outboxIndex/current', '{');

        openOutbox();
        await advanceTime();

        expect(getSentPayloads()).toEqual(payloads);
    });
});
