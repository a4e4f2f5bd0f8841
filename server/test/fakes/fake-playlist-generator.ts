import type {
    PlaylistGenerator,
    PlaylistRequest,
} from '../../src/playlist-generator/playlist-generator';

/** Returns a fixed list, and records each request. */
export class FakePlaylistGenerator implements PlaylistGenerator {
    readonly requests: PlaylistRequest[] = [];

    constructor(private readonly trackIds = ['id-3', 'id-1', 'id-2']) {}

    generatePlaylist(request: PlaylistRequest): Promise<string[]> {
        this.requests.push(request);
        return Promise.resolve(this.trackIds);
    }
}
