import { generateTrack } from '../../dev/seed/generate-track';
import { serializeTrackFile } from '../../dev/simulation/track-file';
import { expect, test, updateDevSettings } from '../support/browser';
import {
    clickButton,
    finishRecording,
    loadTrackFile,
    runAndStop,
    selectDevOption,
    signInOnNewDevice,
    signUp,
    startRecording,
} from '../support/browser-steps';

const TRACK_5K = generateTrack({ distanceM: 5000, speedMps: 3.4, reliefM: 30, hr: 155 }, 7);
/** 5 km is 3.11 mi; fixes cut the corners of the route by up to 1%. */
const DISTANCE_5K = /3\.(08|09|10|11) mi/;

test('records a replayed track and shows the workout on a second device', async ({
    page,
    openSecondDevice,
}) => {
    const email = await signUp(page);
    const distance = page.getByRole('group', { name: 'Distance' });

    await test.step('load the track file', async () => {
        await clickButton(page, 'Open dev panel');
        await loadTrackFile(page, '5k.json', serializeTrackFile(TRACK_5K));
        await expect(page.getByText('5k.json replays when a recording starts.')).toBeVisible();
        await selectDevOption(page, 'Time scale', '300×');
        await clickButton(page, 'Close dev panel');
    });

    await test.step('record until the track ends', async () => {
        await startRecording(page);
        await page.waitForFunction(
            () => unwearyDev.state.settings.getState().timeScale === 1,
            null,
            { timeout: 60_000 },
        );
        await finishRecording(page);
    });

    await test.step('read the summary', async () => {
        await expect(distance).toContainText(DISTANCE_5K);
        await expect(page.getByLabel(/^Mile \d: /)).toHaveCount(3);
        await expect(page.getByLabel(/^Last 0\.\d\d mi: /)).toBeVisible();
        await expect(page.getByRole('img', { name: /^Heart rate chart: 15\d avg/ })).toBeVisible();
    });

    await test.step('open the workout on a second device', async () => {
        const secondPage = await openSecondDevice();
        await signInOnNewDevice(secondPage, email);
        await secondPage
            .getByRole('button', { name: /run/ })
            .filter({ hasText: DISTANCE_5K })
            .click();
        await expect(secondPage.getByLabel(/^Mile \d: /)).toHaveCount(3);
        await expect(
            secondPage.getByRole('img', { name: /^Heart rate chart: 15\d avg/ }),
        ).toBeVisible();
    });
});

test('continues a recording after a reload', async ({ page }) => {
    const distance = page.getByRole('group', { name: 'Distance' });
    await signUp(page);
    await updateDevSettings(page, { speedMps: 0 });
    await startRecording(page);
    await runAndStop(page, { speedMps: 4, durationSec: 202 });
    await expect(distance).toContainText('0.50 mi');

    await page.reload();
    await expect(distance).toContainText('0.50 mi');
    await runAndStop(page, { speedMps: 4, durationSec: 202 });
    await finishRecording(page);

    await expect(distance).toContainText('1.00 mi');
});
