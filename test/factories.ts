import { DEFAULT_TIMEOUTS, type Timeouts } from '@/AppConfig';
import type { Album, Episode, Movie, Show, Track } from '@/domain/items';
import type {
    AudioStreamTrack,
    MediaVersion,
    SubtitleStreamTrack,
    VideoFormat,
} from '@/domain/mediaVersion';
import type { Progress } from '@/domain/progress';
import type { Server } from '@/domain/server';
import type { DeviceInfo } from '@/platform/PlatformServices';

export const TEST_DEVICE: DeviceInfo = {
    name: 'Test phone',
    model: 'iPhone16,1',
    osName: 'iOS',
    osVersion: '26.0',
    appVersion: '1.0.0',
};

/** Polls are fast. Deadlines are long, so that a busy machine does not look like a dead server. */
export const TEST_TIMEOUTS: Timeouts = {
    ...DEFAULT_TIMEOUTS,
    localProbeMs: 30_000,
    remoteProbeMs: 30_000,
    requestMs: 30_000,
    reconnectIntervalMs: 200,
    signInPollIntervalMs: 100,
};

const ITEM_BASE = { year: 2020, addedAt: null, posterPath: null, backdropPath: null };

function createItemBase(id: string, title: string) {
    return { ...ITEM_BASE, id, title, sortTitle: title.toLowerCase() };
}

export function createServer(overrides: Partial<Server> = {}): Server {
    return {
        id: 'server-1',
        kind: 'jellyfin',
        name: 'Living Room',
        machineId: 'machine-1',
        clientId: 'client-1',
        addresses: [],
        activeUrl: null,
        userId: 'user-1',
        userName: 'ana',
        isPinProtected: false,
        tokenRef: 'token-ref-1',
        addedAt: 0,
        lastReachableAt: null,
        status: 'online',
        ...overrides,
    };
}

export function createProgress(overrides: Partial<Progress> = {}): Progress {
    return { positionMs: 0, durationMs: 600_000, isWatched: false, updatedAt: null, ...overrides };
}

export function createMovie(overrides: Partial<Movie> = {}): Movie {
    const base = createItemBase('movie-1', overrides.title ?? 'Movie');
    return { ...base, type: 'movie', progress: createProgress(), ...overrides };
}

export function createShow(overrides: Partial<Show> = {}): Show {
    const base = createItemBase('show-1', overrides.title ?? 'Show');
    return {
        ...base,
        type: 'show',
        seasonCount: 1,
        unwatchedCount: 1,
        isWatched: false,
        ...overrides,
    };
}

export function createEpisode(overrides: Partial<Episode> = {}): Episode {
    return {
        ...createItemBase('episode-1', overrides.title ?? 'Episode'),
        type: 'episode',
        showId: 'show-1',
        showTitle: 'Show',
        seasonId: 'season-1',
        seasonNumber: 1,
        episodeNumber: 1,
        overview: null,
        stillPath: null,
        progress: createProgress(),
        ...overrides,
    };
}

export function createAlbum(overrides: Partial<Album> = {}): Album {
    const base = createItemBase('album-1', overrides.title ?? 'Album');
    return { ...base, type: 'album', artistId: 'artist-1', artistName: 'Artist', ...overrides };
}

export function createTrack(overrides: Partial<Track> = {}): Track {
    const id = overrides.id ?? 'track-1';
    return {
        ...createItemBase(id, overrides.title ?? 'Track'),
        type: 'track',
        albumId: 'album-1',
        albumTitle: 'Album',
        artistId: 'artist-1',
        artistName: 'Artist',
        discNumber: 1,
        trackNumber: 1,
        durationMs: 180_000,
        genres: [],
        playCount: 0,
        isFavorite: false,
        file: {
            id,
            path: `/files/${id}.flac`,
            container: 'flac',
            codec: 'flac',
            bitrateKbps: 900,
            bitDepth: 16,
            sampleRateHz: 44_100,
        },
        ...overrides,
    };
}

export function createVideoFormat(overrides: Partial<VideoFormat> = {}): VideoFormat {
    return {
        codec: 'h264',
        codecTag: 'avc1',
        width: 1920,
        height: 1080,
        bitDepth: 8,
        isInterlaced: false,
        hdr: 'none',
        baseLayerHdr: 'none',
        ...overrides,
    };
}

export function createAudioTrack(overrides: Partial<AudioStreamTrack> = {}): AudioStreamTrack {
    return {
        kind: 'audio',
        id: '1',
        embeddedIndex: 0,
        codec: 'aac',
        language: 'eng',
        title: null,
        isDefault: true,
        channelCount: 2,
        profile: null,
        ...overrides,
    };
}

export function createSubtitleTrack(
    overrides: Partial<SubtitleStreamTrack> = {},
): SubtitleStreamTrack {
    return {
        kind: 'subtitle',
        id: '2',
        embeddedIndex: 0,
        codec: 'srt',
        language: 'eng',
        title: null,
        isDefault: false,
        isBitmap: false,
        isForced: false,
        isHearingImpaired: false,
        ...overrides,
    };
}

export function createMediaVersion(overrides: Partial<MediaVersion> = {}): MediaVersion {
    return {
        id: 'version-1',
        index: 0,
        name: null,
        fileId: 'file-1',
        filePath: '/files/movie.mp4',
        container: 'mp4',
        bitrateKbps: 3_000,
        sizeBytes: null,
        durationMs: 600_000,
        video: createVideoFormat(),
        audioTracks: [createAudioTrack()],
        subtitleTracks: [],
        defaultAudioTrackId: '1',
        defaultSubtitleTrackId: null,
        previewThumbnails: null,
        ...overrides,
    };
}
