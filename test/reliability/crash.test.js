import fc from 'fast-check';

import { createContent } from '../../dev/create_content';
import { replaceContent } from '../../state/workflows/replace_content';
import { copyDevice, deletePath, queryFile } from '../support/device_files';
import { createTemporaryDevice, createTemporaryDirectory } from '../support/temporary_device';
import { DAY_MS } from '../support/test_device';
import { launchNotebook } from '../support/test_launch';
import { bundleCrashChild, runUntilKilled } from './support/crash_process';
import { generateCommands } from './support/random_commands';
import { hashContent, hashNotebook, hashState } from './support/state_hashes';
import { IS_STRESS_RUN, listSeeds } from './support/stress';

const KILLS_PER_SEED = 5;
const KILL_COUNT = IS_STRESS_RUN ? 1000 : 15;
const COMMANDS_PER_LAUNCH = 30;
const WORKFLOW_WEIGHTS = { createBackup: 15, deleteBackup: 25, restoreBackup: 15, importSave: 15 };
// Each launch makes a daily backup, and prunes the one from two launches earlier.
const LAUNCH_INTERVAL_MS = 16 * DAY_MS;

// A command prints two events, so the signal arrives during the first half of the commands.
const killMomentArbitrary = fc.record({
    eventCount: fc.integer({ min: 1, max: COMMANDS_PER_LAUNCH }),
    delayMs: fc.nat(25),
});

let bundlePath;

beforeAll(() => {
    bundlePath = bundleCrashChild(createTemporaryDirectory());
});

/** Updates what the database may hold, and which backups must exist, from a child's events. */
function applyEvents(expected, events) {
    for (const { type, state, backupIds = [], deletedBackupId } of events) {
        if (type === 'acknowledged') expected.states = [];
        if (state) {
            expected.states.push(state);
            expected.contentHashes.add(state.contentHash);
        }
        for (const id of backupIds) expected.hashesByBackupId[id] ??= state.contentHash;
        delete expected.hashesByBackupId[deletedBackupId];
    }
}

async function expectIntactDatabase(device) {
    expect(await queryFile(device, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await queryFile(device, 'PRAGMA cipher_integrity_check')).toEqual([]);
    expect(await queryFile(device, 'PRAGMA foreign_key_check')).toEqual([]);
}

/** Every entry must apply to the lines in both directions, and lead back to the same lines. */
function expectMatchingHistory(notebook) {
    const hashLines = () => hashContent({ ...notebook.getContent(), pads: [] });
    const expectedHash = hashLines();
    for (const pad of notebook.pads) {
        const { undo, redo } = pad.getState().history;
        const undoCount = undo.length;
        pad.actions.setReadOnly(false);
        while (redo.length > 0) expect(pad.actions.redoEdit()).toBe(true);
        while (undo.length > 0) expect(pad.actions.undoEdit()).toBe(true);
        while (undo.length < undoCount) expect(pad.actions.redoEdit()).toBe(true);
    }
    expect(hashLines()).toBe(expectedHash);
}

/** Resolves with the content hash of each listed backup, by id. */
async function restoreEveryBackup(notebook) {
    const hashesByBackupId = {};
    for (const backup of notebook.backups.getState().backups) {
        const content = await notebook.backups.readContent(backup);
        await replaceContent(notebook, content, { shouldOverrideReadOnly: true });
        hashesByBackupId[backup.id] = hashContent(notebook.getContent());
    }
    return hashesByBackupId;
}

/** Checks a copy, so that the next child has to recover from the crash itself. */
async function expectNothingLost(crashedDevice, expected) {
    const device = copyDevice(crashedDevice);
    const { launchStore, notebook, error } = await launchNotebook(device);
    expect(error).toBeNull();
    expect(notebook.backups.getState().dailyBackupError).toBeNull();
    await expectIntactDatabase(device);

    const state = hashNotebook(notebook);
    expect(expected.states).toContainEqual(state);
    expectMatchingHistory(notebook);

    const manualBackups = notebook.backups
        .getState()
        .backups.filter(({ kind }) => kind === 'manual');
    const hashesByBackupId = await restoreEveryBackup(notebook);
    expect(hashesByBackupId).toMatchObject(expected.hashesByBackupId);
    expect([...expected.contentHashes]).toEqual(
        expect.arrayContaining(Object.values(hashesByBackupId)),
    );

    // A write that survived without an acknowledgement must also survive the next crash.
    expected.states = [state];
    for (const { id } of manualBackups) expected.hashesByBackupId[id] = hashesByBackupId[id];
    await launchStore.closeData();
    deletePath(device, '.');
}

test.each(listSeeds(KILL_COUNT / KILLS_PER_SEED))(
    `${KILLS_PER_SEED} kills in a row lose nothing, seed %i`,
    async (seed) => {
        const device = Object.assign(createTemporaryDevice(), { key: 'ab'.repeat(32) });
        const emptyState = hashState(createContent([]));
        const expected = {
            states: [emptyState],
            contentHashes: new Set([emptyState.contentHash]),
            hashesByBackupId: {},
        };
        const killMoments = fc.sample(killMomentArbitrary, { seed, numRuns: KILLS_PER_SEED });

        for (const [killIndex, killMoment] of killMoments.entries()) {
            device.time += LAUNCH_INTERVAL_MS;
            const { documentDirectory, key, time } = device;
            const commands = generateCommands({
                seed: seed * KILLS_PER_SEED + killIndex,
                commandCount: COMMANDS_PER_LAUNCH,
                extraWeights: WORKFLOW_WEIGHTS,
            });
            const session = { documentDirectory, key, time, commands };
            applyEvents(expected, await runUntilKilled(bundlePath, session, killMoment));

            await expectNothingLost(device, expected);
        }
    },
);
