import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { t } from '@/localisation';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { getAccountErrorMessage } from './getAccountErrorMessage';

interface AccountErrorStateProps {
    errorKind: MediaServerErrorKind;
    onRetry(): void;
    /** Replaces `onRetry` when Plex has rejected the token. */
    onRestart(): void;
}

export function AccountErrorState({
    errorKind,
    onRetry,
    onRestart,
}: AccountErrorStateProps): ReactNode {
    const action =
        errorKind === 'unauthorized'
            ? { label: t('addPlex.signInAgain'), onPress: onRestart }
            : { label: t('common.retry'), onPress: onRetry };

    return (
        <EmptyState
            icon={CloudOff}
            tone="danger"
            title={t('addPlex.errors.title')}
            message={getAccountErrorMessage(errorKind)}
            primaryAction={action}
        />
    );
}
