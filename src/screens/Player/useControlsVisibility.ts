import { useEffect, useState } from 'react';
import { usePlatform } from '@/platform/PlatformContext';

const HIDE_DELAY_MS = 3_000;

export interface ControlsVisibility {
    isVisible: boolean;
    /** Also restarts the delay. */
    show(): void;
    hide(): void;
}

/** Hides the controls after a delay, unless `isPinned` is set or a screen reader is on. */
export function useControlsVisibility(isPinned: boolean): ControlsVisibility {
    const { isScreenReaderEnabled } = usePlatform();
    const [shownAt, setShownAt] = useState<number | null>(Date.now);

    useEffect(() => {
        if (shownAt === null || isPinned) {
            return;
        }
        const timer = setTimeout(async () => {
            if (!(await isScreenReaderEnabled())) {
                setShownAt(null);
            }
        }, HIDE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [shownAt, isPinned, isScreenReaderEnabled]);

    return {
        isVisible: isPinned || shownAt !== null,
        show: () => setShownAt(Date.now()),
        hide: () => setShownAt(null),
    };
}
