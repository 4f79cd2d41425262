import { skipTime, test, updateDevSettings } from '../support/browser';
import {
    captureState,
    signUp,
    clickButton,
    clickTab,
    startRecording,
} from '../support/browser-steps';

test.beforeEach(({ page }) => signUp(page));

test('recording', async ({ page }) => {
    await clickTab(page, 'Record');
    await clickButton(page, /Heart rate sensor/);
    await captureState(page, 'sensor-scan', /^Pair$/);
    await clickButton(page, /Pair$/);
    await captureState(page, 'sensor-paired', /\d+ bpm/);
    await clickButton(page, 'Back');
    await captureState(page, 'record-ready', 'Ready');
    await clickButton(page, 'Start');
    await page.getByRole('button', { name: 'Pause' }).waitFor();
    await skipTime(page, 1290);
    await captureState(page, 'record-live', 'Pace /mi');
    await clickButton(page, 'Minimize');
    await captureState(page, 'home-recording', 'Recording');
    await clickButton(page, 'Back to your run');
    await updateDevSettings(page, { gpsSignal: 'none' });
    await skipTime(page, 30);
    await captureState(page, 'record-no-gps', 'No GPS signal');
    await clickButton(page, 'Pause');
    await captureState(page, 'record-paused', 'Finish');
    await clickButton(page, 'Discard');
    await captureState(page, 'record-discard', 'Keep it');
    await page.reload();
    await captureState(page, 'record-interrupted', 'Your run is safe');
    await updateDevSettings(page, { isOffline: true });
    await clickButton(page, 'Save workout');
    await captureState(page, 'summary-unsynced', 'Saved on this phone');
    await clickButton(page, 'Back');
    await captureState(page, 'home-offline', 'will sync later');

    await page.evaluate(() => {
        for (const key of Object.keys(localStorage))
            if (key.includes('outboxEntry/')) localStorage.setItem(key, 'unreadable');
    });
    await page.reload();
    await captureState(page, 'home-unreadable-writes', 'can’t be synced');
});

test('countdown', async ({ page }) => {
    await clickTab(page, 'Record');
    // A stopped clock holds the countdown at 3.
    await page.evaluate(() => {
        unwearyDev.runtime.services.clock.getMonotonicTimeMs = () => 0;
    });
    await clickButton(page, 'Start');
    await captureState(page, 'record-countdown', 'Cancel');
});

test('too short', async ({ page }) => {
    await startRecording(page);
    await clickButton(page, 'Pause');
    await clickButton(page, 'Finish');
    await captureState(page, 'record-too-short', 'Discard run');
});

test('duration limit', async ({ page }) => {
    await startRecording(page);
    await skipTime(page, 12 * 3600);
    await captureState(page, 'record-auto-saved', 'See my workout');
});

test('permissions', async ({ page }) => {
    await updateDevSettings(page, { locationPermission: 'denied', bluetoothStatus: 'denied' });
    await clickTab(page, 'Record');
    await page.getByRole('radio', { name: 'Run' }).click();
    await captureState(page, 'record-location-denied', 'Location is off');
    await updateDevSettings(page, { locationPermission: 'approximate' });
    await captureState(page, 'record-location-approximate', 'Precise location is off');
    await clickButton(page, 'Not now');
    await clickButton(page, /Heart rate sensor/);
    await captureState(page, 'sensor-denied', 'Bluetooth isn’t allowed');
});
