const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./test/browser/support/find_chromium');

// Each port has its own output directory, so runs on different ports can overlap.
const port = Number(process.env.TERCET_TEST_PORT ?? 8082);
const outputDirectory = process.env.TERCET_TEST_OUTPUT_DIRECTORY ?? `build/browser_${port}`;
const previewDirectory = path.resolve(outputDirectory, 'preview');
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
    testDir: 'test/browser',
    outputDir: `${outputDirectory}/results`,
    fullyParallel: true,
    workers: 2,
    retries: 0,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 60_000,
    expect: { timeout: 10_000 },
    use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        isMobile: true,
        permissions: ['clipboard-read', 'clipboard-write'],
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: findChromium(),
            args: [
                '--disable-gpu',
                '--disable-quic',
                '--no-first-run',
                '--disable-background-networking',
                '--disable-component-update',
                '--disable-sync',
            ],
        },
    },
    webServer: {
        command: [
            `npm run build:preview -- --output-dir "${previewDirectory}"`,
            `node test/browser/support/serve_directory.js "${previewDirectory}" ${port}`,
        ].join(' && '),
        url: baseURL,
        // Runs the tests against a server that already listens on the port, such as `npm run dev`.
        reuseExistingServer: Boolean(process.env.TERCET_TEST_REUSE_SERVER),
        timeout: 600_000,
    },
});
