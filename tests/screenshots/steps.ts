import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/test-logins';
import { captureScreen, expect } from '../support/browser';

export function pressButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true }).first().click();
}

export function pressTab(page: Page, name: string) {
    return page.getByRole('tab', { name }).click();
}

/** Captures the screen once `text` is fully in view. */
export async function captureState(page: Page, name: string, text: string | RegExp) {
    const element = page.getByText(text).filter({ visible: true }).last();
    await element.scrollIntoViewIfNeeded();
    await expect(element).toBeInViewport();
    await captureScreen(page, name);
}

export async function submitSignUp(page: Page) {
    await page.getByLabel('Email', { exact: true }).fill(`${randomUUID().slice(0, 8)}@example.com`);
    await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
    await pressButton(page, 'Create account');
}

/** Opens Home on a new account, so that a test which writes leaves the seeded accounts as they are. */
export async function openNewAccount(page: Page) {
    await page.goto('/sign-up');
    await submitSignUp(page);
    await page.getByLabel('Display name').fill('Sample Athlete');
    await pressButton(page, 'Continue');
    await pressButton(page, 'Allow location');
    await pressButton(page, 'Connect Apple Health');
    await expect(page.getByText('No workouts yet')).toBeVisible();
}

export async function startRecording(page: Page) {
    await pressTab(page, 'Record');
    await pressButton(page, 'Start');
    await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
}
