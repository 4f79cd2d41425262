import { expect, signInAs, test, updateDevSettings } from '../support/browser';
import { getEmulatorSettings } from '../support/emulators';
import {
    clickButton,
    finishRecording,
    loadTrackFile,
    runAndStop,
    selectDevOption,
    signUp,
    startRecording,
} from '../support/browser-steps';

test('opens a seeded workout of a test login', async ({ page }) => {
    await page.goto('/');

    await clickButton(page, 'Open dev panel');
    await selectDevOption(page, 'Test login', 'Sample Cyclist');
    await clickButton(page, 'Close dev panel');
    await page
        .getByRole('button', { name: /Ride.*km\/h/ })
        .first()
        .click();

    await expect(page.getByLabel(/^Km 1: /)).toBeVisible();
});

test('names the invalid value of a track file', async ({ page }) => {
    await page.goto('/');
    await clickButton(page, 'Open dev panel');

    await loadTrackFile(page, 'empty.json', '{}');

    await expect(page.getByRole('alert')).toHaveText(/^points: .*expected array/);
});

test('fails requests to the emulators while offline, also after a reload', async ({ page }) => {
    const { host, authPort } = getEmulatorSettings().emulators;
    await signInAs(page, 'beginner');
    await updateDevSettings(page, { isOffline: true });

    await page.reload();

    const request = page.evaluate((url) => fetch(url), `http://${host}:${authPort}/`);
    await expect(request).rejects.toThrow('Network request failed');
});

test('fails an XMLHttpRequest to the emulators with status 0 while offline', async ({ page }) => {
    const { host, authPort } = getEmulatorSettings().emulators;
    await page.goto('/');
    await updateDevSettings(page, { isOffline: true });

    const status = await page.evaluate((url) => {
        const request = new XMLHttpRequest();
        request.open('GET', url);
        request.send();
        return new Promise((resolve) =>
            request.addEventListener('loadend', () => resolve(request.status)),
        );
    }, `http://${host}:${authPort}/`);

    expect(status).toBe(0);
});

test('uploads an offline workout when the network is switched back on', async ({ page }) => {
    const pendingNotice = page.getByText('Saved on this phone. It syncs when you’re back online.');
    await signUp(page);
    await updateDevSettings(page, { isOffline: true });
    await startRecording(page);
    await runAndStop(page, { speedMps: 3, durationSec: 300 });
    await finishRecording(page);
    await expect(pendingNotice).toBeVisible();

    const commitResponse = page.waitForResponse(
        (response) => response.request().postData()?.includes('encodedTrack') ?? false,
    );
    await updateDevSettings(page, { isOffline: false });

    expect((await commitResponse).status()).toBe(200);
});
