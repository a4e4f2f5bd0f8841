import { useCallback } from 'react';
import { useToast } from '@/components/ToastContext';
import { t } from '@/localisation';
import { getErrorKind } from '@/media-servers/MediaServerError';

type RunAction = (action: () => Promise<unknown>, successMessage?: string) => Promise<boolean>;

/** Returns a function that runs a request, shows its outcome in a toast and resolves with its success. */
export function useRunAction(): RunAction {
    const showToast = useToast();

    return useCallback(
        async (action, successMessage) => {
            try {
                await action();
            } catch (error) {
                const reason = t(`errors.${getErrorKind(error)}`);
                showToast({ message: t('music.toasts.failed', { reason }), tone: 'danger' });
                return false;
            }
            if (successMessage) {
                showToast({ message: successMessage });
            }
            return true;
        },
        [showToast],
    );
}
