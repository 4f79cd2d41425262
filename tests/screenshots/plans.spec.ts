import { signInAs, test, updateDevSettings } from '../support/browser';
import { captureState, openNewAccount, pressButton, pressTab } from './steps';

test('paywall and setup', async ({ page }) => {
    await openNewAccount(page);
    await pressTab(page, 'Plan');
    await captureState(page, 'paywall', 'per year');
    await updateDevSettings(page, { hasOffers: false });
    await captureState(page, 'paywall-no-offers', 'aren’t sold');
    await updateDevSettings(page, { hasOffers: true, purchaseOutcome: 'failed' });
    await pressButton(page, 'Subscribe');
    await captureState(page, 'paywall-failed', 'couldn’t complete');
    await pressButton(page, 'Privacy');
    await captureState(page, 'privacy', 'What we store');
    await pressButton(page, 'Back');
    await updateDevSettings(page, { purchaseOutcome: 'purchased' });
    await pressButton(page, 'Subscribe');
    await captureState(page, 'plan-catalogue', 'Faster 5K');
    await pressButton(page, /First Marathon/);
    await captureState(page, 'plan-setup', 'Days per week');
    await pressButton(page, 'I don’t have a 5K time');
    await captureState(page, 'plan-setup-levels', 'Which sounds like you?');
    await page.getByRole('dialog').getByRole('radio').first().click();
    await captureState(page, 'plan-setup-suggestion', 'See that plan');
    await page.getByLabel('Your recent 5K time').fill('3');
    await captureState(page, 'plan-setup-invalid', 'Enter a 5K time');
});

test('calendar', async ({ page }) => {
    await signInAs(page, 'subscriber');
    await captureState(page, 'home-plan', 'Week 4 of 10');
    await pressButton(page, /Week 4 of 10/);
    await captureState(page, 'plan-day', 'Start workout');
    await pressButton(page, 'Start workout');
    await captureState(page, 'record-ready-plan', 'Today’s plan workout');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
    await pressTab(page, 'Plan');
    await captureState(page, 'plan-calendar', /^Week 4 of 10/);
    await pressButton(page, 'Show earlier weeks');
    await captureState(page, 'plan-calendar-earlier', /^Week 1$/);
    await pressButton(page, 'Back to this week');
    await pressButton(page, /^Swap/);
    await captureState(page, 'plan-swap', /^Swap .* with/);
});

test('completion', async ({ page }) => {
    await signInAs(page, 'subscriber');
    await page.evaluate(() =>
        unwearyDev.state.progress.setState({ clockOffsetMs: 60 * 86_400_000 }),
    );
    await page.goto('/plan');
    await captureState(page, 'plan-complete', 'Choose my next plan');
});

test('frozen plan', async ({ page }) => {
    await signInAs(page, 'lapsed');
    await captureState(page, 'home-plan-frozen', 'Your plan is on hold');
    await pressTab(page, 'Plan');
    await captureState(page, 'plan-frozen', /^Renew$/);
});
