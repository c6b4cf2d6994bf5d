import { interceptSqlCalls } from './sql_interceptor';
import { createTemporaryDevice } from './temporary_device';
import { openTestNotebook } from './test_notebook';

/** Opens a notebook whose SQL calls each await `sqlHook.onCall({sql, path})`, while that is set. */
export async function openHookedNotebook(data = { pads: [{ lines: ['Milk'] }] }) {
    const device = createTemporaryDevice();
    const sqlHook = { onCall: null };
    interceptSqlCalls(device, (call) => sqlHook.onCall?.(call));
    return { ...(await openTestNotebook({ device, ...data })), sqlHook };
}

/** Returns an `onCall` that fails each call whose SQL matches `pattern`. */
export function createSqlFailure(pattern, message = 'database or disk is full') {
    return ({ sql }) => {
        if (pattern.test(sql)) throw new Error(message);
    };
}

/** Blocks the next call whose SQL matches `pattern`. Resolves with the function that resumes it. */
export function blockSqlCall(sqlHook, pattern) {
    return new Promise((resolveWithResume) => {
        sqlHook.onCall = async ({ sql }) => {
            if (!pattern.test(sql)) return;
            sqlHook.onCall = null;
            await new Promise(resolveWithResume);
        };
    });
}
