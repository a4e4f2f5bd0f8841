import type { Track } from '@/domain/items';
import type { DjRequest } from './DjRequest';
import { RELAY_LIMITS, type RelayRequest, type TrackSummary } from './relayApi';
import { truncateText } from './truncateText';

/** The relay requires a title. Only the model reads this one. */
const MISSING_TITLE = 'Untitled';

const NON_ASCII_RUN = /[^ -~]+/g;

/** The most that one UTF-16 code unit takes in UTF-8. */
const MAX_BYTES_PER_CODE_UNIT = 3;

export interface PreparedRequest {
    body: RelayRequest;
    /** By the request-local id that stands for the server's id. */
    tracksById: Map<string, Track>;
}

function formatField(text: string | null): string | undefined {
    return truncateText(text ?? '', RELAY_LIMITS.maxTextLength) || undefined;
}

function isYearValid(year: number | null): year is number {
    return year !== null && Number.isInteger(year) && year > 0 && year <= RELAY_LIMITS.maxYear;
}

function createSummary(track: Track, id: string): TrackSummary {
    return {
        id,
        title: formatField(track.title) ?? MISSING_TITLE,
        artist: formatField(track.artistName),
        album: formatField(track.albumTitle),
        genre: formatField(track.genres.join(', ')),
        year: isYearValid(track.year) ? track.year : undefined,
        playCount: Math.max(Math.round(track.playCount), 0),
    };
}

/** An upper bound of the size as an element of a JSON array. */
function estimateByteCount(value: object): number {
    const json = `${JSON.stringify(value)},`;
    const asciiLength = json.replace(NON_ASCII_RUN, '').length;
    return asciiLength + (json.length - asciiLength) * MAX_BYTES_PER_CODE_UNIT;
}

/** Builds all that leaves the phone. Long non-Latin tags can exceed the body limit, which drops the last tracks. */
export function createRelayRequest(
    { prompt, playlistLength }: DjRequest,
    tracks: Track[],
): PreparedRequest {
    const body: RelayRequest = { prompt, playlistLength, tracks: [] };
    const tracksById = new Map<string, Track>();
    let byteCount = estimateByteCount(body);
    for (const [index, track] of tracks.entries()) {
        const summary = createSummary(track, String(index + 1));
        byteCount += estimateByteCount(summary);
        if (byteCount > RELAY_LIMITS.maxBodyBytes) {
            break;
        }
        body.tracks.push(summary);
        tracksById.set(summary.id, track);
    }
    return { body, tracksById };
}
