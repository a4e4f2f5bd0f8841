import { createContext } from 'react';
import { useRequiredContext } from '@/utility/useRequiredContext';
import type { ButtonAction } from './Button';

export interface ToastOptions {
    message: string;
    tone?: 'success' | 'danger';
    action?: ButtonAction;
}

type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns the function that shows a toast, replacing the current one. */
export function useToast(): ShowToast {
    return useRequiredContext(ToastContext, 'ToastContext');
}
