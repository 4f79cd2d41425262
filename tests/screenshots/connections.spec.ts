import { test, updateDevSettings } from '../support/browser';
import { captureState, clickButton, connectStrava, signUp } from '../support/browser-steps';
import { getEmulatorSettings } from '../support/emulators';
import { revokeStravaAccess } from '../support/strava';

test.use({ allowedConsoleError: /status of 400.*signInWithPassword/ });

test.beforeEach(({ page }) => signUp(page));

/** No other screenshot connects Strava, so the newest athlete is this test's. */
async function getNewestStravaAthleteId(): Promise<number> {
    const { host, stravaPort } = getEmulatorSettings().emulators;
    const response = await fetch(`http://${host}:${stravaPort}/dev/athletes`);
    return (await response.json()).at(-1).id;
}

test('watch and Strava', async ({ page }) => {
    await page.evaluate(() => unwearyDev.deliverWatchWorkout({ hasUserId: false }));
    await captureState(page, 'home-watch-workout', 'Add it');
    await clickButton(page, 'Add it');
    await page.getByText('Latest').waitFor();

    await connectStrava(page);
    await captureState(page, 'settings-connections', 'Strava gets the full route');

    await page.goto('/');
    await clickButton(page, /· Run/);
    await captureState(page, 'summary-strava-unsent', 'Strava gets the full route');
    await updateDevSettings(page, { isOffline: true });
    await clickButton(page, /^Send to Strava/);
    await captureState(page, 'summary-strava-offline', 'Will go to Strava');
    await updateDevSettings(page, { isOffline: false });
    await captureState(page, 'summary-strava-done', 'View on Strava');

    await revokeStravaAccess(await getNewestStravaAthleteId());
    await page.goto('/settings');
    await captureState(page, 'settings-strava-revoked', 'Reconnect');
    await clickButton(page, /^Strava/);
    await captureState(page, 'settings-strava-revoked-actions', 'Leave it disconnected');
});

test('account deletion', async ({ page }) => {
    await page.goto('/settings/delete-account');
    await captureState(page, 'settings-delete-account', 'Delete my account');
    await page.getByLabel('Password').fill('wrong password');
    await clickButton(page, 'Delete my account');
    await captureState(page, 'settings-delete-account-confirm', 'Cancel');
    await clickButton(page, 'Yes, delete everything');
    await captureState(page, 'settings-delete-account-wrong-password', 'isn’t your password');
});
