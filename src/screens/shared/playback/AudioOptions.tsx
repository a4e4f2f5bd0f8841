import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SheetNote } from '@/components/SheetNote';
import { SheetOptionRow } from '@/components/SheetOptionRow';
import type { AudioStreamTrack } from '@/domain/mediaVersion';
import { t } from '@/localisation';
import { formatTrackName } from '@/localisation/formatTrack';
import type { PlaybackSelection } from '@/playback/decidePlaybackMode';
import { describeAudioTrack } from './describeFormats';

interface AudioOptionsProps {
    selection: PlaybackSelection;
    onSelect(track: AudioStreamTrack): void;
}

export function AudioOptions({ selection, onSelect }: AudioOptionsProps): ReactNode {
    const { audioTracks } = selection.version;

    if (audioTracks.length === 0) {
        return <SheetNote>{t('player.tracks.noAudio')}</SheetNote>;
    }

    return (
        <View role="radiogroup" aria-label={t('player.tracks.audio')}>
            {audioTracks.map(track => (
                <SheetOptionRow
                    key={track.id}
                    title={formatTrackName(track)}
                    subtitle={describeAudioTrack(track)}
                    isSelected={track.id === selection.audioTrack?.id}
                    onPress={() => onSelect(track)}
                />
            ))}
        </View>
    );
}
