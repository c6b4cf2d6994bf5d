import { SAMPLE_PADS } from '../../../dev/sample_pads';
import { callControl } from '../../browser/support/app';
import { longPressElement } from '../../browser/support/gestures';
import { getControl, selectLineAction, tapButton } from '../../browser/support/user_actions';

const SEPIA_PAD = {
    name: 'Journal',
    icon: 'book-open-page-variant',
    theme: 'sepia',
    readOnly: true,
    lines: [
        'Today was loud, and I still went. That counts.',
        {
            text: 'What I want to say on Thursday',
            flagged: true,
            subnotes: ['Mornings are easier with a list'],
        },
        { text: 'Small good things', collapsed: true, subnotes: ['Warm bread', 'An empty bus'] },
    ],
};

export const NIGHT_PAD = {
    name: 'Tonight',
    icon: 'bed',
    theme: 'night',
    lines: [
        {
            text: 'Wind down',
            subnotes: [
                { text: 'Lock the back door', checked: true },
                { text: 'Phone on charge', checked: false },
            ],
        },
        {
            text: 'This can wait until morning',
            flagged: true,
            collapsed: true,
            subnotes: ['Email Sam'],
        },
    ],
};

export const EXTREME_PAD = {
    name: 'Appointments and worries',
    lines: [
        { text: '🎂 Birthday 👩‍👩‍👧 🇬🇧 plans', checked: true },
        {
            text: 'اشترِ الحليب والخبز من السوق قبل الساعة السادسة مساءً',
            checked: false,
            subnotes: ['לקנות חלב'],
        },
        '你好世界 · Бабушка · नमस्ते',
        'Ten thousand characters. '.repeat(400),
    ],
};

export const PAGER_SCENES = {
    pager_empty: { pads: [] },
    pager_empty_graph: { pads: [], settings: { startPadId: 2 } },
    pager_empty_read_only: { pads: [{ theme: 'legal', readOnly: true }] },
    pager_paper: { isLayoutSensitive: true },
    pager_graph: { settings: { startPadId: 2 } },
    pager_legal: { settings: { startPadId: 3 } },
    pager_sepia_read_only: { pads: [SEPIA_PAD] },
    pager_night: { pads: [NIGHT_PAD] },
    pager_custom_colors: {
        pads: [{ ...SAMPLE_PADS[0], accentColor: '#FFFF00', bgColor: '#2F6B4F' }],
    },
    pager_largest_text: { settings: { startPadId: 2, textScale: 1.6 }, isLayoutSensitive: true },
    pager_monospace: { settings: { font: 'monospace', textScale: 0.9 } },
    pager_extreme_content: { pads: [EXTREME_PAD], isLayoutSensitive: true },
    pager_editing: {
        isLayoutSensitive: true,
        prepare: (page) => tapButton(page, 'Call the landlord'),
    },
    pager_last_focused_line: {
        async prepare(page) {
            await tapButton(page, 'Call the landlord');
            await tapButton(page, 'Done');
        },
    },
    pager_header_menu: { prepare: (page) => tapButton(page, 'Menu') },
    pager_line_menu: {
        isLayoutSensitive: true,
        prepare: (page) => longPressElement(getControl(page, 'button', 'Call the landlord')),
    },
    pager_line_menu_night: {
        pads: [NIGHT_PAD],
        prepare: (page) => longPressElement(getControl(page, 'button', 'Wind down')),
    },
    pager_move_panel: {
        isLayoutSensitive: true,
        prepare: (page) => selectLineAction(page, 'Call the landlord', 'Move…'),
    },
    pager_moved_toast: {
        async prepare(page) {
            await selectLineAction(page, 'Call the landlord', 'Move…');
            await tapButton(page, 'Move to Notes');
        },
    },
    pager_storage_full: {
        settings: { startPadId: 3 },
        async prepare(page) {
            await callControl(page, 'setDiskFull', true);
            await getControl(page, 'checkbox', 'Oat milk').tap();
        },
    },
};
