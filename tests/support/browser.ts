import path from 'node:path';

import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import type { DevSettings } from '../../dev/dev-state';
import { readEmulatorPorts } from '../../dev/emulator-environment';
import type { TestLoginKey } from '../../dev/test-logins';
import { listAccessibilityViolations } from './accessibility';

export interface BrowserOptions {
    /** A console error that matches does not fail the test. Set it with `test.use`. */
    allowedConsoleError: RegExp | null;
    /** The phone's text size, as a multiple of the default. */
    fontScale: number;
}

interface BrowserFixtures {
    /** Applies the safe area, text size and emulator ports to a page, and watches its errors. */
    preparePage(page: Page): Promise<void>;
    /** Opens a blank page in a new browser context, which shares no storage with `page`. */
    openSecondDevice(): Promise<Page>;
}

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const DEFAULT_FONT_SIZE_PX = 16;
const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const MAX_SCREENSHOT_ATTEMPT_COUNT = 6;
const EXPECTED_CONSOLE_PATTERNS = [
    // Headless Chromium has no speech voice.
    /^speakText failed/,
    // Chromium and the SDK each log a commit that conflicts with a trigger. The outbox retries it.
    /status of (400|409).*documents:commit/,
    /RPC 'Commit'.*"code":"(aborted|failed-precondition)"/,
];

export function updateDevSettings(page: Page, patch: Partial<DevSettings>) {
    return page.evaluate((settings) => unwearyDev.updateSettings(settings), patch);
}

/** Opens the app on Home, signed in as a seeded account. */
export async function signInAs(page: Page, loginKey: TestLoginKey) {
    await page.goto('/');
    await page.evaluate((key) => unwearyDev.signIn(key), loginKey);
    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
}

/** Simulates `durationSec` of the running recording at once. */
export function skipTime(page: Page, durationSec: number) {
    return page.evaluate((seconds) => unwearyDev.skipTime(seconds), durationSec);
}

export function pairSensor(page: Page) {
    return page.evaluate(() => unwearyDev.pairSensor());
}

/** Repeats until two screenshots are equal. A spinner never settles, hence the limit. */
async function writeSettledScreenshot(page: Page, filePath: string) {
    let previousImage: Buffer | null = null;
    for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPT_COUNT; attempt++) {
        const image = await page.screenshot({ path: filePath, animations: 'disabled' });
        if (previousImage?.equals(image)) return;
        previousImage = image;
    }
}

/** Writes screenshots/<name>-dark.png and screenshots/<name>-light.png, and checks accessibility. */
export async function captureScreen(page: Page, name: string) {
    await updateDevSettings(page, { isHandleVisible: false });
    for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        // The change event arrives with a frame, and React renders the theme after it.
        await page.evaluate(
            () =>
                new Promise((resolve) =>
                    requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 2000 })),
                ),
        );
        await writeSettledScreenshot(
            page,
            path.join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`),
        );
        expect.soft(await listAccessibilityViolations(page), `${name}-${colorScheme}`).toEqual([]);
    }
    await updateDevSettings(page, { isHandleVisible: true });
}

function closeApp(page: Page) {
    return page.evaluate(() => globalThis.unwearyDev?.disposeRuntime());
}

export const test = baseTest.extend<BrowserOptions & BrowserFixtures>({
    allowedConsoleError: [null, { option: true }],
    fontScale: [1, { option: true }],

    async preparePage({ allowedConsoleError, fontScale }, provide) {
        const errorMessages: string[] = [];
        await provide(async (page) => {
            page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
            page.on('console', (message) => {
                const report = `${message.text()} (${message.location().url})`;
                const isProblem = ['error', 'warning'].includes(message.type());
                if (!isProblem || allowedConsoleError?.test(report)) return;
                if (EXPECTED_CONSOLE_PATTERNS.some((pattern) => pattern.test(report))) return;
                errorMessages.push(report);
            });

            await page.addInitScript((ports) => {
                globalThis.unwearyEmulatorPorts = ports;
            }, readEmulatorPorts());
            const cdpSession = await page.context().newCDPSession(page);
            await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
                insets: SAFE_AREA_INSETS,
            });
            await cdpSession.send('Page.setFontSizes', {
                fontSizes: { standard: Math.round(DEFAULT_FONT_SIZE_PX * fontScale) },
            });
        });
        expect(errorMessages, 'console errors, warnings and page errors').toEqual([]);
    },

    async page({ page, preparePage }, provide) {
        await preparePage(page);
        await provide(page);
        await closeApp(page);
    },

    async openSecondDevice({ browser, preparePage }, provide) {
        const contexts: BrowserContext[] = [];
        await provide(async () => {
            const context = await browser.newContext();
            contexts.push(context);
            const page = await context.newPage();
            await preparePage(page);
            return page;
        });
        await Promise.all(contexts.flatMap((context) => context.pages()).map(closeApp));
        await Promise.all(contexts.map((context) => context.close()));
    },
});

export { expect };
