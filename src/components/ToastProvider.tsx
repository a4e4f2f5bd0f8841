import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Toast } from './Toast';
import { ToastContext, type ToastRequest } from './ToastContext';

const VISIBLE_DURATION_MS = 4000;

/** iOS presents a modal screen above the root view, where it would cover a toast. */
function Overlay({ children }: { children: ReactNode }): ReactNode {
    return Platform.OS === 'ios' ? (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
            {children}
        </FullWindowOverlay>
    ) : (
        children
    );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
    const [toast, setToast] = useState<ToastRequest | null>(null);

    useEffect(() => {
        if (toast === null) {
            return undefined;
        }
        const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ToastContext value={setToast}>
            {children}
            {toast && (
                <Overlay>
                    <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />
                </Overlay>
            )}
        </ToastContext>
    );
}
