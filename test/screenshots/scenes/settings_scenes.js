import { getControl, selectMenuItem, tapButton } from '../../browser/support/user_actions';
import { EXTREME_PAD, NIGHT_PAD } from './pager_scenes';
import { openScreen } from './scene_steps';

const searchFor = (query) => async (page) => {
    await tapButton(page, 'Search');
    await page.getByLabel('Search all pads').fill(query);
};

export const SETTINGS_SCENES = {
    search_no_query: { prepare: searchFor('') },
    search_results: { prepare: searchFor('on '), isLayoutSensitive: true },
    search_no_matches: { prepare: searchFor('zebra') },
    search_flagged: {
        async prepare(page) {
            await tapButton(page, 'Search');
            await getControl(page, 'checkbox', 'Flagged').tap();
        },
    },
    pad_settings: { prepare: openScreen('Pad settings'), isLayoutSensitive: true },
    pad_settings_all_icons: {
        pads: [EXTREME_PAD],
        prepare: openScreen('Pad settings', 'More icons'),
    },
    pad_settings_read_only: { pads: [{ readOnly: true }], prepare: openScreen('Pad settings') },
    pad_settings_invalid: {
        async prepare(page) {
            await selectMenuItem(page, 'Pad settings');
            await page.getByLabel('Pad name').fill('');
            await page.getByLabel('Accent colour').fill('#12');
        },
    },
    pad_settings_discard: {
        async prepare(page) {
            await selectMenuItem(page, 'Pad settings');
            await getControl(page, 'radio', 'Nightmode').tap();
            await tapButton(page, 'Back');
        },
    },
    app_settings: {
        pads: [NIGHT_PAD],
        prepare: openScreen('App settings'),
        isLayoutSensitive: true,
    },
    app_settings_starting_pad: { prepare: openScreen('App settings', 'Starting pad') },
    app_settings_retention: {
        pads: [NIGHT_PAD],
        prepare: openScreen('App settings', 'Keep daily backups'),
    },
    app_settings_text_size: { prepare: openScreen('App settings', 'Text size', 'Larger') },
    app_settings_font: { prepare: openScreen('App settings', 'Font') },
    font_licenses: { prepare: openScreen('App settings', 'Font licences') },
    app_locked: {
        settings: { isAppLockEnabled: true },
        prepare: (page) => tapButton(page, 'Cancel'),
    },
};
