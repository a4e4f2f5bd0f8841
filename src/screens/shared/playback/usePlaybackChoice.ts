import { useState } from 'react';
import { isVideoItem, type ItemDetail, type VideoItem } from '@/domain/items';
import type { AudioStreamTrack, MediaVersion, SubtitleStreamTrack } from '@/domain/mediaVersion';
import type { PlaybackDecision } from '@/domain/playback';
import { decidePlaybackMode, type PlaybackSelection } from '@/playback/decidePlaybackMode';
import { resolveSelection, selectTracks } from '@/playback/resolveSelection';
import {
    createAudioPreference,
    createSubtitlePreference,
    getPreferenceKey,
    type TrackPreference,
} from '@/playback/trackPreference';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectTrackPreference, trackChosen } from '@/store/track-preferences';
import { useActiveServer } from '../servers/ActiveServerContext';
import { usePlaybackConditions } from './usePlaybackConditions';

export interface PlaybackChoice {
    item: VideoItem;
    versions: MediaVersion[];
    selection: PlaybackSelection;
    /** For the Player's route. It finds the tracks in the saved preference. */
    playerParams: { itemId: string; versionId: string };
    /** How this version would play, with the tracks that it would get. */
    getDecision(version: MediaVersion): PlaybackDecision;
    selectVersion(version: MediaVersion): void;
    selectAudioTrack(track: AudioStreamTrack): void;
    selectSubtitleTrack(track: SubtitleStreamTrack | null): void;
}

/** The version and tracks that Play would use. Null until they are known, and without a version. */
export function usePlaybackChoice(detail: ItemDetail | undefined): PlaybackChoice | null {
    const dispatch = useAppDispatch();
    const serverId = useActiveServer().id;
    const conditions = usePlaybackConditions();
    const [versionId, setVersionId] = useState<string>();
    const item = detail && isVideoItem(detail.item) ? detail.item : null;
    const key = item ? getPreferenceKey(item) : '';
    const preference = useAppSelector(state => selectTrackPreference(state, serverId, key));

    const versions = detail?.versions ?? [];
    const selection = conditions && resolveSelection(versions, versionId, preference, conditions);
    if (!item || !conditions || !selection) {
        return null;
    }

    const savePreference = (change: TrackPreference): void => {
        // Another track can make another version the default, but the user chose within this one.
        setVersionId(selection.version.id);
        dispatch(trackChosen({ serverId, key, preference: change }));
    };

    return {
        item,
        versions,
        selection,
        playerParams: { itemId: item.id, versionId: selection.version.id },
        getDecision: version => decidePlaybackMode(selectTracks(version, preference), conditions),
        selectVersion: version => setVersionId(version.id),
        selectAudioTrack: track => savePreference(createAudioPreference(track)),
        selectSubtitleTrack: track => savePreference(createSubtitlePreference(track)),
    };
}
