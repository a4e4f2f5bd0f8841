import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { IconButton, type IconButtonVariant } from '@/components/IconButton';
import { t } from '@/localisation';
import { useIsOnline } from '../shared/servers/ActiveServerContext';

const FilledButton = styled(IconButton)`
    background-color: ${({ theme }) => theme.colors.accent};
`;

interface WatchedButtonProps {
    isWatched: boolean;
    variant: IconButtonVariant;
    onPress(): void;
}

/** Toggles the watched mark. It is hidden while the server cannot take the change. */
export function WatchedButton({ isWatched, variant, onPress }: WatchedButtonProps): ReactNode {
    if (!useIsOnline()) {
        return null;
    }

    return isWatched ? (
        <FilledButton
            icon={Check}
            color="onAccent"
            label={t('detail.markUnwatched')}
            onPress={onPress}
        />
    ) : (
        <IconButton
            icon={CircleCheck}
            variant={variant}
            label={t('detail.markWatched')}
            onPress={onPress}
        />
    );
}
