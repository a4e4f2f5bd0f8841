import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SheetOptionRow } from '@/components/SheetOptionRow';
import type { SubtitleStreamTrack } from '@/domain/mediaVersion';
import { t } from '@/localisation';
import { formatSubtitleTrack } from '@/localisation/formatTrack';
import type { PlaybackSelection } from '@/playback/decidePlaybackMode';
import { describeSubtitleTrack } from './describeFormats';

interface SubtitleOptionsProps {
    selection: PlaybackSelection;
    onSelect(track: SubtitleStreamTrack | null): void;
}

export function SubtitleOptions({ selection, onSelect }: SubtitleOptionsProps): ReactNode {
    return (
        <View role="radiogroup" aria-label={t('player.tracks.subtitles')}>
            {[null, ...selection.version.subtitleTracks].map(track => (
                <SheetOptionRow
                    key={track?.id ?? 'off'}
                    title={formatSubtitleTrack(track)}
                    subtitle={track && describeSubtitleTrack(track)}
                    isSelected={track?.id === selection.subtitleTrack?.id}
                    onPress={() => onSelect(track)}
                />
            ))}
        </View>
    );
}
