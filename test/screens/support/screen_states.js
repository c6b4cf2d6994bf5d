import { launchWithAppLock } from './app_lock_actions';
import { createControlledDevice, pickFile } from './device_actions';
import { launchApp } from './launch_app';
import { openBackup, openScreen, restoreBackup, typeQuery } from './screen_actions';
import { corruptDatabase, launchAfterFault } from './storage_faults';
import {
    fillField,
    longPressLine,
    pressButton,
    pressControl,
    selectMenuItem,
} from './user_actions';

const PADS = [
    {
        lines: [
            { text: 'Pack', checked: false, flagged: true, subnotes: ['Charger'] },
            'Call the dentist',
        ],
    },
];

/** Returns a function that launches the app and runs each of `steps` with the device. */
function createState(...steps) {
    return async function showState() {
        const device = await launchApp({ device: createControlledDevice(), pads: PADS });
        for (const runStep of steps) await runStep(device);
    };
}

function createRecoveryState(runStep) {
    return async () => runStep(await launchAfterFault(corruptDatabase));
}

const createOpenStep = (title) => () => openScreen(title);
const createPressStep = (name) => () => pressButton(name);
const createPickStep = (buttonName, fileName) => (device) => pickFile(device, buttonName, fileName);

const openLineMenu = () => longPressLine('Pack');
const openMovePanel = () => pressControl('menuitem', 'Move…');
const openPadSettings = createOpenStep('Pad settings');
const openAppSettings = createOpenStep('App settings');
const openBackups = createOpenStep('Backups');
const openExportImport = createOpenStep('Export/Import');
const openDailyBackup = () => openBackup('Daily backup');

/** Pairs of a name and of the function that shows that screen. */
export const SCREEN_STATES = Object.entries({
    'the pager': createState(),
    'an empty pad': createState(() => pressControl('tab', 'Notes')),
    'a read-only pad': createState(() => pressControl('switch', 'Read-only')),
    'the editor': createState(createPressStep('Call the dentist')),
    'the move panel': createState(openLineMenu, openMovePanel),
    'a toast': createState(openLineMenu, openMovePanel, createPressStep('Move to Notes')),
    Search: createState(createOpenStep('Search'), () => typeQuery('a')),
    'Pad settings': createState(openPadSettings),
    'App settings': createState(openAppSettings),
    'Font licences': createState(openAppSettings, createPressStep('Font licences')),
    Backups: createState(openBackups),
    'the backup preview': createState(openBackups, openDailyBackup),
    'Export/Import': createState(openExportImport),
    'the lock screen': () => launchWithAppLock({ authenticationResult: 'failed' }),
    'the recovery screen': () => launchAfterFault(corruptDatabase),
});

/** Pairs of a dialog's title and of the function that shows it. */
export const DIALOG_STATES = Object.entries({
    'Discard changes?': createState(
        openPadSettings,
        () => fillField('Pad name', 'Work'),
        createPressStep('Back'),
    ),
    'Starting pad': createState(openAppSettings, createPressStep('Starting pad')),
    'Text size': createState(openAppSettings, createPressStep('Text size')),
    'New backup': createState(openBackups, createPressStep('Back up now')),
    'Rename backup': createState(openBackups, () => selectMenuItem(/^Actions for/, 'Rename')),
    'Delete this backup?': createState(openBackups, () => selectMenuItem(/^Actions for/, 'Delete')),
    'Restore this backup?': createState(
        openBackups,
        openDailyBackup,
        createPressStep('Restore this backup'),
    ),
    'Important is read-only': createState(
        () => pressControl('switch', 'Read-only'),
        openBackups,
        () => restoreBackup('Daily backup'),
    ),
    'This save has a password': createState(
        openExportImport,
        createPickStep('Choose a file', 'protected.padsave'),
    ),
    'Import this save?': createState(
        openExportImport,
        createPickStep('Choose a file', 'plain.padsave'),
    ),
    'Add these lines?': createState(
        openExportImport,
        createPickStep('Add from a text file', 'task_list.md'),
    ),
    'Choose a backup': createRecoveryState(createPressStep('Restore a backup')),
    'Start with empty pads?': createRecoveryState(createPressStep('Start with empty pads')),
});

export const showLineMenu = createState(openLineMenu);
