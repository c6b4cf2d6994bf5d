/**
 * The migration at index N takes `user_version` from N to N + 1, in the database and in backup
 * files alike. A released migration never changes.
 */
export const MIGRATIONS = [
    `
    CREATE TABLE pads (
        id INTEGER PRIMARY KEY CHECK (id BETWEEN 1 AND 3),
        name TEXT NOT NULL,
        icon TEXT NOT NULL,
        theme TEXT NOT NULL,
        accentColor TEXT NOT NULL,
        bgColor TEXT NOT NULL,
        position INTEGER NOT NULL,
        readOnly INTEGER NOT NULL,
        scrollOffset REAL NOT NULL,
        anchorLineId TEXT,
        anchorOffset REAL NOT NULL,
        focusedLineId TEXT,
        cursorOffset INTEGER NOT NULL
    );

    -- Clustered by pad: reading a pad decrypts only that pad's pages.
    CREATE TABLE lines (
        padId INTEGER NOT NULL REFERENCES pads (id),
        id TEXT NOT NULL,
        parentId TEXT,
        hasCheckbox INTEGER NOT NULL,
        checked INTEGER NOT NULL,
        flagged INTEGER NOT NULL,
        collapsed INTEGER NOT NULL,
        sortKey INTEGER NOT NULL,
        createdAt INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL,
        text TEXT NOT NULL,
        PRIMARY KEY (padId, id),
        FOREIGN KEY (padId, parentId) REFERENCES lines (padId, id) DEFERRABLE INITIALLY DEFERRED
    ) WITHOUT ROWID;
    -- Each entry includes the primary key. With padId listed too, the foreign key check ignores
    -- this index and scans the pad for each deleted line.
    CREATE INDEX linesByParent ON lines (parentId) WHERE parentId IS NOT NULL;

    CREATE TABLE history (
        id INTEGER PRIMARY KEY,
        padId INTEGER NOT NULL REFERENCES pads (id),
        seq INTEGER NOT NULL,
        stack TEXT NOT NULL CHECK (stack IN ('undo', 'redo')),
        forwardOp TEXT NOT NULL,
        inverseOp TEXT NOT NULL,
        UNIQUE (padId, seq)
    );

    CREATE TABLE settings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        hapticsOn INTEGER NOT NULL,
        retentionDays INTEGER,
        startPadId INTEGER,
        lastActivePadId INTEGER NOT NULL,
        lastAutoBackupDay TEXT,
        lastExportAt INTEGER,
        textScale REAL NOT NULL,
        font TEXT NOT NULL,
        shouldShowProgress INTEGER NOT NULL,
        isAppLockEnabled INTEGER NOT NULL,
        isScreenPrivacyEnabled INTEGER NOT NULL
    );

    -- lineCount is NULL until the file has been written and read back.
    CREATE TABLE backups (
        id TEXT PRIMARY KEY,
        kind TEXT NOT NULL CHECK (kind IN ('auto', 'manual', 'prerestore')),
        name TEXT NOT NULL,
        icon TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        dayKey TEXT NOT NULL,
        lineCount INTEGER,
        filePath TEXT NOT NULL
    );
    `,
];
