import type { Track } from '@/domain/items';
import type { AudioStream } from '@/media-servers/MediaServerClient';
import { MediaServerError } from '@/media-servers/MediaServerError';
import type { VerifiedConnection } from '@/media-servers/ServerConnection';
import type { TrackCache } from './createTrackCache';
import { decideAudioDelivery } from './decideAudioDelivery';
import type { MusicDependencies } from './MusicController';

export interface ResolvedTrack {
    track: Track;
    stream: AudioStream;
    /** The connection that the stream's URL was built for. */
    connection: VerifiedConnection;
}

/** Builds the stream URLs of one server's tracks. */
export interface StreamResolver {
    resolveTrack(trackId: string, options: { forcesConversion: boolean }): Promise<ResolvedTrack>;
    /** Resolves a track in advance, in place of the previous one. Null only discards that one. */
    prefetchTrack(trackId: string | null): void;
    /** Hands over the prefetched track, if it is this one and its URL is still valid. */
    takePrefetchedTrack(trackId: string): ResolvedTrack | null;
    /** False once the server's address or token differs from the one in the stream's URL. */
    isUrlValid(resolved: ResolvedTrack): boolean;
    closeStream(resolved: ResolvedTrack): void;
}

interface Prefetch {
    trackId: string;
    resolved: ResolvedTrack | null;
}

export function createStreamResolver(
    serverId: string,
    tracks: TrackCache,
    { getClient, getConnection, getDeviceCapabilities }: MusicDependencies,
): StreamResolver {
    const { playback } = getClient(serverId);
    const serverConnection = getConnection(serverId);
    let prefetch: Prefetch | null = null;

    const resolveTrack: StreamResolver['resolveTrack'] = async (trackId, { forcesConversion }) => {
        const [track, capabilities] = await Promise.all([
            tracks.loadFullTrack(trackId),
            getDeviceCapabilities(),
        ]);
        if (!track?.file) {
            throw new MediaServerError('notFound', `The server has no file for trackId ${trackId}`);
        }
        const connection = await serverConnection.connect();
        const delivery = forcesConversion
            ? 'converted'
            : decideAudioDelivery(track.file, capabilities);
        return { track, connection, stream: await playback.openAudioStream(track, delivery) };
    };

    function isUrlValid({ connection }: ResolvedTrack): boolean {
        const verified = serverConnection.getVerifiedConnection();
        return (
            verified?.baseUrl === connection.baseUrl &&
            verified.credentials.serverToken === connection.credentials.serverToken
        );
    }

    function closeStream({ stream }: ResolvedTrack): void {
        // If this fails, the server ends the transcode after its own idle timeout.
        void Promise.allSettled([playback.closeStream(stream.session)]);
    }

    function discardPrefetch(): void {
        if (prefetch?.resolved) {
            closeStream(prefetch.resolved);
        }
        prefetch = null;
    }

    async function runPrefetch(request: Prefetch): Promise<void> {
        const resolved = await resolveTrack(request.trackId, { forcesConversion: false });
        if (prefetch === request) {
            request.resolved = resolved;
        } else {
            closeStream(resolved);
        }
    }

    function prefetchTrack(trackId: string | null): void {
        if (
            prefetch?.trackId === trackId &&
            (!prefetch.resolved || isUrlValid(prefetch.resolved))
        ) {
            return;
        }
        discardPrefetch();
        if (trackId !== null) {
            prefetch = { trackId, resolved: null };
            // A failure recurs, and is reported, when the track's turn comes.
            void Promise.allSettled([runPrefetch(prefetch)]);
        }
    }

    function takePrefetchedTrack(trackId: string): ResolvedTrack | null {
        const resolved = prefetch?.trackId === trackId ? prefetch.resolved : null;
        if (!resolved || !isUrlValid(resolved)) {
            discardPrefetch();
            return null;
        }
        prefetch = null;
        return resolved;
    }

    return { resolveTrack, prefetchTrack, takePrefetchedTrack, isUrlValid, closeStream };
}
