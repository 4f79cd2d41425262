import { act, screen } from '@testing-library/react-native';

import {
    deleteOpenWorkout,
    enterText,
    finishRecording,
    launchSignedIn,
    pressButton,
    recordWorkout,
    startRecording,
    submitSignIn,
    waitForUpload,
} from '../support/actions';
import { closeApp, launchApp, simulateMovement } from '../support/render-app';

const MOVEMENT = { distanceM: 400, speedMps: 4 };
const SAVE_ERROR = /That couldn’t be saved\. Free up some space/;
const UNREADABLE_JSON = '{';

let device, athlete;

function openAccountStore() {
    return device.keyValue.openStore(`account-${athlete.userId}`);
}

function findWorkoutKey() {
    return openAccountStore()
        .getAllKeys()
        .find((key) => key.startsWith('workout/'));
}

function findWorkoutRows() {
    return screen.findAllByRole('button', { name: /Afternoon run/ });
}

beforeEach(async () => {
    // The app logs each background write that fails.
    jest.spyOn(console, 'warn').mockImplementation();
    ({ device, athlete } = await launchSignedIn({ units: 'km' }));
});

afterEach(() => jest.restoreAllMocks());

describe('a full disk during a recording', () => {
    beforeEach(async () => {
        await startRecording();
        device.keyValue.isDiskFull = true;
        simulateMovement(device, MOVEMENT);
    });

    test('shows a warning', async () => {
        expect(await screen.findByText(/Your phone is out of space/)).toBeOnTheScreen();
    });

    test('keeps the whole recording for a second Finish', async () => {
        await finishRecording();
        await screen.findByText(SAVE_ERROR);
        device.keyValue.isDiskFull = false;

        await pressButton('Finish');

        expect(await screen.findByLabelText('Total time: 1:40')).toBeOnTheScreen();
    });
});

describe('a full disk on Summary', () => {
    beforeEach(async () => {
        await recordWorkout(device, MOVEMENT);
        device.keyValue.isDiskFull = true;
    });

    test('fails an edit with a message, and keeps the typed text', async () => {
        await pressButton('How did it feel?');
        await enterText('Notes', 'Strong finish.');

        await pressButton('Save');

        expect(await screen.findByText(SAVE_ERROR)).toBeOnTheScreen();
        expect(screen.getByDisplayValue('Strong finish.')).toBeOnTheScreen();
    });

    test('fails a deletion with a message, and keeps the workout', async () => {
        await deleteOpenWorkout();

        expect(await screen.findByText(SAVE_ERROR)).toBeOnTheScreen();
        expect(findWorkoutKey()).toBeDefined();
    });
});

describe('with an unsynced workout', () => {
    beforeEach(async () => {
        act(() => device.network.setOnline(false));
        await recordWorkout(device, MOVEMENT);
        await closeApp();
    });

    test('an unreadable activeAccount leads to sign-in, after which the workout is listed', async () => {
        device.keyValue.openStore('device').set('activeAccount/current', UNREADABLE_JSON);
        device.network.setOnline(true);
        await launchApp(device);

        await submitSignIn(athlete);

        expect(await findWorkoutRows()).toHaveLength(1);
    });

    test('an unreadable workout is restored from its outbox entry', async () => {
        openAccountStore().set(findWorkoutKey(), UNREADABLE_JSON);
        device.network.setOnline(true);

        await waitForUpload(await launchApp(device));

        expect(await findWorkoutRows()).toHaveLength(1);
    });

    test('an unreadable outbox entry shows a message on Home', async () => {
        const store = openAccountStore();
        const entryKey = store.getAllKeys().find((key) => key.startsWith('outboxEntry/'));
        store.set(entryKey, UNREADABLE_JSON);

        await launchApp(device);

        expect(await screen.findByText(/Some changes can’t be synced/)).toBeOnTheScreen();
    });

    test('an offline launch with every value unreadable shows a message and removes no key', async () => {
        const store = openAccountStore();
        const keys = store.getAllKeys();
        keys.forEach((key) => store.set(key, UNREADABLE_JSON));

        await launchApp(device);

        expect(await screen.findAllByText(/offline|connect/i)).not.toHaveLength(0);
        expect(store.getAllKeys()).toEqual(expect.arrayContaining(keys));
    });

    test('a launch on a full disk lists the workout', async () => {
        device.keyValue.isDiskFull = true;

        await launchApp(device);

        expect(await findWorkoutRows()).toHaveLength(1);
    });

    test('a render error shows the recovery screen, and Retry lists the workout', async () => {
        const { session } = (await launchApp(device)).store.getState();
        await findWorkoutRows();
        // React logs the error that the boundary catches.
        jest.spyOn(console, 'error').mockImplementation();
        const readValue = jest.spyOn(session.storage, 'readValue').mockImplementation(() => {
            throw new Error('readValue failed');
        });
        await pressButton(/Afternoon run/);
        await screen.findByText(/Your workouts are safe on this phone/);
        readValue.mockRestore();

        await pressButton('Retry');

        expect(await screen.findByText('Afternoon run')).toBeOnTheScreen();
    });
});
