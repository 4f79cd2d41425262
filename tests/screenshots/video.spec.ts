import type { Page } from '@playwright/test';

import { drawLandscape } from '../../dev/draw-landscape';
import { captureScreen, expect, signInAs, test, updateDevSettings } from '../support/browser';
import { captureState, clickButton, clickTab } from '../support/browser-steps';

async function openLatestWorkout(page: Page, type: string) {
    await signInAs(page, 'runner');
    await clickTab(page, 'You');
    await page.getByRole('radio', { name: type }).click();
    await clickButton(page, new RegExp(`· ${type}`));
    await page.getByText('Splits').waitFor();
    // Offline, so that edits do not reach the seeded account.
    await updateDevSettings(page, { isOffline: true });
}

async function captureFrames(page: Page, name: string) {
    await page.evaluate(() => unwearyDev.holdVideoAt(0));
    await clickButton(page, 'Save to camera roll');
    for (const percentage of [0, 25, 50, 100]) {
        await page.evaluate((progress) => unwearyDev.holdVideoAt(progress), percentage / 100);
        await expect(page.getByRole('progressbar')).toHaveAttribute(
            'aria-valuenow',
            String(percentage),
        );
        await captureScreen(page, `video-${name}-${percentage}`);
    }
}

test('run', async ({ page }) => {
    await openLatestWorkout(page, 'Run');
    await clickButton(page, 'Share video');
    await captureState(page, 'share-video', 'Save to camera roll');
    await updateDevSettings(page, { hasPhotoPermission: false });
    await clickButton(page, 'Save to camera roll');
    await captureState(page, 'share-video-denied', 'Photo access is off');
    await updateDevSettings(page, { hasPhotoPermission: true });
    await clickButton(page, 'Not now');
    await captureFrames(page, 'run');
});

test('ride with heart rate and without the verse', async ({ page }) => {
    await openLatestWorkout(page, 'Ride');
    await clickButton(page, 'Share video');
    await page.getByRole('switch', { name: 'Heart rate' }).click();
    await page.getByRole('switch', { name: 'Verse' }).click();
    await captureFrames(page, 'ride');
});

test('hike with a photo and a long title', async ({ page }) => {
    await openLatestWorkout(page, 'Hike');
    const pendingFileChooser = page.waitForEvent('filechooser');
    await clickButton(page, /^Add photos/);
    const fileChooser = await pendingFileChooser;
    const buffer = Buffer.from(drawLandscape(0, 900, 1200).base64, 'base64');
    await fileChooser.setFiles({ name: 'ridge.jpg', mimeType: 'image/jpeg', buffer });
    await captureState(page, 'summary-photos', 'Uploading');
    await clickButton(page, 'More actions');
    await clickButton(page, 'Edit title and notes');
    await page
        .getByLabel('Title')
        .fill('Up before dawn for the long way round the north ridge 🌄⛰️ and back');
    await clickButton(page, 'Save');
    await clickButton(page, 'Share video');
    await page.getByRole('radio', { name: 'Photo 1' }).click();
    await captureFrames(page, 'hike');
});

test('walk without the route', async ({ page }) => {
    await openLatestWorkout(page, 'Walk');
    await clickButton(page, 'Share video');
    await page.getByRole('switch', { name: 'Route' }).click();
    await captureFrames(page, 'walk');
});
