import { expect, test } from '@playwright/test';
import axe from 'axe-core';

import { openScene, SCENES } from '../screenshots/scenes';

// Only names and contrast: the other rules describe the preview's DOM, which a phone does not have.
const RULE_IDS = [
    'aria-command-name',
    'aria-input-field-name',
    'aria-toggle-field-name',
    'button-name',
    'color-contrast',
    'label',
];

async function listViolations(page) {
    const { violations } = await page.evaluate(
        (ruleIds) => window.axe.run('#root', { runOnly: ruleIds }),
        RULE_IDS,
    );
    return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const [sceneName, scene] of Object.entries(SCENES).filter(
    ([, { isLayoutSensitive }]) => isLayoutSensitive,
)) {
    test(`axe finds no missing name or low contrast in ${sceneName}`, async ({ page }) => {
        await openScene(page, scene);

        await page.evaluate(axe.source);

        await expect.poll(() => listViolations(page)).toEqual([]);
    });
}
