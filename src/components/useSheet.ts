import { useCallback, useMemo, useRef, useState } from 'react';
import type { ModalControlProps } from './ModalLayer';

export interface SheetController {
    isVisible: boolean;
    open(): void;
    /** iOS shows one modal at a time, so navigate or open another in `afterClose`. */
    close(afterClose?: () => void): void;
    /** For a `Sheet` or a `Dialog`. */
    props: ModalControlProps;
}

export function useSheet(): SheetController {
    const [isVisible, setIsVisible] = useState(false);
    const afterCloseRef = useRef<(() => void) | undefined>(undefined);

    const open = useCallback(() => setIsVisible(true), []);

    const close = useCallback((afterClose?: () => void) => {
        afterCloseRef.current ??= afterClose;
        setIsVisible(false);
    }, []);

    const onClosed = useCallback(() => {
        const afterClose = afterCloseRef.current;
        afterCloseRef.current = undefined;
        afterClose?.();
    }, []);

    return useMemo(
        () => ({ isVisible, open, close, props: { isVisible, onClose: () => close(), onClosed } }),
        [isVisible, open, close, onClosed],
    );
}
