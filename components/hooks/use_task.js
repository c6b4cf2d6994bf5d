import { useRef, useState } from 'react';

import { waitForPaint } from '../wait_for_paint';

/**
 * Runs `task` at most once at a time, so that a double tap has one effect. The pending state is
 * painted first, because a task can block the JavaScript thread. `error` is that of the last run,
 * and null while a run is pending.
 */
export function useTask(task, onError) {
    const [isPending, setIsPending] = useState(false);
    const [error, setError] = useState(null);
    const isRunningRef = useRef(false);

    async function run(...args) {
        if (isRunningRef.current) return;
        isRunningRef.current = true;
        setIsPending(true);
        setError(null);
        try {
            await waitForPaint();
            await task(...args);
        } catch (taskError) {
            setError(taskError);
            onError?.(taskError);
        } finally {
            isRunningRef.current = false;
            setIsPending(false);
        }
    }

    return { run, isPending, error };
}
