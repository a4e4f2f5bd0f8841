export interface TrackSummary {
    id: string;
    title: string;
    artist?: string;
    album?: string;
    genre?: string;
    year?: number;
    playCount: number;
}

export interface PlaylistRequest {
    prompt: string;
    playlistLength: number;
    /** The most relevant first. */
    tracks: TrackSummary[];
}

/** An abstract class, so that it is also the injection token. */
export abstract class PlaylistGenerator {
    /** Resolves with track ids in playing order. The caller removes unknown and repeated ids. */
    abstract generatePlaylist(request: PlaylistRequest, signal: AbortSignal): Promise<string[]>;
}
