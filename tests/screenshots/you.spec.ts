import { signInAs, test, updateDevSettings } from '../support/browser';
import { captureState, clickButton, clickTab } from '../support/browser-steps';

test('history', async ({ page }) => {
    await signInAs(page, 'runner');
    await clickTab(page, 'You');
    await page.getByRole('radio', { name: 'Run' }).click();
    await captureState(page, 'you', 'Personal bests');
    await clickButton(page, /1 mile/);
    await captureState(page, 'summary-personal-best', 'Your fastest mile');
    await page.getByRole('img', { name: /Heart rate chart/ }).hover();
    await page.mouse.down();
    await captureState(page, 'summary-scrubbed', /bpm at/);
});

test('empty history', async ({ page }) => {
    await signInAs(page, 'beginner');
    await clickTab(page, 'You');
    await captureState(page, 'you-empty', 'No runs yet');
});

test('verse', async ({ page }) => {
    await signInAs(page, 'beginner');
    await clickButton(page, /Verse of the day/);
    await captureState(page, 'verse', 'Today');
});

test('settings', async ({ page }) => {
    await signInAs(page, 'cyclist');
    await clickTab(page, 'You');
    await clickButton(page, 'Settings');
    await captureState(page, 'settings', 'Units');
    await clickButton(page, 'Export my workouts');
    await captureState(page, 'settings-export', 'All done');
    await page.goto('/settings');
    await clickButton(page, /^Sign out/);
    await captureState(page, 'settings-sign-out', 'Cancel');
    await page.goto('/settings/name');
    await captureState(page, 'settings-name', 'Display name');
    await page.goto('/settings/max-heart-rate');
    await captureState(page, 'settings-max-heart-rate', 'Beats per minute');
    await page.goto('/settings/about');
    await captureState(page, 'settings-about', 'Version');
    await page.goto('/settings/reminders');
    await updateDevSettings(page, { notificationPermission: 'denied' });
    await page.getByRole('switch').first().click();
    await captureState(page, 'settings-reminders', 'Notifications are off');
});
