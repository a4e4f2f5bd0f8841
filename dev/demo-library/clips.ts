import type { DemoMarker, HlsRendition, VideoClip } from './model';

export const VIDEO_DURATION_MS = 600_000;

export const THUMBNAIL_SHEET = {
    intervalMs: 10_000,
    width: 240,
    height: 136,
    columnCount: 10,
    rowCount: 6,
};

export const INTRO_MARKER: DemoMarker = { type: 'intro', startMs: 10_000, endMs: 60_000 };

export const CREDITS_MARKER: DemoMarker = {
    type: 'credits',
    startMs: 560_000,
    endMs: VIDEO_DURATION_MS,
};

function describeRendition(name: string, extension: string): HlsRendition {
    return { playlistFile: `media/${name}.m3u8`, mediaFile: `media/${name}.${extension}` };
}

function describeClip(name: string, scenes: string[], renditionNames = [name]): VideoClip {
    return {
        file: `media/${name}.mp4`,
        durationMs: VIDEO_DURATION_MS,
        hlsRenditions: renditionNames.map(renditionName => describeRendition(renditionName, 'mp4')),
        sceneFiles: scenes.map(scene => `artwork/${scene}.jpg`),
        thumbnailSheetFile: `media/${name}-thumbnails.jpg`,
    };
}

export const VIDEO_CLIPS = {
    space: describeClip('space', [
        'backdrops/aphelion-drift',
        'backdrops/outpost-tharsis',
        'backdrops/juniper-and-the-moon-thief',
        'backdrops/monsoon-protocol',
    ]),
    nature: describeClip('nature', [
        'backdrops/kindling-season',
        'backdrops/unfenced',
        'backdrops/fathom-song',
        'backdrops/zenith-of-salt',
    ]),
    motel: describeClip(
        'motel',
        [
            'backdrops/motel-andromeda',
            'stills/motel-andromeda-2',
            'backdrops/motel-andromeda',
            'stills/motel-andromeda-4',
        ],
        ['motel-audio-1', 'motel-audio-2'],
    ),
};

export interface Melody {
    name: string;
    durationMs: number;
}

export const MELODIES: [Melody, Melody] = [
    { name: 'melody-1', durationMs: 64_000 },
    { name: 'melody-2', durationMs: 48_000 },
];

export const AUDIO_FORMATS = {
    hiRes: {
        suffix: '-24-96',
        container: 'flac',
        codec: 'flac',
        bitDepth: 24,
        sampleRateHz: 96_000,
    },
    cd: { suffix: '-16-44', container: 'flac', codec: 'flac', bitDepth: 16, sampleRateHz: 44_100 },
    mp3: { suffix: '', container: 'mp3', codec: 'mp3', bitDepth: null, sampleRateHz: 44_100 },
    alac: { suffix: '', container: 'm4a', codec: 'alac', bitDepth: 16, sampleRateHz: 44_100 },
} as const;

export type AudioFormatName = keyof typeof AUDIO_FORMATS;

export function getAudioFile(melody: Melody, formatName: AudioFormatName): string {
    const { suffix, container } = AUDIO_FORMATS[formatName];
    return `media/${melody.name}${suffix}.${container}`;
}

export function getAudioRendition(melody: Melody): HlsRendition {
    // The usual extension, .ts, is TypeScript's.
    return describeRendition(melody.name, 'mpegts');
}
