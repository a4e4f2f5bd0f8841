import { useEffect, useRef } from 'react';

interface ExclusiveTask {
    /** Does nothing while a task runs, so that a double tap starts only one. */
    startTask(task: (signal: AbortSignal) => Promise<void>): void;
    cancelTask(): void;
}

/** Runs one task at a time, and aborts it on unmount. A task handles its own errors. */
export function useExclusiveTask(): ExclusiveTask {
    const controllerRef = useRef<AbortController | null>(null);

    function cancelTask(): void {
        controllerRef.current?.abort();
        controllerRef.current = null;
    }

    function startTask(task: (signal: AbortSignal) => Promise<void>): void {
        if (controllerRef.current !== null) {
            return;
        }
        const controller = new AbortController();
        controllerRef.current = controller;
        void task(controller.signal).finally(() => {
            if (controllerRef.current === controller) {
                controllerRef.current = null;
            }
        });
    }

    useEffect(() => () => controllerRef.current?.abort(), []);

    return { startTask, cancelTask };
}
