import type { PlaylistLength } from './relayApi';

export interface DjRequest {
    prompt: string;
    playlistLength: PlaylistLength;
}

export const PLAYLIST_LENGTHS: PlaylistLength[] = [10, 25, 50];

export const DEFAULT_DJ_REQUEST: DjRequest = { prompt: '', playlistLength: 25 };

/** A shorter result is a failure. */
export const MIN_RESULT_TRACK_COUNT = 5;
