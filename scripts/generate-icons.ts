/** Renders the PNG icons from assets/images/logo.svg. Usage: npx tsx scripts/generate-icons.ts */
import { chromium, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

interface IconSpec {
    fileName: string;
    sizePx: number;
    /** The width of the logo's view box as a fraction of `sizePx`. */
    logoScale: number;
    logoColor: string;
    backgroundColor?: string;
}

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');
const ACCENT_COLOR = '#FFC53D';
/** Android tints monochrome and notification icons, and reads only their alpha channel. */
const MASK_COLOR = '#FFFFFF';
/** A launcher shows the central two thirds of an adaptive icon. */
const ADAPTIVE_LOGO_SCALE = 0.47;

const ICON_SPECS: IconSpec[] = [
    {
        fileName: 'icon.png',
        sizePx: 1024,
        logoScale: 0.7,
        logoColor: ACCENT_COLOR,
        backgroundColor: '#0A0A0A',
    },
    {
        fileName: 'adaptive-icon.png',
        sizePx: 1024,
        logoScale: ADAPTIVE_LOGO_SCALE,
        logoColor: ACCENT_COLOR,
    },
    {
        fileName: 'monochrome-icon.png',
        sizePx: 1024,
        logoScale: ADAPTIVE_LOGO_SCALE,
        logoColor: MASK_COLOR,
    },
    { fileName: 'notification-icon.png', sizePx: 96, logoScale: 0.92, logoColor: MASK_COLOR },
    { fileName: 'splash-icon.png', sizePx: 1024, logoScale: 1, logoColor: ACCENT_COLOR },
];

async function renderIcon(page: Page, logoSvg: string, spec: IconSpec): Promise<void> {
    await page.setViewportSize({ width: spec.sizePx, height: spec.sizePx });
    await page.setContent(`
        <style>
            body { display: grid; place-items: center; height: 100vh; margin: 0; }
            body { background: ${spec.backgroundColor ?? 'transparent'}; }
            svg { width: ${spec.sizePx * spec.logoScale}px; }
            path { fill: ${spec.logoColor}; }
        </style>
        ${logoSvg}
    `);
    await page.screenshot({
        path: path.join(IMAGE_DIRECTORY, spec.fileName),
        // The App Store rejects an icon that has an alpha channel.
        omitBackground: spec.backgroundColor === undefined,
    });
}

async function generateIcons(): Promise<void> {
    const logoSvg = readFileSync(path.join(IMAGE_DIRECTORY, 'logo.svg'), 'utf8');
    const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
    const browser = await chromium.launch({ executablePath });
    try {
        const page = await browser.newPage();
        for (const spec of ICON_SPECS) await renderIcon(page, logoSvg, spec);
    } finally {
        await browser.close();
    }
}

void generateIcons();
