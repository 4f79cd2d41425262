import { test, updateDevSettings } from '../support/browser';
import { captureState, clickButton, connectStrava, signUp } from '../support/browser-steps';

test('watch, Strava and account deletion', async ({ page }) => {
    await signUp(page);
    await page.evaluate(() => unwearyDev.deliverWatchWorkout({ hasUserId: false }));
    await captureState(page, 'home-watch-workout', 'Add it');
    await clickButton(page, 'Add it');
    await page.getByText('Latest').waitFor();

    await connectStrava(page);
    await captureState(page, 'settings-connections', 'Strava gets the full route');
    await clickButton(page, 'Delete account');
    await captureState(page, 'settings-delete-account', 'Delete my account');

    await page.goto('/');
    await clickButton(page, /· Run/);
    await captureState(page, 'summary-strava-unsent', 'Strava gets the full route');
    await updateDevSettings(page, { isOffline: true });
    await clickButton(page, /^Send to Strava/);
    await captureState(page, 'summary-strava-offline', 'Will go to Strava');
    await updateDevSettings(page, { isOffline: false });
    await captureState(page, 'summary-strava-done', 'View on Strava');
});
