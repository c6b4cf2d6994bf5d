import { createContent } from '../../dev/create_content';
import { ErrorCode } from '../../model/errors';
import { createOperation } from '../../model/operations';
import { DEFAULT_PADS } from '../../model/pads';
import { DEFAULT_SETTINGS } from '../../model/settings';
import { openNoteStore } from '../../storage/open_note_store';
import { createDeletion, createUpsert } from '../../storage/records';
import { createFakeNoteStore } from '../support/fake_note_store';
import { createTemporaryDevice } from '../support/temporary_device';

const CONTENT = createContent([
    { name: 'Home', lines: [{ text: 'Shopping', subnotes: [{ text: 'Milk', sortKey: 1 }] }] },
    { lines: ['Bins'] },
]);
const [PARENT, SUBNOTE, OTHER_PAD_LINE] = CONTENT.lines;
const OTHER_CONTENT = createContent([{ name: 'Work', readOnly: true, lines: ['Report'] }]);
const ENTRY = {
    padId: 1,
    seq: 1,
    stack: 'undo',
    forwardOp: createOperation({ inserts: [PARENT] }),
    inverseOp: createOperation({ deletes: [PARENT.id] }),
};
const METADATA = {
    id: 'a',
    kind: 'manual',
    name: 'Trip',
    icon: 'archive',
    createdAt: 1,
    dayKey: '1970-01-01',
};

describe.each([
    ['the in-memory NoteStore', createFakeNoteStore],
    ['the SQLCipher NoteStore', () => openNoteStore(createTemporaryDevice().services)],
])('%s', (_, createStore) => {
    let store;

    beforeEach(async () => {
        store = await createStore();
        await store.replaceContent(CONTENT);
    });

    afterEach(() => store.close());

    test('readLines returns the lines of one pad in sortKey order', async () => {
        expect(await store.readLines(1)).toEqual([SUBNOTE, PARENT]);
    });

    test.each([
        ['quotes and backslashes', { text: `'); DROP TABLE lines; -- "\\n" \\u0041` }],
        ['text that is JSON', { text: '{"a":[1,null]}' }],
        ['text that is a number', { text: '007.50' }],
        ['emoji and right-to-left text', { text: '👩‍👩‍👧 שלום e\u0301\t' }],
        ['10,000 characters', { text: '語'.repeat(10_000) }],
        ['markers', { hasCheckbox: true, checked: true, flagged: true, collapsed: true }],
        ['the largest sortKey', { sortKey: Number.MAX_SAFE_INTEGER }],
    ])('a line keeps %s', async (_, fields) => {
        const line = { ...OTHER_PAD_LINE, ...fields };

        await store.commitWrites([createUpsert('lines', line)]);

        expect(await store.readLines(2)).toEqual([line]);
    });

    test('commitWrites updates one pad', async () => {
        const pad = { ...DEFAULT_PADS[0], readOnly: true, scrollOffset: 120.5 };

        await store.commitWrites([createUpsert('pads', pad)]);

        expect(await store.readPads()).toEqual([pad, ...DEFAULT_PADS.slice(1)]);
    });

    test('commitWrites deletes a parent that is listed before its subnote', async () => {
        await store.commitWrites([PARENT, SUBNOTE].map((line) => createDeletion('lines', line)));

        expect(await store.readLines(1)).toEqual([]);
    });

    test('commitWrites commits nothing if a subnote would lose its parent', async () => {
        const writes = [createUpsert('history', ENTRY), createDeletion('lines', PARENT)];

        const commit = store.commitWrites(writes);

        await expect(commit).rejects.toMatchObject({ code: ErrorCode.STORAGE_FAILED });
        expect(await store.readLines(1)).toEqual([SUBNOTE, PARENT]);
        expect(await store.readHistory(1)).toEqual([]);
    });

    test('readHistory returns the entries of one pad in seq order', async () => {
        const entries = [{ ...ENTRY, seq: 2, stack: 'redo' }, ENTRY, { ...ENTRY, padId: 2 }];

        await store.commitWrites(entries.map((entry) => createUpsert('history', entry)));

        expect(await store.readHistory(1)).toEqual([ENTRY, entries[0]]);
    });

    test('overlapping calls run in order', async () => {
        store.commitWrites([createUpsert('lines', { ...OTHER_PAD_LINE, text: 'First' })]);
        store.commitWrites([createUpsert('lines', { ...OTHER_PAD_LINE, text: 'Second' })]);

        expect(await store.readLines(2)).toMatchObject([{ text: 'Second' }]);
    });

    test('replaceContent replaces all pads and lines', async () => {
        await store.replaceContent(OTHER_CONTENT);

        expect(await store.readPads()).toEqual(OTHER_CONTENT.pads);
        expect(await store.readLines(1)).toEqual(OTHER_CONTENT.lines);
        expect(await store.readLines(2)).toEqual([]);
    });

    test('replaceContent clears the history', async () => {
        await store.commitWrites([createUpsert('history', ENTRY)]);

        await store.replaceContent(OTHER_CONTENT);

        expect(await store.readHistory(1)).toEqual([]);
    });

    test('replaceContent keeps the settings', async () => {
        const settings = { ...DEFAULT_SETTINGS, retentionDays: null, textScale: 1.15 };
        await store.commitWrites([createUpsert('settings', settings)]);

        await store.replaceContent(OTHER_CONTENT);

        expect(await store.readSettings()).toEqual(settings);
    });

    test('a failed replaceContent changes nothing', async () => {
        const replacement = store.replaceContent({ ...OTHER_CONTENT, lines: [SUBNOTE] });

        await expect(replacement).rejects.toMatchObject({ code: ErrorCode.STORAGE_FAILED });
        expect(await store.readPads()).toEqual(CONTENT.pads);
        expect(await store.readLines(1)).toEqual([SUBNOTE, PARENT]);
    });

    test('a backup keeps the content that the store held at its creation', async () => {
        await store.replaceContent(OTHER_CONTENT);
        const backup = await store.backups.createBackup(METADATA);

        await store.replaceContent(CONTENT);

        expect(await store.backups.readContent(backup)).toEqual(OTHER_CONTENT);
    });

    test('createBackup stores the content that it is given', async () => {
        const backup = await store.backups.createBackup(METADATA, OTHER_CONTENT);

        expect(await store.backups.readContent(backup)).toEqual(OTHER_CONTENT);
    });

    test('listBackups returns the backups with their line counts, newest first', async () => {
        await store.backups.createBackup({ ...METADATA, id: 'b', createdAt: 2 });
        await store.backups.createBackup(METADATA, OTHER_CONTENT);

        expect(await store.backups.listBackups()).toMatchObject([
            { id: 'b', lineCount: 3 },
            { id: 'a', lineCount: 1 },
        ]);
    });

    test('updateBackup changes the listed backup', async () => {
        const backup = await store.backups.createBackup(METADATA);

        await store.backups.updateBackup({ ...backup, name: 'Renamed' });

        expect(await store.backups.listBackups()).toEqual([{ ...backup, name: 'Renamed' }]);
    });

    test('a deleted backup is neither listed nor readable', async () => {
        const backup = await store.backups.createBackup(METADATA);

        await store.backups.deleteBackup(backup);

        expect(await store.backups.listBackups()).toEqual([]);
        await expect(store.backups.readContent(backup)).rejects.toMatchObject({
            code: ErrorCode.BACKUP_UNREADABLE,
        });
    });
});
