import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/test-logins';
import { expect, test, updateDevSettings } from '../support/browser';
import {
    clickButton,
    clickTab,
    connectStrava,
    finishRecording,
    runAndStop,
    sendComment,
    shareOpenWorkout,
    signUp,
    signUpWithFollower,
    startFirst5kPlan,
    startRecording,
} from '../support/browser-steps';

async function completeNextPlanWorkout(page: Page) {
    await page.evaluate(() => unwearyDev.skipToNextPlanWorkout());
    await startRecording(page);
    await runAndStop(page, { speedMps: 2.2, durationSec: 1800 });
    await clickButton(page, 'Pause');
    await clickButton(page, 'Finish');
    await clickButton(page, 'See my workout');
    // A coach note cites a split.
    await expect(page.getByText(/\b[Mm]iles? \d.*\./)).toBeVisible();
    await clickButton(page, 'Back');
}

test('a beginner completes the first week of First 5K', async ({ page }) => {
    test.slow();
    await signUp(page);
    await startFirst5kPlan(page);

    for (let sessionIndex = 0; sessionIndex < 3; sessionIndex++)
        await completeNextPlanWorkout(page);

    await expect(page.getByText('Done', { exact: true }).filter({ visible: true })).toHaveCount(3);
});

test('a ride recorded offline reaches Strava and gets a comment', async ({
    page: cyclist,
    openSecondDevice,
}) => {
    test.slow();
    const friend = await openSecondDevice();
    await signUpWithFollower(cyclist, friend);
    await connectStrava(cyclist);
    await cyclist.getByRole('switch', { name: 'Send workouts to Strava' }).click();
    await clickButton(cyclist, 'Back');

    await updateDevSettings(cyclist, { isOffline: true });
    await startRecording(cyclist, 'Ride');
    await runAndStop(cyclist, { speedMps: 7, durationSec: 900 });
    await finishRecording(cyclist);
    await shareOpenWorkout(cyclist);
    await updateDevSettings(cyclist, { isOffline: false });

    await expect(cyclist.getByText('View on Strava')).toBeVisible();
    await sendComment(friend, 'Strong ride!');
    await clickButton(cyclist, 'Back');
    await clickButton(cyclist, 'Notifications, unread');
    await clickButton(cyclist, /commented on your workout/);
    await expect(cyclist.getByText('Strong ride!')).toBeVisible();
});

test('a subscriber lapses, renews and deletes the account', async ({ page }) => {
    const frozenNotice = page.getByText('this plan is on hold');
    await signUp(page);
    await startFirst5kPlan(page);

    await page.evaluate(() => unwearyDev.lapseSubscription());
    await expect(frozenNotice).toBeVisible();

    await clickButton(page, 'Renew');
    await clickButton(page, 'Subscribe');
    await expect(page.getByRole('button', { name: 'Plan actions' })).toBeVisible();
    await expect(frozenNotice).toHaveCount(0);

    await clickTab(page, 'You');
    await clickButton(page, 'Settings');
    await clickButton(page, 'Delete account');
    await page.getByLabel('Password').fill(TEST_PASSWORD);
    await clickButton(page, 'Delete my account');
    await clickButton(page, 'Yes, delete everything');
    await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});
