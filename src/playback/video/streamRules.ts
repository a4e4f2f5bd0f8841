import type { SubtitleStreamTrack } from '@/domain/mediaVersion';
import type { PlaybackDecision } from '@/domain/playback';
import type { SubtitleDelivery } from '@/media-servers/MediaServerClient';
import type { VideoProps } from '@/platform/components';
import { isSameLanguage } from '@/utility/languages';
import {
    decidePlaybackMode,
    type PlaybackConditions,
    type PlaybackSelection,
} from '../decidePlaybackMode';
import type { ActiveStream, PlaybackSession } from './playbackSession';

type PlayerLimits = Pick<PlaybackSession, 'hasPlayerRejectedVideo' | 'canPlayerSelectAudio'>;

/** Adds to the decision what the player has revealed about this file. */
export function decideStream(
    selection: PlaybackSelection,
    conditions: PlaybackConditions,
    { hasPlayerRejectedVideo, canPlayerSelectAudio }: PlayerLimits,
): PlaybackDecision {
    const decision = decidePlaybackMode(selection, conditions);
    if (hasPlayerRejectedVideo && decision.mode !== 'transcode') {
        return { mode: 'transcode', reason: 'directPlayFailed' };
    }
    if (!canPlayerSelectAudio && decision.mode === 'direct') {
        return { mode: 'remux', reason: 'audioTrackUnavailable' };
    }
    return decision;
}

/** The player selects by ordinal, which is wrong once it has dropped a track that it cannot read. */
export function isAudioSelectionLost({
    stream,
    selection,
    playerTracks,
}: PlaybackSession): boolean {
    if (stream?.decision.mode !== 'direct' || !selection?.audioTrack || !playerTracks) {
        return false;
    }
    const embeddedTracks = selection.version.audioTracks.filter(
        track => track.embeddedIndex !== null,
    );
    if (playerTracks.audioTrackCount === null) {
        return selection.audioTrack.embeddedIndex !== 0;
    }
    return embeddedTracks.length > 1 && playerTracks.audioTrackCount !== embeddedTracks.length;
}

/** How the subtitle reaches the screen without the server changing the stream. */
export function getClientSubtitleDelivery(
    track: SubtitleStreamTrack | null,
    { canFetchSubtitle }: PlaybackConditions,
): SubtitleDelivery {
    if (track === null) {
        return 'none';
    }
    return canFetchSubtitle(track) ? 'text' : 'embedded';
}

/** Whether `stream` can serve the selection. An HLS stream has one audio track and one subtitle. */
export function canReuseStream(
    stream: ActiveStream,
    selection: PlaybackSelection,
    limits: PlayerLimits,
): boolean {
    const decision = decideStream(selection, stream.conditions, limits);
    if (decision.mode !== stream.requestedDecision.mode) {
        return false;
    }
    if (stream.decision.mode === 'direct') {
        return true;
    }
    const deliveries = [
        stream.subtitleDelivery,
        getClientSubtitleDelivery(selection.subtitleTrack, stream.conditions),
    ];
    return (
        stream.session.audioTrackId === (selection.audioTrack?.id ?? null) &&
        deliveries.every(delivery => delivery === 'none' || delivery === 'text')
    );
}

export function getPlayerAudioTrack({
    stream,
    selection,
}: PlaybackSession): VideoProps['selectedAudioTrack'] {
    const isDirect = stream?.decision.mode === 'direct';
    return { type: 'index', value: isDirect ? (selection?.audioTrack?.embeddedIndex ?? 0) : 0 };
}

/** Selects by the player's own spelling of the language, since Android ignores an index above 0. */
export function getPlayerTextTrack({
    stream,
    selection,
    playerTracks,
}: PlaybackSession): VideoProps['selectedTextTrack'] {
    const delivery = stream?.subtitleDelivery;
    if (!selection?.subtitleTrack || (delivery !== 'embedded' && delivery !== 'hls')) {
        return { type: 'disabled' };
    }
    const { language } = selection.subtitleTrack;
    const textTracks = playerTracks?.textTracks ?? [];
    const match =
        textTracks.find(track => isSameLanguage(track.language ?? null, language)) ??
        (delivery === 'hls' ? textTracks[0] : undefined);
    if (match?.title && !match.language) {
        return { type: 'title', value: match.title };
    }
    const value = match?.language ?? language;
    return value ? { type: 'language', value } : { type: 'disabled' };
}
