import type { Track } from '@/domain/items';
import { t } from '@/localisation';
import { formatAudioBadge } from '@/localisation/formatAudio';
import { formatKnownRuntime } from '@/localisation/formatDuration';
import { joinParts } from '@/localisation/formatItem';
import { formatCount, formatNumber } from '@/localisation/formatNumber';
import { MAX_QUEUE_LENGTH } from '@/playback/music/queue';

/** Undefined is a track that is loading, and null one that the server no longer has. */
export function formatTrackTitle(track: Track | null | undefined): string {
    return track?.title ?? t(track === null ? 'music.unavailableTrack' : 'common.loading');
}

export function formatTrackArtist(track: Track | null | undefined): string | null {
    return track ? (track.artistName ?? t('music.unknownArtist')) : null;
}

export function formatTrackBadge({ file }: Track): string | null {
    return file && formatAudioBadge(file);
}

/** For example "7 tracks · 42 min". */
export function formatTrackTotals(trackCount: number, durationMs: number | null): string {
    return joinParts([formatCount('track', trackCount), formatKnownRuntime(durationMs)]);
}

export function formatQueueLimit(): string {
    return t('music.toasts.queueFull', { limit: formatNumber(MAX_QUEUE_LENGTH) });
}

export function sumDurations(tracks: Track[]): number {
    return tracks.reduce((totalMs, track) => totalMs + track.durationMs, 0);
}
