import { useEffect, useRef, type RefObject } from 'react';

/** Lets a request that finishes late see that the user has left in the meantime. */
export function useIsShownRef(isVisible = true): RefObject<boolean> {
    const isShownRef = useRef(isVisible);

    useEffect(() => {
        isShownRef.current = isVisible;
        return () => {
            isShownRef.current = false;
        };
    }, [isVisible]);

    return isShownRef;
}
