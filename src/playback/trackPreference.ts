import type { VideoItem } from '@/domain/items';
import type {
    AudioStreamTrack,
    MediaVersion,
    StreamTrack,
    SubtitleStreamTrack,
} from '@/domain/mediaVersion';
import { isSameLanguage } from '@/utility/languages';

// By descending importance. The id only separates tracks that are otherwise identical.
const AUDIO_FIELDS = ['title', 'channelCount', 'codec', 'id'] as const;
const SUBTITLE_FIELDS = ['title', 'isHearingImpaired', 'codec', 'id'] as const;

type AudioIdentity = Pick<AudioStreamTrack, 'language' | (typeof AUDIO_FIELDS)[number]>;

type SubtitleIdentity = Pick<
    SubtitleStreamTrack,
    'language' | 'isForced' | (typeof SUBTITLE_FIELDS)[number]
>;

/** Track ids differ between files, so a choice is saved as a description of the track. */
export interface TrackPreference {
    /** Omitted until the user chooses. */
    audio?: AudioIdentity;
    /** Omitted until the user chooses; null is Off. */
    subtitle?: SubtitleIdentity | null;
}

/** The episodes of a show share one preference. */
export function getPreferenceKey(item: VideoItem): string {
    return item.type === 'episode' ? item.showId : item.id;
}

export function createAudioPreference(track: AudioStreamTrack): TrackPreference {
    const { id, language, title, codec, channelCount } = track;
    return { audio: { id, language, title, codec, channelCount } };
}

export function createSubtitlePreference(track: SubtitleStreamTrack | null): TrackPreference {
    if (track === null) {
        return { subtitle: null };
    }
    const { id, language, title, codec, isForced, isHearingImpaired } = track;
    return { subtitle: { id, language, title, codec, isForced, isHearingImpaired } };
}

/** Narrows the tracks in the identity's language by each field in turn, unless none would remain. */
function findClosestTrack<Track extends StreamTrack, Field extends keyof Track>(
    tracks: Track[],
    identity: Pick<Track, Field | 'language'>,
    fields: readonly Field[],
): Track | undefined {
    let candidates = tracks.filter(track => isSameLanguage(track.language, identity.language));
    for (const field of fields) {
        const matches = candidates.filter(track => track[field] === identity[field]);
        candidates = matches.length > 0 ? matches : candidates;
    }
    return candidates[0];
}

export function matchAudioTrack(
    { audioTracks, defaultAudioTrackId }: MediaVersion,
    { audio }: TrackPreference,
): AudioStreamTrack | null {
    return (
        (audio && findClosestTrack(audioTracks, audio, AUDIO_FIELDS)) ??
        audioTracks.find(track => track.id === defaultAudioTrackId) ??
        audioTracks.find(track => track.isDefault) ??
        audioTracks[0] ??
        null
    );
}

export function matchSubtitleTrack(
    { subtitleTracks, defaultSubtitleTrackId }: MediaVersion,
    { subtitle }: TrackPreference,
): SubtitleStreamTrack | null {
    const defaultTrack = subtitleTracks.find(track => track.id === defaultSubtitleTrackId) ?? null;
    if (subtitle === undefined) {
        return defaultTrack;
    }
    if (subtitle === null) {
        return null;
    }
    // Forced subtitles cover foreign dialogue only, so neither kind replaces the other.
    const candidates = subtitleTracks.filter(track => track.isForced === subtitle.isForced);
    const match = findClosestTrack(candidates, subtitle, SUBTITLE_FIELDS);
    return match ?? (subtitle.isForced ? null : defaultTrack);
}
