import { SAMPLE_PADS } from '../../../dev/sample_pads';
import { openApp } from '../../browser/support/app';
import { DATA_SCENES } from './data_scenes';
import { PAGER_SCENES } from './pager_scenes';
import { SETTINGS_SCENES } from './settings_scenes';

/**
 * One state of one screen or dialog.
 *
 * @typedef {object} Scene
 * @property {PadOutline[]} [pads] Defaults to the sample pads.
 * @property {object} [settings]
 * @property {(page: Page) => Promise<void>} [prepare] Leads from the pager to the state.
 * @property {boolean} [isLayoutSensitive] Is captured at every viewport size.
 */

const TRANSITION_TIMEOUT_MS = 900;

/** @type {Object<string, Scene>} */
export const SCENES = { ...PAGER_SCENES, ...SETTINGS_SCENES, ...DATA_SCENES };

export async function openScene(page, { pads = SAMPLE_PADS, settings, prepare }) {
    await openApp(page, { pads, settings });
    await prepare?.(page);
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
}
