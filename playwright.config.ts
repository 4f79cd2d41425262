import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/scripts/support/prerequisites';
import type { BrowserOptions } from './tests/support/browser';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const screenshotWidth = Number(process.env.SCREENSHOT_WIDTH ?? PHONE_VIEWPORT.width);
/** Phones from 320 to 430 pt wide have the same aspect ratio. */
const screenshotViewport = {
    width: screenshotWidth,
    height: Math.round((screenshotWidth * PHONE_VIEWPORT.height) / PHONE_VIEWPORT.width),
};
const screenshotFontScale = Number(process.env.SCREENSHOT_FONT_SCALE ?? 1);

export default defineConfig<BrowserOptions>({
    testMatch: '*.spec.ts',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    // The emulator can miss a write that commits while it adds a listener; see docs/testing.md.
    retries: process.env.CI ? 1 : 0,
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        baseURL: process.env.PREVIEW_URL,
        viewport: PHONE_VIEWPORT,
        locale: 'en-US',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: findChromiumPath(),
            args: [
                '--disable-background-networking',
                '--disable-component-update',
                '--disable-gpu',
                '--disable-quic',
                '--disable-sync',
                '--no-first-run',
            ],
        },
    },
    projects: [
        { name: 'e2e', testDir: 'tests/e2e' },
        {
            name: 'screenshots',
            testDir: 'tests/screenshots',
            use: {
                viewport: screenshotViewport,
                deviceScaleFactor: 2,
                fontScale: screenshotFontScale,
            },
        },
    ],
});
