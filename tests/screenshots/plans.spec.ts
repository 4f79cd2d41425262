import { pairSensor, signInAs, skipTime, test, updateDevSettings } from '../support/browser';
import {
    captureState,
    signUp,
    clickButton,
    clickTab,
    startFirst5kPlan,
    startRecording,
} from '../support/browser-steps';

function updateStoredPlan(page, fields) {
    return page.evaluate((fields) => {
        for (const [key, json] of Object.entries(localStorage)) {
            if (!key.includes('plan/')) continue;
            const envelope = JSON.parse(json);
            Object.assign(envelope.value, fields);
            localStorage.setItem(key, JSON.stringify(envelope));
        }
    }, fields);
}

test('paywall and setup', async ({ page }) => {
    await signUp(page);
    await clickTab(page, 'Plan');
    await captureState(page, 'paywall', 'per year');
    await updateDevSettings(page, { hasOffers: false });
    await captureState(page, 'paywall-no-offers', 'aren’t sold');
    await updateDevSettings(page, { hasOffers: true, purchaseOutcome: 'failed' });
    await clickButton(page, 'Subscribe');
    await captureState(page, 'paywall-failed', 'couldn’t complete');
    await clickButton(page, 'Privacy');
    await captureState(page, 'privacy', 'What we store');
    await clickButton(page, 'Back');
    await updateDevSettings(page, { purchaseOutcome: 'purchased' });
    await clickButton(page, 'Subscribe');
    await captureState(page, 'plan-catalogue', 'Faster 5K');
    await clickButton(page, /First Marathon/);
    await captureState(page, 'plan-setup', 'Days per week');
    await clickButton(page, 'I don’t have a 5K time');
    await captureState(page, 'plan-setup-levels', 'Which sounds like you?');
    await page.getByRole('dialog').getByRole('radio').first().click();
    await captureState(page, 'plan-setup-suggestion', 'See that plan');
    await page.getByLabel('Your recent 5K time').fill('3');
    await captureState(page, 'plan-setup-invalid', 'Enter a 5K time');
});

test('calendar', async ({ page }) => {
    await signInAs(page, 'subscriber');
    await captureState(page, 'home-plan', 'Week 4 of 10');
    await clickButton(page, /Week 4 of 10/);
    await captureState(page, 'plan-day', 'Start workout');
    await clickButton(page, 'Start workout');
    await captureState(page, 'record-ready-plan', 'Today’s plan workout');
    await clickButton(page, 'Close');
    await clickButton(page, 'Back');
    await clickTab(page, 'Plan');
    await captureState(page, 'plan-calendar', /^Week 4 of 10/);
    await clickButton(page, 'Show earlier weeks');
    await captureState(page, 'plan-calendar-earlier', /^Week 1$/);
    await clickButton(page, 'Back to this week');
    await clickButton(page, /^Swap/);
    await captureState(page, 'plan-swap', /^Swap .* with/);
});

test('completion', async ({ page }) => {
    await signUp(page);
    await startFirst5kPlan(page);
    // The suggested start is the first Sunday from today, and the goal is 55 days later.
    const dayCount = ((7 - new Date().getDay()) % 7) + 55;
    await page.evaluate(
        (clockOffsetMs) => unwearyDev.state.progress.setState({ clockOffsetMs }),
        dayCount * 86_400_000,
    );
    await page.goto('/plan');
    await startRecording(page);
    await skipTime(page, 1700);
    await clickButton(page, 'Pause');
    await clickButton(page, 'Finish');
    await clickButton(page, 'See my workout');
    await clickButton(page, 'Back');
    await captureState(page, 'plan-complete', 'Choose my next plan');
});

test('frozen plan', async ({ page }) => {
    await signInAs(page, 'lapsed');
    await captureState(page, 'home-plan-frozen', 'Your plan is on hold');
    await clickTab(page, 'Plan');
    await captureState(page, 'plan-frozen', /^Renew$/);
    // Offline, so that the server's plan does not replace the edited one.
    await updateDevSettings(page, { isOffline: true });
    await updateStoredPlan(page, { hasRaceDate: true });
    await page.reload();
    await captureState(page, 'plan-frozen-race', 'Your race date stays fixed');
});

test('race plan after a lapse', async ({ page }) => {
    await signInAs(page, 'subscriber');
    await page.getByText('Week 4 of 10').waitFor();
    // Offline, so that the server's plan does not replace the edited one.
    await updateDevSettings(page, { isOffline: true });
    await page.evaluate(() => {
        for (const [key, json] of Object.entries(localStorage)) {
            if (key.includes('planWorkouts/'))
                localStorage.setItem(key, json.replaceAll('"done"', '"skipped"'));
        }
    });
    await updateStoredPlan(page, { resumeDate: new Date().toLocaleDateString('en-CA') });
    await page.reload();
    await captureState(page, 'home-plan-resumed', 'Browse other plans');
    await page.goto('/plan');
    await captureState(page, 'plan-resumed', 'Browse other plans');
});

test('guided workout', async ({ page }) => {
    await signInAs(page, 'subscriber');
    await clickButton(page, 'Start today’s workout');
    // Offline, so that the seeded account keeps today's session.
    await updateDevSettings(page, { isOffline: true, speedMps: 2.7 });
    await pairSensor(page);
    await clickButton(page, 'Audio cues');
    await captureState(page, 'settings-audio-cues', 'Pace alerts');
    await clickButton(page, 'Back');
    await clickButton(page, 'Start');
    await page.getByRole('button', { name: 'Pause' }).waitFor();
    await skipTime(page, 400);
    await clickButton(page, 'Skip segment');
    await updateDevSettings(page, { speedMps: 3.4 });
    await skipTime(page, 45);
    await captureState(page, 'record-guided', /^Next:/);
    await clickButton(page, 'Route');
    await captureState(page, 'record-guided-route', /^Next:/);
    await skipTime(page, 3000);
    await captureState(page, 'record-guided-complete', 'Workout complete');
    await clickButton(page, 'Pause');
    await clickButton(page, 'Finish');
    await captureState(page, 'workout-scripture', 'See my workout');
    await clickButton(page, 'See my workout');
    await captureState(page, 'summary-coach-note-offline', 'waiting for a connection');
});

test('coach note', async ({ page }) => {
    await signInAs(page, 'subscriber');
    await clickButton(page, /· Run/);
    await captureState(page, 'summary-coach-note-unrequested', 'Get my note');
    await clickButton(page, 'Get my note');
    await captureState(page, 'summary-coach-note', /\b[Mm]iles? \d.*\./);
});

test.describe('refused coach note', () => {
    test.use({ allowedConsoleError: /status of 403/ });

    test('summary', async ({ page }) => {
        await page.route('**/requestCoachNote', (route) =>
            route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED' } } }),
        );
        await signInAs(page, 'subscriber');
        await page.getByRole('button', { name: /· Run/ }).nth(1).click();
        await clickButton(page, 'Get my note');
        await captureState(page, 'summary-coach-note-refused', /^Retry$/);
    });
});
