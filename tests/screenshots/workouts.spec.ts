import { signInAs, test, updateDevSettings } from '../support/browser';
import { captureState, clickButton } from '../support/browser-steps';

test.beforeEach(({ page }) => signInAs(page, 'runner'));

test('summary', async ({ page }) => {
    await captureState(page, 'home', 'Latest');
    await clickButton(page, /· Run/);
    await captureState(page, 'summary', 'Splits');
    await clickButton(page, /^Visible to/);
    await captureState(page, 'summary-visibility', 'They see notes and photos');
    await page.getByRole('radio', { checked: true }).click();
    await captureState(page, 'summary-zones', 'Z1 Recovery');
    await captureState(page, 'summary-pace', /\/mi avg/);
    await captureState(page, 'summary-charts', /gained/);
    await clickButton(page, 'More actions');
    await captureState(page, 'summary-actions', 'Delete workout');
    await clickButton(page, 'Delete workout');
    await captureState(page, 'summary-delete', 'Cancel');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'More actions');
    await clickButton(page, 'Edit title and notes');
    await page.getByLabel('Notes').fill('Cold start, strong finish.');
    await captureState(page, 'workout-editor', 'Edit workout');
    await clickButton(page, 'Back');
    await captureState(page, 'workout-editor-unsaved', 'Keep editing');
});

test('summary without the track', async ({ page }) => {
    await page.getByText('Latest').waitFor();
    await updateDevSettings(page, { isOffline: true });
    await clickButton(page, /· Run/);
    await captureState(page, 'summary-offline', 'Splits and charts will load');
});

test('unknown links', async ({ page }) => {
    await page.getByText('Latest').waitFor();
    await page.goto('/workout/unknown');
    await captureState(page, 'summary-not-found', 'Workout not found');
    await page.goto('/unknown');
    await captureState(page, 'not-found', 'Nothing here');
});
