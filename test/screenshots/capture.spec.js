import { test } from '@playwright/test';

import { openScene, SCENES } from './scenes';

const VIEWPORTS = {
    phone: { width: 390, height: 844 },
    small_phone: { width: 320, height: 568 },
    landscape: { width: 844, height: 390 },
    tablet: { width: 820, height: 1180 },
};

for (const [sceneName, scene] of Object.entries(SCENES)) {
    for (const viewportName of scene.isLayoutSensitive ? Object.keys(VIEWPORTS) : ['phone']) {
        test(`capture ${sceneName} on ${viewportName}`, async ({ page }) => {
            await page.setViewportSize(VIEWPORTS[viewportName]);
            await openScene(page, scene);
            await page.screenshot({ path: `build/screenshots/${viewportName}/${sceneName}.png` });
        });
    }
}
