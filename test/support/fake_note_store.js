import { AppError, ErrorCode } from '../../model/errors';
import { DEFAULT_PADS } from '../../model/pads';
import { DEFAULT_SETTINGS } from '../../model/settings';
import { getBackupPath } from '../../storage/database_files';
import { createUpsert, getWriteKey } from '../../storage/records';

const sortByField = (records, field) => [...records].sort((a, b) => a[field] - b[field]);

function createContentWrites({ pads, lines }) {
    return [
        ...pads.map((pad) => createUpsert('pads', pad)),
        ...lines.map((line) => createUpsert('lines', line)),
    ];
}

function listRecords(upserts, tableName) {
    return upserts.filter((write) => write.tableName === tableName).map((write) => write.record);
}

/** Returns the upserts that remain after `writes`. Throws if a subnote would have no parent. */
function applyWrites(upserts, writes) {
    const writesByKey = new Map(
        [...upserts, ...writes].map((write) => [getWriteKey(write), write]),
    );
    const nextUpserts = [...writesByKey.values()].filter((write) => !write.isDeletion);
    const lines = listRecords(nextUpserts, 'lines');
    const orphan = lines.find(
        ({ padId, parentId }) =>
            parentId !== null &&
            !lines.some((line) => line.padId === padId && line.id === parentId),
    );
    if (orphan) throw new AppError(ErrorCode.STORAGE_FAILED, `Missing parent: lineId=${orphan.id}`);
    return nextUpserts;
}

/** @returns {NoteStore} An in-memory store in the state of a first launch. */
export function createFakeNoteStore() {
    let upserts = [
        createUpsert('settings', DEFAULT_SETTINGS),
        ...createContentWrites({ pads: DEFAULT_PADS, lines: [] }),
    ];
    const getContent = () => ({
        pads: sortByField(listRecords(upserts, 'pads'), 'id'),
        lines: listRecords(upserts, 'lines'),
    });
    const listPadRecords = (tableName, padId) =>
        listRecords(upserts, tableName).filter((record) => record.padId === padId);

    return {
        readSettings: async () => listRecords(upserts, 'settings')[0],
        readPads: async () => getContent().pads,
        readLines: async (padId) => sortByField(listPadRecords('lines', padId), 'sortKey'),
        readHistory: async (padId) => sortByField(listPadRecords('history', padId), 'seq'),
        async commitWrites(writes) {
            upserts = applyWrites(upserts, writes);
        },
        async replaceContent(content) {
            const settingsUpserts = upserts.filter((write) => write.tableName === 'settings');
            upserts = applyWrites(settingsUpserts, createContentWrites(content));
        },
        backups: createFakeBackupCatalog(getContent),
        close: async () => {},
    };
}

/** @returns {BackupCatalog} */
function createFakeBackupCatalog(getContent) {
    const backupsById = new Map();
    const contentsById = new Map();

    return {
        listBackups: async () => sortByField(backupsById.values(), 'createdAt').reverse(),
        async createBackup(metadata, { pads, lines } = getContent()) {
            const { id } = metadata;
            backupsById.set(id, {
                ...metadata,
                lineCount: lines.length,
                filePath: getBackupPath(id),
            });
            contentsById.set(id, { pads, lines: sortByField(lines, 'sortKey') });
            return backupsById.get(id);
        },
        async readContent({ id }) {
            if (backupsById.has(id)) return contentsById.get(id);
            throw new AppError(ErrorCode.BACKUP_UNREADABLE, `Missing backup: id=${id}`);
        },
        async updateBackup(backup) {
            backupsById.set(backup.id, backup);
        },
        async deleteBackup({ id }) {
            backupsById.delete(id);
        },
    };
}
