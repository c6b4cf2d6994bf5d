import { useRef, useState } from 'react';

import { waitForPaint } from '../wait_for_paint';

/**
 * Runs `task` at most once at a time, so that a double tap has one effect. The pending state is
 * painted first, because a task can block the JavaScript thread.
 */
export function useTask(task, onError) {
    const [isPending, setIsPending] = useState(false);
    const isRunningRef = useRef(false);

    async function run(...args) {
        if (isRunningRef.current) return;
        isRunningRef.current = true;
        setIsPending(true);
        try {
            await waitForPaint();
            await task(...args);
        } catch (error) {
            onError(error);
        } finally {
            isRunningRef.current = false;
            setIsPending(false);
        }
    }

    return { run, isPending };
}
