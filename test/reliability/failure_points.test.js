import fc from 'fast-check';

import { getErrorMessage } from '../../state/error_messages';
import { copyDevice, hashFiles } from '../support/device_files';
import { readStoredRecords } from '../support/stored_records';
import { createTemporaryDevice } from '../support/temporary_device';
import { createTestLaunchStore } from '../support/test_launch';
import { WORKFLOWS } from './support/failure_workflows';
import { createFaultInjector } from './support/fault_injector';
import { IS_STRESS_RUN } from './support/stress';

const NO_FAILURE = -1;
const QUICK_RUN_CALL_COUNT = 12;
const UNREADABLE_STATE = { data: 'unreadable', backups: [] };

// Line ids are random, so they are left out.
const describeLines = (lines) => lines.map(({ padId, text }) => `${padId}: ${text}`).sort();

/** Every call in a stress run, and otherwise a seeded sample. */
function selectCallIndexes(calls) {
    const callIndexes = [...calls.keys()];
    if (IS_STRESS_RUN || calls.length <= QUICK_RUN_CALL_COUNT) return callIndexes;
    const lengths = { minLength: QUICK_RUN_CALL_COUNT, maxLength: QUICK_RUN_CALL_COUNT };
    return fc.sample(fc.subarray(callIndexes, lengths), { seed: 1, numRuns: 1 })[0];
}

/** What a launch would find if the app were killed now. */
function readState(device) {
    const describeRecords = ({ pads, lines, history, backups }) => ({
        data: {
            padNames: pads.map((pad) => pad.name),
            lines: describeLines(lines),
            history: history.map(({ padId, seq }) => [padId, seq]),
        },
        backups: backups.map(({ name, dayKey, content }) =>
            [name, dayKey, ...describeLines(content.lines)].join(),
        ),
    });
    return readStoredRecords(copyDevice(device)).then(describeRecords, () => UNREADABLE_STATE);
}

/** Runs `workflow` on a copy of `preparedDevice`, with its call at `failingIndex` failing. */
async function runWorkflow(workflow, preparedDevice, failingIndex) {
    const device = copyDevice(preparedDevice);
    const runWithFailure = createFaultInjector(device);
    const launchStore = createTestLaunchStore(device);
    if (!workflow.isLaunch) await launchStore.openData();
    const { notebook } = launchStore.getState();
    await notebook?.loadAllPads();

    const session = { device, launchStore, notebook };
    workflow.editNotebook?.(notebook);
    return { session, ...(await runWithFailure(failingIndex, () => workflow.attempt(session))) };
}

function expectOldOrNewState({ data, backups }, { oldState, newState }) {
    const hasBackupsOf = (state) => state.backups.every((backup) => backups.includes(backup));
    expect([oldState.data, newState.data]).toContainEqual(data);
    expect([...oldState.backups, ...newState.backups]).toEqual(expect.arrayContaining(backups));
    expect([oldState, newState].some(hasBackupsOf)).toBe(true);
}

async function checkFailurePoint(workflow, preparedDevice, failingIndex, expected) {
    const { session, calls, error } = await runWorkflow(workflow, preparedDevice, failingIndex);
    const { device, launchStore } = session;

    // There is no error if the app absorbed the failure, and then the new state must be complete.
    if (error) {
        expect(getErrorMessage(error, error.message)).toBe(calls[failingIndex].expectedMessage);
        expectOldOrNewState(await readState(device), expected);
        await workflow.attempt(session);
    }
    expect(await readState(device)).toEqual({
        data: expected.newState.data,
        backups: expect.arrayContaining(expected.newState.backups),
    });
    if (preparedDevice.key) expect(device.key).toBe(preparedDevice.key);
    if (expected.oldState === UNREADABLE_STATE) {
        const oldHashes = Object.values(hashFiles(preparedDevice));
        expect(Object.values(hashFiles(device))).toEqual(expect.arrayContaining(oldHashes));
    }
    await launchStore.closeData();
}

test.each(WORKFLOWS)(
    '$name: each failing call leaves the old or the new state, a message and a working retry',
    async (workflow) => {
        const device = createTemporaryDevice();
        await workflow.prepareDevice(device);
        const { session, calls, error } = await runWorkflow(workflow, device, NO_FAILURE);
        const expected = {
            oldState: await readState(device),
            newState: await readState(session.device),
        };

        const violations = [];
        for (const callIndex of selectCallIndexes(calls)) {
            const { name } = calls[callIndex];
            await checkFailurePoint(workflow, device, callIndex, expected).catch(({ message }) =>
                violations.push(`callIndex=${callIndex}, call=${name}: ${message}`),
            );
        }

        expect(error).toBeNull();
        expect(calls).not.toHaveLength(0);
        expect(violations).toEqual([]);
    },
);
