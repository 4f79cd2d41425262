import { test, updateDevSettings } from '../support/browser';
import { captureState, clickButton, submitSignUp } from '../support/browser-steps';

test.use({ allowedConsoleError: /Failed to load resource/ });

test('sign-up', async ({ page }) => {
    await page.goto('/');
    await captureState(page, 'welcome', 'Continue with email');
    await clickButton(page, 'Continue with email');
    await captureState(page, 'sign-up', 'Create your account');
    await clickButton(page, 'Create account');
    await captureState(page, 'sign-up-invalid', 'Enter an email address');
    await submitSignUp(page);
    await captureState(page, 'onboarding-profile', 'What should we call you?');
    await page.getByLabel('Display name').fill('Sample Athlete');
    await clickButton(page, 'Continue');
    await captureState(page, 'onboarding-location', 'Measure every step');
    await clickButton(page, 'Not now');
    await captureState(page, 'onboarding-health', 'See your daily steps');
    await clickButton(page, 'Not now');
    await captureState(page, 'home-empty', 'No workouts yet');
});

test('sign-in', async ({ page }) => {
    await page.goto('/sign-in');
    await page.getByLabel('Email', { exact: true }).fill('runner@example.com');
    await page.getByLabel('Password', { exact: true }).fill('wrong password');
    await clickButton(page, 'Sign in');
    await captureState(page, 'sign-in-refused', 'don’t match');
    await updateDevSettings(page, { isOffline: true });
    await clickButton(page, 'Sign in');
    await captureState(page, 'sign-in-offline', 'can’t reach');
    await updateDevSettings(page, { isOffline: false });
    await clickButton(page, 'Forgot password?');
    await captureState(page, 'reset-password', 'Reset your password');
    await clickButton(page, 'Send reset link');
    await captureState(page, 'reset-password-sent', 'Check your email');
});
