// Renders icon.svg to the PNG files that app.json names. Needs `chromium` on PATH.
const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { pathToFileURL } = require('node:url');

const { chromium } = require('@playwright/test');

const ARTWORK_SIZE = 1024;

// Android masks adaptive icons to a circle whose diameter is 66/108 of the image.
const ADAPTIVE_SCALE = 0.64;

const IMAGES = [
    { name: 'icon', variant: 'light', size: 1024, background: '#F8EAE3' },
    { name: 'icon_dark', variant: 'dark', size: 1024 },
    { name: 'icon_tinted', variant: 'tinted', size: 1024, background: '#000000' },
    { name: 'adaptive_icon', variant: 'light', size: 432, scale: ADAPTIVE_SCALE },
    { name: 'adaptive_icon_monochrome', variant: 'monochrome', size: 432, scale: ADAPTIVE_SCALE },
    { name: 'splash', variant: 'light', size: 720 },
    { name: 'splash_dark', variant: 'dark', size: 720 },
];

async function renderImage(page, { name, variant, size, scale = 1, background = 'none' }) {
    const viewBoxSize = ARTWORK_SIZE / scale;
    const viewBoxOrigin = (ARTWORK_SIZE - viewBoxSize) / 2;
    const attributes = {
        class: variant,
        style: `background: ${background}`,
        viewBox: `${viewBoxOrigin} ${viewBoxOrigin} ${viewBoxSize} ${viewBoxSize}`,
    };

    await page.setViewportSize({ width: size, height: size });
    await page.locator('svg').evaluate((svg, entries) => {
        entries.forEach(([key, value]) => svg.setAttribute(key, value));
    }, Object.entries(attributes));
    await page.screenshot({
        path: path.join(__dirname, '..', `${name}.png`),
        omitBackground: true,
    });
}

async function renderImages() {
    const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
    const browser = await chromium.launch({ executablePath });
    const page = await browser.newPage();
    await page.goto(pathToFileURL(path.join(__dirname, 'icon.svg')).href);
    for (const image of IMAGES) {
        await renderImage(page, image);
    }
    await browser.close();
}

renderImages();
