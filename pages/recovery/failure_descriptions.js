import { ErrorCode } from '../../model/errors';

/**
 * `primaryAction` is the first button. `canUseBackups` is false where the key is unavailable,
 * because backups share the database's key. `canReplace` is false where the data must stay as it is.
 */
const DESCRIPTIONS_BY_CODE = {
    [ErrorCode.KEYSTORE_UNAVAILABLE]: {
        icon: 'key-alert-outline',
        message:
            'The phone’s secure storage did not answer. Nothing has been deleted. Try again, or restart the phone if this keeps happening.',
        primaryAction: 'retry',
    },
    [ErrorCode.KEY_MISSING]: {
        icon: 'key-alert-outline',
        message:
            'The key that unlocks them is no longer on this phone. Nothing has been deleted. If you exported a save, you can bring your notes back from it.',
        primaryAction: 'import',
    },
    [ErrorCode.DATABASE_CORRUPTED]: {
        icon: 'file-alert-outline',
        message:
            'The file that holds them is damaged, or does not match this phone’s key. Nothing has been deleted. You can bring your notes back from a backup.',
        primaryAction: 'import',
        canUseBackups: true,
    },
    [ErrorCode.DATABASE_MISSING]: {
        icon: 'file-question-outline',
        message:
            'The file that holds them is missing. You can bring your notes back from a backup.',
        primaryAction: 'import',
        canUseBackups: true,
    },
    [ErrorCode.STORAGE_FULL]: {
        icon: 'database-alert-outline',
        message:
            'The phone’s storage is full. Nothing has been deleted. Free some space, then try again.',
        primaryAction: 'retry',
    },
    [ErrorCode.SCHEMA_UNSUPPORTED]: {
        icon: 'update',
        message:
            'They were saved by a newer version of Tercet. Nothing has been changed. Update the app to open them.',
        primaryAction: 'retry',
        canReplace: false,
    },
};

const DEFAULT_DESCRIPTION = {
    icon: 'database-alert-outline',
    message: 'The phone’s storage did not answer. Nothing has been deleted.',
    primaryAction: 'retry',
    canUseBackups: false,
    canReplace: true,
};

export function describeFailure(error) {
    return { ...DEFAULT_DESCRIPTION, ...DESCRIPTIONS_BY_CODE[error.code] };
}
