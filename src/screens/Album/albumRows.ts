import type { Track } from '@/domain/items';
import { formatTrackBadge } from '../shared/music/trackLabels';

export type AlbumRow =
    | { type: 'disc'; discNumber: number }
    | {
          type: 'track';
          track: Track;
          /** The index among the album's tracks. */
          trackIndex: number;
          /** Null where it equals the album's. */
          badge: string | null;
          artistName: string | null;
      };

/** Bitrates vary between the tracks of one lossy encode, which does not make them another format. */
function getFormatKey({ file }: Track): string {
    return [file?.codec, file?.bitDepth, file?.sampleRateHz].join();
}

/** The first track in the album's most common format. */
function findTypicalTrack(tracks: Track[]): Track | undefined {
    const counts = new Map<string, number>();
    for (const formatKey of tracks.map(getFormatKey)) {
        counts.set(formatKey, (counts.get(formatKey) ?? 0) + 1);
    }
    const highestCount = Math.max(...counts.values());
    return tracks.find(track => counts.get(getFormatKey(track)) === highestCount);
}

export function getAlbumBadge(tracks: Track[]): string | null {
    const typicalTrack = findTypicalTrack(tracks);
    return typicalTrack ? formatTrackBadge(typicalTrack) : null;
}

/** Takes tracks in disc order. An album of several discs gets a header for each. */
export function createAlbumRows(tracks: Track[], albumArtistName: string | null): AlbumRow[] {
    const typicalTrack = findTypicalTrack(tracks);
    const discNumbers = tracks.map(track => track.discNumber ?? 1);
    const hasSeveralDiscs = new Set(discNumbers).size > 1;

    return tracks.flatMap((track, trackIndex): AlbumRow[] => {
        const discNumber = track.discNumber ?? 1;
        const isTypical = typicalTrack && getFormatKey(track) === getFormatKey(typicalTrack);
        const row: AlbumRow = {
            type: 'track',
            track,
            trackIndex,
            badge: isTypical ? null : formatTrackBadge(track),
            artistName: track.artistName === albumArtistName ? null : track.artistName,
        };
        const startsDisc = hasSeveralDiscs && discNumber !== discNumbers[trackIndex - 1];
        return startsDisc ? [{ type: 'disc', discNumber }, row] : [row];
    });
}
