import { signInAs, test, updateDevSettings } from '../support/browser';
import { captureState, clickButton, clickTab } from '../support/browser-steps';

test('feed', async ({ page }) => {
    await signInAs(page, 'runner');
    await clickTab(page, 'Feed');
    await page.getByRole('checkbox').first().waitFor();
    await captureState(page, 'feed', 'Feed');
    await clickButton(page, 'More actions');
    await captureState(page, 'feed-actions', /^Block/);
    await clickButton(page, 'Report workout');
    await captureState(page, 'feed-report', 'Something else');
    await page.reload();
    await clickButton(page, /^[1-9]\d* comments?$/);
    await captureState(page, 'activity', 'Moving time');
    await page
        .getByRole('button', { name: /^Actions for/ })
        .last()
        .scrollIntoViewIfNeeded();
    await page.getByLabel('Add a comment').fill('Strong finish!');
    await captureState(page, 'activity-comments', /^Comments$/);
    await page.getByLabel('Add a comment').clear();
    await clickButton(page, 'See who');
    await captureState(page, 'activity-reactions', 'Encouraged by');
    await page.goto('/feed');
    await clickButton(page, /^Photo 1/);
    await captureState(page, 'photo-viewer', /^Photo 1 of/);
});

test('people', async ({ page }) => {
    await signInAs(page, 'runner');
    await clickButton(page, /^Notifications/);
    await captureState(page, 'notifications', 'asked to follow you');
    await page.goto('/people');
    await captureState(page, 'people', /^Remove$/);
    await page.getByLabel('Search by name').fill('sample');
    await captureState(page, 'people-search', /^Follow$/);
    await clickButton(page, 'Sample Beginner');
    await captureState(page, 'profile-private', 'Workouts are private');
    await page.goto('/feed');
    await clickButton(page, /^Sample/);
    await page.getByRole('checkbox').first().waitFor();
    await captureState(page, 'profile', 'Following');
});

test('empty states', async ({ page }) => {
    await signInAs(page, 'beginner');
    await clickButton(page, 'Notifications');
    await captureState(page, 'notifications-empty', 'All quiet');
    await page.goto('/settings/blocked');
    await captureState(page, 'settings-blocked', 'No one is blocked');
    await page.goto('/people');
    await captureState(page, 'people-empty', 'No followers yet');
    await page.goto('/feed');
    await page.getByText('Better together').waitFor();
    await updateDevSettings(page, { isOffline: true });
    await captureState(page, 'feed-empty-offline', 'Last updated');
});
