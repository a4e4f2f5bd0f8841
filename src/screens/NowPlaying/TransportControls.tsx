import Repeat from 'lucide-react-native/icons/repeat';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '@/components/IconButton';
import { t } from '@/localisation';
import type { Queue, RepeatMode } from '@/playback/music/queue';
import { PlayPauseButton } from '../shared/music/PlayPauseButton';
import { useMusicController } from '../shared/music/useMusicState';
import { useIsOnline } from '../shared/servers/ActiveServerContext';
import { ToggleButton } from './ToggleButton';

const NEXT_REPEAT_MODES: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' };

const Row = styled.View`
    margin: 0 -10px;
    flex-direction: row;
    align-items: center;
    justify-content: space-between;
`;

export function TransportControls({
    queue: { repeatMode, unshuffledIds },
}: {
    queue: Queue;
}): ReactNode {
    const controller = useMusicController();
    const isShuffled = unshuffledIds !== null;
    const skipButtonProps = {
        variant: 'plain',
        size: 56,
        iconSize: 30,
        isFilled: true,
        isDisabled: !useIsOnline(),
    } as const;

    return (
        <Row>
            <ToggleButton
                icon={Shuffle}
                label={t('common.shuffle')}
                isOn={isShuffled}
                onPress={() => controller.setShuffled(!isShuffled)}
            />
            <IconButton
                {...skipButtonProps}
                icon={SkipBack}
                label={t('nowPlaying.previousTrack')}
                onPress={controller.skipToPrevious}
            />
            <PlayPauseButton size={68} iconSize={48} />
            <IconButton
                {...skipButtonProps}
                icon={SkipForward}
                label={t('music.nextTrack')}
                onPress={controller.skipToNext}
            />
            <ToggleButton
                icon={repeatMode === 'one' ? Repeat1 : Repeat}
                label={t(`nowPlaying.repeat.${repeatMode}`)}
                isOn={repeatMode !== 'off'}
                onPress={() => controller.setRepeatMode(NEXT_REPEAT_MODES[repeatMode])}
            />
        </Row>
    );
}
