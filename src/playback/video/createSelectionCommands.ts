import type { PlaybackSelection } from '../decidePlaybackMode';
import { selectTracks } from '../resolveSelection';
import {
    createAudioPreference,
    createSubtitlePreference,
    type TrackPreference,
} from '../trackPreference';
import type { StreamManager } from './createStreamManager';
import { isStreamCurrent } from './playbackSession';
import { canReuseStream, getClientSubtitleDelivery, isAudioSelectionLost } from './streamRules';
import type { PlaybackContext, VideoController } from './VideoController';

type SelectionCommands = Pick<
    VideoController,
    'selectVersion' | 'selectAudioTrack' | 'selectSubtitleTrack' | 'selectQuality'
>;

/** Each command keeps the position, and requests a new stream only if the current one cannot serve. */
export function createSelectionCommands(
    { getSession, dispatch, getTrackPreference, saveTrackPreference }: PlaybackContext,
    streams: StreamManager,
): SelectionCommands {
    function applySelection(selection: PlaybackSelection): void {
        dispatch({ type: 'tracksSelected', selection });
        if (isAudioSelectionLost(getSession())) {
            dispatch({ type: 'audioSelectionRejected' });
        }
        const session = getSession();
        const { stream } = session;
        if (stream && isStreamCurrent(session) && canReuseStream(stream, selection, session)) {
            dispatch({
                type: 'subtitleDeliveryChanged',
                subtitleDelivery: getClientSubtitleDelivery(
                    selection.subtitleTrack,
                    stream.conditions,
                ),
            });
            streams.getReports()?.reportTracks(selection);
        } else {
            streams.open();
        }
    }

    function changeTracks(changes: Partial<PlaybackSelection>, preference: TrackPreference): void {
        const { item, selection } = getSession();
        if (!item || !selection) {
            return;
        }
        saveTrackPreference(item, preference);
        const changed = { ...selection, ...changes };
        if (
            changed.audioTrack?.id !== selection.audioTrack?.id ||
            changed.subtitleTrack?.id !== selection.subtitleTrack?.id
        ) {
            applySelection(changed);
        }
    }

    return {
        selectAudioTrack: audioTrack =>
            changeTracks({ audioTrack }, createAudioPreference(audioTrack)),

        selectSubtitleTrack: subtitleTrack =>
            changeTracks({ subtitleTrack }, createSubtitlePreference(subtitleTrack)),

        selectVersion(version) {
            const { item } = getSession();
            if (item) {
                const selection = selectTracks(version, getTrackPreference(item));
                dispatch({ type: 'versionSelected', selection });
                streams.open();
            }
        },

        selectQuality(quality) {
            if (quality !== getSession().quality) {
                dispatch({ type: 'qualitySelected', quality });
                streams.open();
            }
        },
    };
}
