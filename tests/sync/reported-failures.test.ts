import { isCoachNoteRefused, requestCoachNote } from '@/crud/coach-note';
import { saveWorkout } from '@/crud/workout';
import { SignInStorageError } from '@/session/sign-in';

import { createRecording } from '../support/workouts';
import { createEmail, createSignedInDevice, Device, PASSWORD } from './support/device';

describe('a sign-up on a full disk', () => {
    let device, email;

    const signUp = () => device.runtime.auth.signUpWithEmail(email, PASSWORD);

    beforeEach(() => {
        device = new Device();
        email = createEmail();
    });

    test('succeeds when it is repeated with free space', async () => {
        device.services.keyValue.remainingWriteCount = 0;
        await expect(signUp()).rejects.toThrow(SignInStorageError);
        device.services.keyValue.remainingWriteCount = Infinity;

        await signUp();

        expect(device.account.email).toBe(email);
    });

    test('allows a later sign-in if the disk fills during the request', async () => {
        const request = signUp();
        jest.spyOn(device.runtime.deviceStorage, 'writeValue').mockImplementationOnce(() => {
            throw new Error('No disk space');
        });
        await expect(request).rejects.toThrow(SignInStorageError);

        await device.signIn(email);

        expect(device.account.email).toBe(email);
    });
});

describe('a coach note that the server refuses', () => {
    let device, workoutId;

    beforeEach(async () => {
        device = await createSignedInDevice();
        const recording = createRecording();
        workoutId = recording.id;
        saveWorkout(device.account, recording);
        requestCoachNote(device.account, workoutId);
        await device.waitUntilSynced();
    });

    test('is reported as refused until the next request', () => {
        expect(isCoachNoteRefused(device.account, workoutId)).toBe(true);
        device.setOnline(false);

        requestCoachNote(device.account, workoutId);

        expect(isCoachNoteRefused(device.account, workoutId)).toBe(false);
    });
});
