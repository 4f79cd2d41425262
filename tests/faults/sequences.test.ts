import { memoryServer } from './support/memory-server';
import { checkSequences } from './support/sequences';
import { createSessionRuntime } from './support/session-runtime';

jest.mock('firebase/app', () => jest.requireActual('./support/memory-sdk'));
jest.mock('firebase/auth', () => jest.requireActual('./support/memory-sdk'));
jest.mock('firebase/firestore', () => jest.requireActual('./support/memory-sdk'));
jest.mock('firebase/functions', () => jest.requireActual('./support/memory-sdk'));

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 50);
/** Includes the time to shrink a failing sequence. */
const TIMEOUT_MS = 300_000 + SEQUENCE_COUNT * 1000;

beforeAll(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    // The app logs each background write that fails on a full disk.
    jest.spyOn(console, 'warn').mockImplementation();
});

test(
    `no workout is lost, duplicated, restored or leaked in ${SEQUENCE_COUNT} sequences`,
    () =>
        checkSequences({
            server: memoryServer,
            createRuntime: createSessionRuntime,
            sequenceCount: SEQUENCE_COUNT,
        }),
    TIMEOUT_MS,
);
