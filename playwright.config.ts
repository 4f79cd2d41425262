import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/scripts/support/prerequisites';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const screenshotWidth = Number(process.env.SCREENSHOT_WIDTH ?? PHONE_VIEWPORT.width);

export default defineConfig({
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
            use: { viewport: { ...PHONE_VIEWPORT, width: screenshotWidth }, deviceScaleFactor: 2 },
        },
    ],
});
