import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/test-logins';
import { captureScreen, expect } from './browser';

export function clickButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true }).first().click();
}

export function clickTab(page: Page, name: string) {
    return page.getByRole('tab', { name }).click();
}

/** Captures the screen once `text` is in view. */
export async function captureState(page: Page, name: string, text: string | RegExp) {
    const element = page.getByText(text).filter({ visible: true }).last();
    await element.scrollIntoViewIfNeeded();
    await expect(element).toBeInViewport();
    await captureScreen(page, name);
}

/** Selects `option` in the dev panel's `group`. The panel must be open. */
export function selectDevOption(page: Page, group: string, option: string) {
    return page
        .getByRole('radiogroup', { name: group })
        .getByRole('radio', { name: option })
        .click();
}

async function fillCredentials(page: Page, email: string) {
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
}

/** Starts on the sign-up form, and returns the new email address. */
export async function submitSignUp(page: Page) {
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    await fillCredentials(page, email);
    await clickButton(page, 'Create account');
    return email;
}

/** Creates an account, completes onboarding, and returns the email address. */
export async function signUp(page: Page, displayName = 'Test Athlete') {
    await page.goto('/');
    await clickButton(page, 'Continue with email');
    const email = await submitSignUp(page);
    await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
    await clickButton(page, 'Continue');
    await clickButton(page, 'Allow location');
    await clickButton(page, 'Connect Apple Health');
    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
    return email;
}

export async function signInOnNewDevice(page: Page, email: string) {
    await page.goto('/sign-in');
    await fillCredentials(page, email);
    await clickButton(page, 'Sign in');
    await clickButton(page, 'Allow location');
    await clickButton(page, 'Connect Apple Health');
}

/** The dev panel must be open. */
export async function loadTrackFile(page: Page, name: string, text: string) {
    const fileChooser = page.waitForEvent('filechooser');
    await clickButton(page, 'Load track file');
    await (
        await fileChooser
    ).setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
}

export async function startRecording(page: Page, type?: string) {
    await clickTab(page, 'Record');
    if (type) await page.getByRole('radio', { name: type }).click();
    await expect(page.getByText('Ready', { exact: true })).toBeVisible();
    await clickButton(page, 'Start');
    await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
}

export async function finishRecording(page: Page) {
    await clickButton(page, 'Pause');
    await clickButton(page, 'Finish');
    await expect(page.getByRole('heading', { name: 'Splits' })).toBeVisible();
}

/** Runs in one task of the page, so that the real time that a test takes adds no distance. */
export function runAndStop(page: Page, movement: { speedMps: number; durationSec: number }) {
    return page.evaluate(({ speedMps, durationSec }) => {
        unwearyDev.updateSettings({ speedMps });
        unwearyDev.skipTime(durationSec);
        unwearyDev.updateSettings({ speedMps: 0 });
    }, movement);
}

export async function shareOpenWorkout(page: Page) {
    await clickButton(page, 'Visible to: Only you');
    await page.getByRole('radio', { name: 'Followers' }).click();
}

/** Subscribes first. The plan has 3 days a week. */
export async function startFirst5kPlan(page: Page) {
    await clickTab(page, 'Plan');
    await clickButton(page, 'Subscribe');
    await clickButton(page, /First 5K/);
    await expect(page.getByRole('button', { name: 'Increase' })).toBeInViewport();
    await page.getByRole('radio', { name: '3', exact: true }).click();
    await clickButton(page, 'Build my plan');
    await page.getByRole('heading', { name: 'Week 1 of 8' }).waitFor();
}

/** Ends on Settings. */
export async function connectStrava(page: Page) {
    await page.goto('/settings');
    const consentPage = page.waitForEvent('popup');
    await clickButton(page, /^Strava/);
    await clickButton(await consentPage, 'Authorize');
}

/** Ends on the feed. */
export async function requestFollow(page: Page, displayName: string) {
    await clickTab(page, 'Feed');
    await clickButton(page, 'Find friends');
    await page.getByLabel('Search by name').fill(displayName);
    await clickButton(page, 'Follow');
    await clickButton(page, 'Back');
}

/** Starts on Home. */
async function acceptFollowRequest(page: Page) {
    await clickButton(page, 'Notifications, unread');
    await clickButton(page, /asked to follow you/);
    await clickButton(page, 'Accept');
}

/** Creates two accounts, of which `follower` follows `followee`. `follower` ends on the feed. */
export async function signUpWithFollower(followee: Page, follower: Page) {
    const followeeName = `Followee ${randomUUID().slice(0, 8)}`;
    await signUp(followee, followeeName);
    await signUp(follower, 'Test Follower');
    await requestFollow(follower, followeeName);
    await acceptFollowRequest(followee);
    await clickButton(followee, 'Back');
    await clickButton(followee, 'Back');
}

/** Starts on the feed, and comments on its first workout without comments. */
export async function sendComment(page: Page, text: string) {
    await clickButton(page, '0 comments');
    await page.getByLabel('Add a comment').fill(text);
    await clickButton(page, 'Send comment');
}
