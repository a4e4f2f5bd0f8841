import { defineConfig, type LaunchOptions } from '@playwright/test';
import which from 'which';

const BUILT_PREVIEW_PORT = 4173;
const VITE_CONFIG = '--config dev/preview/vite.config.mts';
const PHONE = { width: 390, height: 844 };
const SCREENSHOTS = { testMatch: '*.screenshots.ts' };

/** Set PREVIEW_URL to use a preview that is already running instead of building one. */
const previewUrl = process.env.PREVIEW_URL;

function findChromium(): string {
    const path = ['chromium', 'chromium-browser', 'google-chrome']
        .map(name => which.sync(name, { nothrow: true }))
        .find(result => result !== null);
    if (!path) {
        throw new Error(
            'Install Chromium: PATH has no chromium, chromium-browser or google-chrome',
        );
    }
    return path;
}

function getLaunchOptions(...args: string[]): LaunchOptions {
    return {
        executablePath: findChromium(),
        args: ['--enable-blink-features=AudioVideoTracks', ...args],
    };
}

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        baseURL: previewUrl ?? `http://127.0.0.1:${BUILT_PREVIEW_PORT}`,
        viewport: PHONE,
        locale: 'en-US',
        actionTimeout: 30_000,
        launchOptions: getLaunchOptions(),
    },
    projects: [
        { name: 'e2e', testMatch: '*.spec.ts' },
        { name: 'light', ...SCREENSHOTS, use: { colorScheme: 'light', deviceScaleFactor: 2 } },
        { name: 'dark', ...SCREENSHOTS, use: { colorScheme: 'dark', deviceScaleFactor: 2 } },
        {
            name: 'small',
            ...SCREENSHOTS,
            use: { colorScheme: 'light', viewport: { width: 320, height: 568 } },
        },
        {
            name: 'tablet',
            ...SCREENSHOTS,
            use: { colorScheme: 'dark', viewport: { width: 820, height: 1180 } },
        },
        {
            name: 'large-text',
            ...SCREENSHOTS,
            use: {
                colorScheme: 'light',
                launchOptions: getLaunchOptions('--blink-settings=defaultFontSize=32'),
            },
        },
    ],
    webServer: previewUrl
        ? undefined
        : {
              command: `vite build ${VITE_CONFIG} --logLevel error && vite preview ${VITE_CONFIG} --host 127.0.0.1 --port ${BUILT_PREVIEW_PORT} --strictPort`,
              port: BUILT_PREVIEW_PORT,
              timeout: 180_000,
          },
});
