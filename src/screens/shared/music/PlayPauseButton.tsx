import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Touchable } from '@/components/Touchable';
import { t } from '@/localisation';
import { useIsOnline } from '../servers/ActiveServerContext';
import { useMusicController, useMusicState } from './useMusicState';

const Target = styled(Touchable)<{ $size: number }>`
    width: ${({ $size }) => $size}px;
    height: ${({ $size }) => $size}px;
    align-items: center;
    justify-content: center;
    opacity: ${({ disabled }) => (disabled ? 0.4 : 1)};
`;

interface PlayPauseButtonProps {
    size: number;
    iconSize: number;
}

export function PlayPauseButton({ size, iconSize }: PlayPauseButtonProps): ReactNode {
    const controller = useMusicController();
    const status = useMusicState(state => state.status);
    const isOnline = useIsOnline();
    const isPaused = status === 'paused';

    return (
        <Target
            $size={size}
            aria-label={t(isPaused ? 'common.play' : 'music.pause')}
            aria-busy={status === 'buffering'}
            disabled={isPaused && !isOnline}
            onPress={isPaused ? controller.play : controller.pause}
        >
            {status === 'buffering' ? (
                <Spinner size={iconSize * 0.8} color="textPrimary" />
            ) : (
                <Icon icon={isPaused ? Play : Pause} size={iconSize} strokeWidth={1} isFilled />
            )}
        </Target>
    );
}
