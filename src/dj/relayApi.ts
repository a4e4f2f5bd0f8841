import type { components } from './relayApi.generated';

type Schemas = components['schemas'];

export type RelayRequest = Schemas['BuildPlaylistRequestDto'];

export type RelayResponse = Schemas['BuildPlaylistResponseDto'];

export type TrackSummary = Schemas['TrackSummary'];

export type PlaylistLength = RelayRequest['playlistLength'];

/** The relay's limits, which the generated types cannot express. */
export const RELAY_LIMITS = {
    minPromptLength: 3,
    maxPromptLength: 200,
    maxTrackCount: 2_000,
    maxTextLength: 100,
    maxYear: 9_999,
    maxBodyBytes: 2 * 1024 * 1024,
};
