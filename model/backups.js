import dayjs from 'dayjs';

/**
 * @typedef {object} Backup
 * @property {string} id
 * @property {'auto'|'manual'|'prerestore'} kind
 * @property {string} name
 * @property {string} icon
 * @property {number} createdAt
 * @property {string} dayKey The local date of `createdAt`, `YYYY-MM-DD`.
 * @property {number} lineCount
 * @property {string} filePath Relative to the document directory.
 */

export const DAILY_BACKUP = { kind: 'auto', name: 'Daily backup', icon: 'calendar-check-outline' };
export const PRERESTORE_BACKUP = { kind: 'prerestore', name: 'Before restore', icon: 'history' };
export const DEFAULT_MANUAL_BACKUP_ICON = 'archive';

export function getDayKey(time) {
    return dayjs(time).format('YYYY-MM-DD');
}

/** The fields of a new `Backup` that are known before its file is written. */
export function createBackupMetadata({ kind, name, icon }, { clock, crypto }) {
    const createdAt = clock.getTime();
    return { id: crypto.createUuid(), kind, name, icon, createdAt, dayKey: getDayKey(createdAt) };
}

/** Compares calendar days, so that a daylight-saving change does not shift the limit. */
export function listExpiredBackups(backups, retentionDays, time) {
    if (retentionDays === null) return [];
    const oldestRetainedDayKey = getDayKey(dayjs(time).subtract(retentionDays, 'day'));
    return backups.filter(({ kind, dayKey }) => kind !== 'manual' && dayKey < oldestRetainedDayKey);
}
