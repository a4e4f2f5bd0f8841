import { useEffect, useState } from 'react';
import type { DeviceCapabilities } from '@/domain/deviceCapabilities';
import { isVideoItem, type ItemDetail, type VideoItem } from '@/domain/items';
import type { AudioStreamTrack, MediaVersion, SubtitleStreamTrack } from '@/domain/mediaVersion';
import type { PlaybackDecision } from '@/domain/playback';
import { usePlatform } from '@/platform/PlatformContext';
import {
    decidePlaybackMode,
    type PlaybackConditions,
    type PlaybackSelection,
} from '@/playback/decidePlaybackMode';
import { resolveSelection, selectTracks } from '@/playback/resolveSelection';
import {
    createAudioPreference,
    createSubtitlePreference,
    getPreferenceKey,
    type TrackPreference,
} from '@/playback/trackPreference';
import { selectConnectionType } from '@/store/connections';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';
import { selectTrackPreference, trackChosen } from '@/store/track-preferences';
import { getPlaybackConditions } from '@/store/video/getPlaybackConditions';
import { useActiveClient, useActiveServer } from '../servers/ActiveServerContext';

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

/** Null until the device has reported its capabilities. */
export function usePlaybackConditions(): PlaybackConditions | null {
    const { getDeviceCapabilities } = usePlatform();
    const server = useActiveServer();
    const client = useActiveClient();
    const settings = useAppSelector(selectSettings);
    const verifiedType = useAppSelector(state => selectConnectionType(state, server.id));
    const [capabilities, setCapabilities] = useState<DeviceCapabilities | null>(null);

    useEffect(() => {
        void getDeviceCapabilities().then(setCapabilities);
    }, [getDeviceCapabilities]);

    const lastType = server.addresses.find(({ url }) => url === server.activeUrl)?.type;
    const connectionType = verifiedType ?? lastType ?? 'remote';
    return capabilities && getPlaybackConditions(client, capabilities, connectionType, settings);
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
