import AudioLines from 'lucide-react-native/icons/audio-lines';
import Captions from 'lucide-react-native/icons/captions';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ButtonRow } from '@/components/ButtonRow';
import { useSheet } from '@/components/useSheet';
import { t } from '@/localisation';
import { formatSubtitleTrack } from '@/localisation/formatTrack';
import { formatVersionName } from '@/localisation/formatVideo';
import { AudioSheet } from '../shared/playback/AudioSheet';
import { SubtitleSheet } from '../shared/playback/SubtitleSheet';
import type { PlaybackChoice } from '../shared/playback/usePlaybackChoice';
import { VersionSheet } from '../shared/playback/VersionSheet';
import { formatAudioChoice } from './detailText';
import { PickerButton } from './PickerButton';

export function PlaybackPickers({ choice }: { choice: PlaybackChoice }): ReactNode {
    const versionSheet = useSheet();
    const audioSheet = useSheet();
    const subtitleSheet = useSheet();
    const { version, audioTrack, subtitleTrack } = choice.selection;
    // Off is an option too.
    const subtitleOptionCount = version.subtitleTracks.length + 1;

    return (
        <View>
            <ButtonRow>
                <PickerButton
                    icon={Layers}
                    label={t('player.tracks.version')}
                    value={formatVersionName(version)}
                    optionCount={choice.versions.length}
                    onPress={versionSheet.open}
                />
                <PickerButton
                    icon={AudioLines}
                    label={t('player.tracks.audio')}
                    value={formatAudioChoice(audioTrack)}
                    optionCount={version.audioTracks.length}
                    onPress={audioSheet.open}
                />
                <PickerButton
                    icon={Captions}
                    label={t('player.tracks.subtitles')}
                    value={formatSubtitleTrack(subtitleTrack)}
                    optionCount={subtitleOptionCount}
                    onPress={subtitleSheet.open}
                />
            </ButtonRow>
            <VersionSheet choice={choice} {...versionSheet.props} />
            <AudioSheet choice={choice} {...audioSheet.props} />
            <SubtitleSheet choice={choice} {...subtitleSheet.props} />
        </View>
    );
}
