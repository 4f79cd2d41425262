import { act, screen, waitFor } from '@testing-library/react-native';

import { launchSignedIn, pressButton, recordWorkout } from '../support/actions';

let device;

beforeEach(async () => {
    ({ device } = await launchSignedIn());
    await recordWorkout(device, { distanceM: 1500, speedMps: 4 });
    await pressButton('Share video');
});

test('with photo permission denied, Save to camera roll shows the explanation', async () => {
    device.video.hasLibraryPermission = false;

    await pressButton('Save to camera roll');

    expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
});

test('saves 8 s of 1080×1920 video at 30 fps', async () => {
    await pressButton('Save to camera roll');

    await screen.findByText('Saved to your camera roll.');
    expect(device.video.savedUris).toEqual(['1080x1920-30fps-8s.mp4']);
});

test('opens the share sheet without photo permission', async () => {
    device.video.hasLibraryPermission = false;

    await pressButton('Share');

    await waitFor(() => expect(device.video.sharedUris).toHaveLength(1));
});

test('Cancel returns to the preview', async () => {
    device.video.holdProgress = 0.5;
    await pressButton('Save to camera roll');

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Save to camera roll' })).toBeOnTheScreen();
});

test('offers Retry if the app enters the background while it records', async () => {
    device.video.holdProgress = 0.5;
    await pressButton('Save to camera roll');
    await screen.findByRole('button', { name: 'Cancel' });

    act(() => device.system.emitBackground());

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('Retry saves the video after a failure', async () => {
    device.video.recordingError = new Error('Encoder failed');
    await pressButton('Save to camera roll');
    await screen.findByText('The video couldn’t be made.');
    device.video.recordingError = null;

    await pressButton('Retry');

    expect(await screen.findByText('Saved to your camera roll.')).toBeOnTheScreen();
});

test('closing the screen removes the temporary file', async () => {
    await pressButton('Save to camera roll');
    await screen.findByText('Saved to your camera roll.');

    await pressButton('Close');

    await waitFor(() => expect(device.video.temporaryUris).toEqual([]));
});
