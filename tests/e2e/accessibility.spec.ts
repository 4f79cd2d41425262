import { listAccessibilityViolations } from '../support/accessibility';
import { expect, signInAs, test } from '../support/browser';
import { clickTab } from '../support/browser-steps';

const TEXT_BY_TAB = { Home: 'Latest', Plan: 'per year', Feed: /\d+ comments?/, You: 'Settings' };

for (const colorScheme of ['dark', 'light'] as const) {
    test(`the tabs have no serious violation in the ${colorScheme} theme`, async ({ page }) => {
        await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
        await signInAs(page, 'runner');

        for (const [tabName, text] of Object.entries(TEXT_BY_TAB)) {
            await clickTab(page, tabName);
            await page.getByText(text).or(page.getByLabel(text)).first().waitFor();

            expect(await listAccessibilityViolations(page), tabName).toEqual([]);
        }
    });
}
