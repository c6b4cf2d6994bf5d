/**
 * @typedef {object} Settings
 * @property {number} id Always 1: there is one record.
 * @property {boolean} hapticsOn
 * @property {?number} retentionDays Null keeps automatic backups forever.
 * @property {?number} startPadId Null starts on `lastActivePadId`.
 * @property {number} lastActivePadId
 * @property {?string} lastAutoBackupDay A local date, `YYYY-MM-DD`.
 * @property {?number} lastExportAt The time of the last export through the save sheet.
 * @property {number} textScale Multiplies the system font scale for line text.
 * @property {'theme'|'system'|'serif'|'monospace'} font
 * @property {boolean} shouldShowProgress
 * @property {boolean} isAppLockEnabled
 * @property {boolean} isScreenPrivacyEnabled
 */

export const DEFAULT_SETTINGS = {
    id: 1,
    hapticsOn: true,
    retentionDays: 30,
    startPadId: 1,
    lastActivePadId: 1,
    lastAutoBackupDay: null,
    lastExportAt: null,
    textScale: 1,
    font: 'theme',
    shouldShowProgress: true,
    isAppLockEnabled: false,
    isScreenPrivacyEnabled: true,
};

export const RETENTION_DAYS_OPTIONS = [7, 30, 90, 365, null];

export function getStartPadId(settings) {
    return settings.startPadId ?? settings.lastActivePadId;
}
