import type { Track } from '@/domain/items';
import type { MediaServerClient } from '@/media-servers/MediaServerClient';
import { throwIfCancelled } from '@/media-servers/MediaServerError';
import { createRelayRequest } from './createRelayRequest';
import { DjError } from './DjError';
import { MIN_RESULT_TRACK_COUNT, type DjRequest } from './DjRequest';
import { requestTrackIds, type RelayOptions } from './requestTrackIds';
import { sampleTracks } from './sampleTracks';

interface BuildOptions extends RelayOptions {
    client: MediaServerClient;
    /** Called just before the relay request, with the number of tracks in it. */
    onSampled(trackCount: number): void;
}

/** Rejects with a `DjError`, or with the media server's error. */
export async function buildPlaylist(
    request: DjRequest,
    { client, onSampled, ...relayOptions }: BuildOptions,
): Promise<Track[]> {
    const sample = await sampleTracks(client, request.prompt, relayOptions.signal);
    throwIfCancelled(relayOptions.signal);
    if (sample.length < MIN_RESULT_TRACK_COUNT) {
        throw new DjError('libraryTooSmall', `The music libraries hold ${sample.length} tracks`);
    }

    const { body, tracksById } = createRelayRequest(request, sample);
    onSampled(body.tracks.length);
    const trackIds = await requestTrackIds(body, relayOptions);

    const tracks = [...new Set(trackIds)].flatMap(id => tracksById.get(id) ?? []);
    if (tracks.length < MIN_RESULT_TRACK_COUNT) {
        throw new DjError('tooFewResults', `The relay returned ${tracks.length} valid ids`);
    }
    return tracks.slice(0, request.playlistLength);
}
