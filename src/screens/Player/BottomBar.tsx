import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Captions from 'lucide-react-native/icons/captions';
import Settings2 from 'lucide-react-native/icons/settings-2';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { t } from '@/localisation';
import { formatAudioTrack, formatSubtitleTrack } from '@/localisation/formatTrack';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { useIsCompact } from './useIsCompact';
import { usePlayer } from './PlayerContext';

// Hidden by opacity, so that the seek bar above stays under the finger.
const Row = styled.View<{ $isHidden: boolean }>`
    flex-direction: row;
    gap: ${SPACING.xl}px;
    opacity: ${({ $isHidden }) => ($isHidden ? 0 : 1)};
`;

const Spacer = styled.View`
    flex: 1;
`;

const Target = styled(Touchable)`
    min-width: ${MIN_TOUCH_SIZE}px;
    min-height: ${MIN_TOUCH_SIZE}px;
    flex-shrink: 1;
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 6px;
`;

const Caption = styled(Text)`
    flex-shrink: 1;
`;

interface BarButtonProps {
    icon: LucideIcon;
    caption: string;
    /** Read by screen readers in place of the caption. */
    label?: string;
    isCaptionHidden?: boolean;
    onPress(): void;
}

/** At large text sizes the captions do not fit, and the icons grow instead. */
function BarButton({
    icon,
    caption,
    label = caption,
    isCaptionHidden,
    onPress,
}: BarButtonProps): ReactNode {
    const isLargeText = useIsLargeText();

    return (
        <Target aria-label={label} onPress={() => onPress()}>
            <Icon icon={icon} size={isLargeText ? 30 : 20} />
            {!isLargeText && !isCaptionHidden && (
                <Caption variant="label" numberOfLines={1}>
                    {caption}
                </Caption>
            )}
        </Target>
    );
}

interface BottomBarProps {
    isHidden: boolean;
    onOpenTracks(): void;
    onOpenSettings(): void;
    onPlayNextEpisode?(): void;
}

export function BottomBar({
    isHidden,
    onOpenTracks,
    onOpenSettings,
    onPlayNextEpisode,
}: BottomBarProps): ReactNode {
    const { selection } = usePlayer().session;
    const isCompact = useIsCompact();
    const audioName = selection?.audioTrack && formatAudioTrack(selection.audioTrack);
    const subtitleName = formatSubtitleTrack(selection?.subtitleTrack ?? null);

    return (
        <Row $isHidden={isHidden}>
            {audioName ? (
                <BarButton
                    icon={AudioLines}
                    caption={audioName}
                    label={t('player.tracks.audioButton', { name: audioName })}
                    onPress={onOpenTracks}
                />
            ) : null}
            <BarButton
                icon={Captions}
                caption={selection?.subtitleTrack ? subtitleName : t('player.tracks.subtitlesOff')}
                label={t('player.tracks.subtitlesButton', { name: subtitleName })}
                onPress={onOpenTracks}
            />
            <BarButton
                icon={Settings2}
                caption={t('player.settings.button')}
                label={t('player.settings.title')}
                isCaptionHidden={isCompact}
                onPress={onOpenSettings}
            />
            <Spacer />
            {onPlayNextEpisode && (
                <BarButton
                    icon={SkipForward}
                    caption={t('player.nextEpisode.title')}
                    isCaptionHidden={isCompact}
                    onPress={onPlayNextEpisode}
                />
            )}
        </Row>
    );
}
