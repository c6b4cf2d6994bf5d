import { ErrorCode } from '../../model/errors';
import { DATABASE_PATH } from '../../storage/database_files';
import { copyDevice, corruptPage, countPages } from '../support/device_files';
import { createSqlFailure } from '../support/sql_hook';
import { interceptSqlCalls } from '../support/sql_interceptor';
import { appendTexts } from '../support/storage_edits';
import { readStoredTexts } from '../support/stored_records';
import {
    createDeviceWithBackup,
    launchNotebook,
    waitForPendingWrites,
} from '../support/test_launch';
import { openTestNotebook } from '../support/test_notebook';

// Each pad has several leaf pages, and its last line ends on an overflow page.
const PADS = ['a', 'b', 'c'].map((letter) => ({
    lines: [...Array(20).fill(letter.repeat(300)), letter.repeat(3000)],
}));

/** Resolves with the distinct results of `getOutcome` for a copy with each page corrupted in turn. */
async function collectOutcomes(device, filePath, getOutcome) {
    const outcomes = new Set();
    for (let pageNumber = 1; pageNumber <= countPages(device, filePath); pageNumber += 1) {
        const copy = copyDevice(device);
        corruptPage(copy, filePath, pageNumber);
        outcomes.add(await getOutcome(copy));
    }
    return outcomes;
}

/** Resolves with the launch's error code, or else with the stored texts after one more edit. */
async function launchAndEdit(device) {
    const { launchStore, error } = await launchNotebook(device);
    if (error) return error.code;
    const notebook = await waitForPendingWrites(launchStore);
    appendTexts(notebook.getPad(3), ['New']);
    await waitForPendingWrites(launchStore);
    return (await readStoredTexts(device)).join();
}

test('a corrupted database page either leads to recovery or loses nothing', async () => {
    const { device } = await createDeviceWithBackup({ pads: PADS });
    const expectedTexts = [...PADS.flatMap((pad) => pad.lines), 'New'].join();

    const outcomes = await collectOutcomes(device, DATABASE_PATH, launchAndEdit);

    expect(outcomes).toEqual(new Set([ErrorCode.DATABASE_CORRUPTED, expectedTexts]));
});

test('a backup with any corrupted page is refused', async () => {
    const { device, backup } = await createDeviceWithBackup({ pads: PADS });

    const outcomes = await collectOutcomes(device, backup.filePath, async (copy) => {
        const { notebook } = await openTestNotebook({ device: copy });
        return notebook.backups.readContent(backup).catch((error) => error.code);
    });

    expect(outcomes).toEqual(new Set([ErrorCode.BACKUP_UNREADABLE]));
});

// The SQLCipher of these tests reports only the first message. The phone's 4.7 reports all four.
test.each([
    'database disk image is malformed',
    'SQL logic error',
    'malformed JSON',
    'out of memory',
])('a read that fails with "%s" counts as corruption', async (message) => {
    const { device } = await createDeviceWithBackup();
    interceptSqlCalls(device, createSqlFailure(/FROM history/, `Error code : ${message}`));

    const { error } = await launchNotebook(device);

    expect(error.code).toBe(ErrorCode.DATABASE_CORRUPTED);
});
