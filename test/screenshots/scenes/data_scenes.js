import {
    createManualBackup,
    getBackupRows,
    getSamplePath,
    pickFile,
    selectMenuItem,
} from '../../browser/support/user_actions';
import {
    failMethod,
    openScreen,
    runControl,
    runSteps,
    stallStorage,
    tapButtons,
} from './scene_steps';

const pickSample = (buttonName, fileName) => (page) =>
    pickFile(page, buttonName, getSamplePath(fileName));
const importSample = (fileName) =>
    runSteps(openScreen('Export/Import'), pickSample('Choose a file', fileName));
const waitForAlert = (page) => page.getByRole('alert').waitFor();
const tapDailyBackup = (page) => getBackupRows(page, 'Daily backup').tap();
const openBackups = runSteps(openScreen('Backups'), (page) =>
    getBackupRows(page, 'Daily backup').waitFor(),
);
const selectBackupAction = (title) =>
    runSteps(openBackups, (page) => selectMenuItem(page, title, 'Actions for Daily backup'));
const openRestoreDialog = runSteps(openBackups, tapDailyBackup, tapButtons('Restore this backup'));
const corruptDatabase = runSteps(openBackups, runControl('corruptDatabase'));

export const DATA_SCENES = {
    backups_empty: { pads: [], prepare: openScreen('Backups') },
    backups: {
        settings: { startPadId: 2 },
        isLayoutSensitive: true,
        prepare: runSteps(
            openBackups,
            (page) => createManualBackup(page, 'Before the big tidy'),
            runControl('advanceDays'),
        ),
    },
    backups_daily_failed: {
        prepare: runSteps(openBackups, runControl('setDiskFull', true), runControl('advanceDays')),
    },
    backup_new_invalid: {
        prepare: openScreen('Backups', 'Back up now', 'Back up'),
        isLayoutSensitive: true,
    },
    backup_rename: { prepare: selectBackupAction('Rename') },
    backup_delete: { prepare: selectBackupAction('Delete'), isLayoutSensitive: true },
    backup_preview_loading: { prepare: runSteps(openBackups, stallStorage(), tapDailyBackup) },
    backup_preview: { prepare: runSteps(openBackups, tapDailyBackup), isLayoutSensitive: true },
    backup_preview_failed: {
        prepare: runSteps(openBackups, failMethod('Worker', 'postMessage'), tapDailyBackup),
    },
    backup_restore: { prepare: openRestoreDialog },
    backup_restore_pending: {
        prepare: runSteps(openRestoreDialog, stallStorage(), tapButtons('Restore')),
    },
    backup_restore_read_only: {
        pads: [{ readOnly: true, lines: ['Bins'] }, { readOnly: true }],
        prepare: runSteps(openRestoreDialog, tapButtons('Restore')),
    },
    backup_restore_failed: {
        prepare: runSteps(
            openRestoreDialog,
            runControl('setDiskFull', true),
            tapButtons('Restore'),
            waitForAlert,
        ),
    },
    export_import: { prepare: openScreen('Export/Import'), isLayoutSensitive: true },
    export_invalid: { prepare: openScreen('Export/Import', 'Save file') },
    export_unprotected_saved: {
        prepare: runSteps(
            openScreen('Export/Import'),
            (page) => page.getByRole('switch').tap(),
            tapButtons('Save file'),
            waitForAlert,
        ),
    },
    import_password_incorrect: {
        prepare: runSteps(importSample('protected.padsave'), tapButtons('Open save'), waitForAlert),
    },
    import_invalid: { prepare: runSteps(importSample('corrupted.padsave'), waitForAlert) },
    import_summary: { prepare: importSample('plain.padsave'), isLayoutSensitive: true },
    text_preview: {
        isLayoutSensitive: true,
        prepare: runSteps(
            openScreen('Export/Import'),
            pickSample('Add from a text file', 'task_list.md'),
        ),
    },
    render_error: {
        pads: [],
        prepare: runSteps(tapButtons('Search'), failMethod('String', 'normalize'), (page) =>
            page.getByLabel('Search all pads').fill('é'),
        ),
    },
    recovery_key_missing: { prepare: runControl('deleteKey') },
    recovery_keystore_unavailable: {
        prepare: runSteps(
            runControl('deleteKey'),
            failMethod('Storage', 'getItem'),
            tapButtons('Try again'),
            waitForAlert,
        ),
    },
    recovery_start_empty: {
        prepare: runSteps(runControl('deleteKey'), tapButtons('Start with empty pads')),
    },
    recovery_import: {
        prepare: runSteps(
            runControl('deleteKey'),
            pickSample('Import from a backup file', 'plain.padsave'),
        ),
    },
    recovery_corrupted: { prepare: corruptDatabase, isLayoutSensitive: true },
    recovery_backups: { prepare: runSteps(corruptDatabase, tapButtons('Restore a backup')) },
};
