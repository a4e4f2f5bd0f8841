import type {
    PlaylistRequest,
    TrackSummary,
} from '../../src/playlist-generator/playlist-generator';

/** The ids are `id-1` to `id-<trackCount>`. */
export function createTracks(trackCount: number): TrackSummary[] {
    return Array.from({ length: trackCount }, (_, index) => ({
        id: `id-${index + 1}`,
        title: `Varanda Azul, Part ${index + 1}`,
        artist: 'Brisa Caetano',
        album: 'Maré Mansa',
        genre: 'Bossa Nova',
        year: 2016,
        playCount: index % 7,
    }));
}

export function createPlaylistRequest(overrides: Partial<PlaylistRequest> = {}): PlaylistRequest {
    return {
        prompt: 'Rainy Sunday morning',
        playlistLength: 10,
        tracks: createTracks(20),
        ...overrides,
    };
}
