import { expect, signInAs, test } from '../support/browser';
import { clickTab } from '../support/browser-steps';

test('pressing the selected tab scrolls its screen to the top', async ({ page }) => {
    const planCard = page.getByText('Browse plans');
    await signInAs(page, 'runner');
    await page.getByRole('button', { name: /· Run/ }).last().scrollIntoViewIfNeeded();
    await expect(planCard).not.toBeInViewport();

    await clickTab(page, 'Home');

    await expect(planCard).toBeInViewport();
});
