import type { Track } from '@/domain/items';

const MAX_CACHED_TRACK_COUNT = 2_000;

/** The metadata of one server's tracks, by id. The queue itself holds ids only. */
export interface TrackCache {
    /** Undefined until the track is loaded; null if the server no longer has it. */
    getTrack(trackId: string): Track | null | undefined;
    addTracks(tracks: Track[]): void;
    /** Fetches the tracks that are neither cached nor being fetched. */
    loadTracks(trackIds: string[]): Promise<void>;
    /** Resolves with the track including its sample rate, which Plex omits from list rows. */
    loadFullTrack(trackId: string): Promise<Track | null>;
    /** Always sends a request. */
    refetchTrack(trackId: string): Promise<Track | null>;
}

interface TrackCacheOptions {
    fetchTracks(trackIds: string[]): Promise<Track[]>;
    /** The track that must not be evicted. */
    getCurrentTrackId(): string | undefined;
    onChange(): void;
}

function hasSampleRate(track: Track | null | undefined): boolean {
    return typeof track?.file?.sampleRateHz === 'number';
}

export function createTrackCache({
    fetchTracks,
    getCurrentTrackId,
    onChange,
}: TrackCacheOptions): TrackCache {
    /** Oldest write first. */
    const tracksById = new Map<string, Track | null>();
    const pendingIds = new Set<string>();

    function storeTracks(tracks: [trackId: string, track: Track | null][]): void {
        for (const [trackId, track] of tracks) {
            tracksById.delete(trackId);
            tracksById.set(trackId, track);
        }
        for (const trackId of tracksById.keys()) {
            if (tracksById.size <= MAX_CACHED_TRACK_COUNT) {
                break;
            }
            if (trackId !== getCurrentTrackId()) {
                tracksById.delete(trackId);
            }
        }
        onChange();
    }

    function keepFileDetails(track: Track): Track {
        const cached = tracksById.get(track.id);
        return cached && hasSampleRate(cached) && !hasSampleRate(track)
            ? { ...track, file: cached.file }
            : track;
    }

    async function fetchAndStore(trackIds: string[]): Promise<Track[]> {
        trackIds.forEach(trackId => pendingIds.add(trackId));
        try {
            const tracks = await fetchTracks(trackIds);
            storeTracks(
                trackIds.map(trackId => [trackId, tracks.find(({ id }) => id === trackId) ?? null]),
            );
            return tracks;
        } finally {
            trackIds.forEach(trackId => pendingIds.delete(trackId));
        }
    }

    async function loadTracks(trackIds: string[]): Promise<void> {
        const missingIds = [...new Set(trackIds)].filter(
            id => !tracksById.has(id) && !pendingIds.has(id),
        );
        if (missingIds.length > 0) {
            await fetchAndStore(missingIds);
        }
    }

    async function refetchTrack(trackId: string): Promise<Track | null> {
        const [track] = await fetchAndStore([trackId]);
        return track ?? null;
    }

    async function loadFullTrack(trackId: string): Promise<Track | null> {
        const cached = tracksById.get(trackId);
        return cached && hasSampleRate(cached) ? cached : refetchTrack(trackId);
    }

    return {
        getTrack: trackId => tracksById.get(trackId),
        addTracks: tracks => storeTracks(tracks.map(track => [track.id, keepFileDetails(track)])),
        loadTracks,
        loadFullTrack,
        refetchTrack,
    };
}
