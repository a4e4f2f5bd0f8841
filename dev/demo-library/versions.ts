import { VIDEO_CLIPS } from './clips';
import { DEMO_ITEMS } from './demoItems';
import type { DemoAudioTrack, DemoSubtitleTrack, DemoVersion, DemoVideoFormat } from './model';

export type VersionTemplate = Omit<DemoVersion, 'id' | 'sizeBytes'>;

export type VersionTemplates = [VersionTemplate, ...VersionTemplate[]];

const ENGLISH = { name: 'English', tag: 'en', code: 'eng' } as const;
const SPANISH = { name: 'Spanish', tag: 'es', code: 'spa' } as const;
const FRENCH = { name: 'French', tag: 'fr', code: 'fra' } as const;

const H264: DemoVideoFormat = {
    codec: 'h264',
    codecTag: 'avc1',
    width: 1920,
    height: 1080,
    bitDepth: 8,
    hdr: 'none',
};
const HEVC: DemoVideoFormat = { ...H264, codec: 'hevc', codecTag: 'hvc1' };
const HDR10: DemoVideoFormat = { ...HEVC, width: 3840, height: 2160, bitDepth: 10, hdr: 'hdr10' };

const STEREO: DemoAudioTrack = {
    codec: 'aac',
    language: ENGLISH,
    channelCount: 2,
    isAtmos: false,
    isDefault: true,
};
const ATMOS: DemoAudioTrack = { ...STEREO, codec: 'eac3', channelCount: 6, isAtmos: true };

const ENGLISH_SRT: DemoSubtitleTrack = { codec: 'srt', language: ENGLISH, isExternal: true };
const SPANISH_SRT: DemoSubtitleTrack = { ...ENGLISH_SRT, language: SPANISH };
const FRENCH_EMBEDDED: DemoSubtitleTrack = {
    codec: 'mov_text',
    language: FRENCH,
    isExternal: false,
};

export const PLAIN_VERSION: VersionTemplate = {
    name: '1080p',
    container: 'mp4',
    bitrateKbps: 3200,
    video: H264,
    audioTracks: [STEREO],
    subtitleTracks: [],
    clip: VIDEO_CLIPS.nature,
};

const SUBTITLED_VERSION: VersionTemplate = { ...PLAIN_VERSION, subtitleTracks: [ENGLISH_SRT] };

const SPACE_VERSION: VersionTemplate = { ...SUBTITLED_VERSION, clip: VIDEO_CLIPS.space };

const HDR10_VERSION: VersionTemplate = {
    ...SUBTITLED_VERSION,
    name: '4K HDR',
    bitrateKbps: 38_000,
    video: HDR10,
    audioTracks: [ATMOS],
};

const MKV_VERSION: VersionTemplate = {
    ...PLAIN_VERSION,
    container: 'mkv',
    bitrateKbps: 14_000,
    video: { ...H264, codecTag: null },
    audioTracks: [
        { ...ATMOS, codec: 'truehd', channelCount: 8 },
        { ...STEREO, codec: 'ac3', language: FRENCH, channelCount: 6, isDefault: false },
    ],
    subtitleTracks: [
        { codec: 'pgs', language: ENGLISH, isExternal: false },
        { ...SPANISH_SRT, isExternal: false },
    ],
};

const MOVIE_VERSIONS: Record<string, VersionTemplates> = {
    [DEMO_ITEMS.directPlayMovie.title]: [SPACE_VERSION],
    [DEMO_ITEMS.hevcMovie.title]: [{ ...SUBTITLED_VERSION, video: HEVC }],
    [DEMO_ITEMS.highBitrateMovie.title]: [{ ...SPACE_VERSION, bitrateKbps: 20_000 }],
    [DEMO_ITEMS.hdr10Movie.title]: [HDR10_VERSION],
    [DEMO_ITEMS.dolbyVisionMovie.title]: [
        {
            ...HDR10_VERSION,
            name: '4K Dolby Vision',
            video: { ...HDR10, codecTag: 'dvh1', hdr: 'dv5' },
        },
    ],
    [DEMO_ITEMS.mkvMovie.title]: [MKV_VERSION],
    [DEMO_ITEMS.multiVersionMovie.title]: [
        { ...HDR10_VERSION, clip: VIDEO_CLIPS.space },
        { ...SPACE_VERSION, bitrateKbps: 9000 },
        { ...SPACE_VERSION, name: '720p', video: { ...H264, width: 1280, height: 720 } },
    ],
};

export function getMovieVersions(title: string): VersionTemplates {
    return MOVIE_VERSIONS[title] ?? [SUBTITLED_VERSION];
}

export function getEpisodeVersion(showTitle: string, episodeNumber: number): VersionTemplate {
    if (showTitle !== DEMO_ITEMS.multiTrackShow.title) {
        return showTitle === 'Outpost Tharsis' ? SPACE_VERSION : SUBTITLED_VERSION;
    }
    // The order alternates, so a client that reuses a stream index selects the wrong language.
    const externalTracks =
        episodeNumber % 2 === 1 ? [ENGLISH_SRT, SPANISH_SRT] : [SPANISH_SRT, ENGLISH_SRT];
    return {
        ...PLAIN_VERSION,
        audioTracks: [STEREO, { ...STEREO, language: SPANISH, isDefault: false }],
        subtitleTracks: [...externalTracks, FRENCH_EMBEDDED],
        clip: VIDEO_CLIPS.motel,
    };
}
