import { createContext, useCallback, useContext } from 'react';
import { useRequiredContext } from '@/utility/useRequiredContext';
import { BottomInsetContext } from './BottomInsetContext';
import type { ButtonAction } from './Button';

interface ToastOptions {
    message: string;
    tone?: 'success' | 'danger';
    action?: ButtonAction;
}

export interface ToastRequest extends ToastOptions {
    /** The caller's `BottomInsetContext`, which the provider is above. */
    bottomInset: number;
}

export const ToastContext = createContext<((request: ToastRequest) => void) | null>(null);

/** Returns the function that shows a toast, replacing the current one. */
export function useToast(): (options: ToastOptions) => void {
    const requestToast = useRequiredContext(ToastContext, 'ToastContext');
    const bottomInset = useContext(BottomInsetContext);

    return useCallback(
        options => requestToast({ ...options, bottomInset }),
        [requestToast, bottomInset],
    );
}
