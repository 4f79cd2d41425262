import { setTimeout as sleep } from 'node:timers/promises';

import { waitFor } from '@testing-library/react-native';

import { createAppRuntime } from '@/session';

import { checkSequences } from '../faults/support/sequences';
import { dropNextCommitResponse } from './support/network-faults';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 1);
const SEQUENCE_TIMEOUT_MS = 180_000;
const MESSAGE_DURATION_MS = 10;

/** The interface of `memoryServer`. The emulators deliver messages in real time. */
const emulatorServer = {
    deliverMessages: (indexes) => sleep(indexes.length * MESSAGE_DURATION_MS),
    deliverAllMessages: () => sleep(MESSAGE_DURATION_MS),
    advanceTimers() {},
    waitUntil: waitFor,
    dropNextWriteResponse() {
        if (!jest.isMockFunction(XMLHttpRequest.prototype.open)) void dropNextCommitResponse();
    },
    resetState: () => XMLHttpRequest.prototype.open.mockRestore?.(),
};

test(
    'no workout is lost, duplicated, restored or leaked with the whole runtime on the emulators',
    async () => {
        // The app logs each background write that fails on a full disk.
        jest.spyOn(console, 'warn').mockImplementation();

        await checkSequences({
            server: emulatorServer,
            createRuntime: createAppRuntime,
            sequenceCount: SEQUENCE_COUNT,
        });
    },
    SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS,
);
