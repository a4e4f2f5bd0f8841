import type { LucideIcon } from 'lucide-react-native';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Film from 'lucide-react-native/icons/film';
import ListMusic from 'lucide-react-native/icons/list-music';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ImagePath, MediaItem } from '@/domain/items';
import { RADIUS } from '@/theme/layout';
import { Icon } from './Icon';
import { ServerImage } from './ServerImage';

const PLACEHOLDER_ICONS: Record<MediaItem['type'], LucideIcon> = {
    movie: Film,
    show: Tv,
    season: Tv,
    episode: Tv,
    artist: MicVocal,
    album: Disc3,
    track: Music,
    playlist: ListMusic,
};

const Frame = styled.View`
    flex: 1;
    align-items: center;
    justify-content: center;
    overflow: hidden;
    background-color: ${({ theme }) => theme.colors.surface};
`;

interface ArtworkProps {
    path: ImagePath | null;
    width: number;
    height?: number;
    radius?: number;
    /** Selects the icon that stands in for missing artwork. */
    type?: MediaItem['type'];
    hasShadow?: boolean;
    /** Overlays, positioned absolutely and clipped to the corners. */
    children?: ReactNode;
    style?: StyleProp<ViewStyle>;
}

export function Artwork({
    path,
    width,
    height = width,
    radius = RADIUS.md,
    type,
    hasShadow = false,
    children,
    style,
}: ArtworkProps): ReactNode {
    const { shadows } = useTheme();
    const iconSize = Math.round(Math.min(Math.max(Math.min(width, height) / 4, 18), 56));
    const placeholder = type && (
        <Icon
            icon={PLACEHOLDER_ICONS[type]}
            size={iconSize}
            color="textSecondary"
            strokeWidth={1.6}
        />
    );

    return (
        <View
            style={[
                { width, height, borderRadius: radius },
                hasShadow && { boxShadow: shadows.artwork },
                style,
            ]}
        >
            <Frame style={{ borderRadius: radius }}>
                {path === null ? (
                    placeholder
                ) : (
                    <ServerImage path={path} width={width} fallback={placeholder} />
                )}
                {children}
            </Frame>
        </View>
    );
}
