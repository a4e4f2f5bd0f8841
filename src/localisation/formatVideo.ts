import type { HdrFormat, MediaVersion, VideoFormat } from '@/domain/mediaVersion';
import { t } from './index';

/** Codecs whose name is not their identifier in capitals. */
const CODEC_NAMES = new Map([
    ['h264', 'H.264'],
    ['mpeg2video', 'MPEG-2'],
    ['mpeg4', 'MPEG-4'],
    ['vc1', 'VC-1'],
    ['ac3', 'AC-3'],
    ['eac3', 'E-AC-3'],
    ['truehd', 'TrueHD'],
    ['opus', 'Opus'],
    ['vorbis', 'Vorbis'],
    ['webvtt', 'WebVTT'],
    ['mov_text', 'Timed Text'],
    ['vobsub', 'VobSub'],
    ['dvbsub', 'DVB'],
]);

const HDR_NAMES: Record<HdrFormat, string | null> = {
    none: null,
    hdr10: 'HDR10',
    hdr10plus: 'HDR10+',
    hlg: 'HLG',
    dv5: 'Dolby Vision',
    dv7: 'Dolby Vision',
    dv8: 'Dolby Vision',
};

// Either dimension qualifies: a widescreen film is cropped in height, and a 4:3 one in width.
const RESOLUTIONS = [
    { name: '8K', minWidth: 7000, minHeight: 4000 },
    { name: '4K', minWidth: 3600, minHeight: 2000 },
    { name: '1440p', minWidth: 2400, minHeight: 1400 },
    { name: '1080p', minWidth: 1800, minHeight: 1000 },
    { name: '720p', minWidth: 1200, minHeight: 700 },
    { name: 'SD', minWidth: 1, minHeight: 1 },
];

/** Names a video, audio or subtitle codec. */
export function formatCodec(codec: string): string {
    return CODEC_NAMES.get(codec) ?? codec.toUpperCase();
}

export function formatResolution({
    width,
    height,
}: Pick<VideoFormat, 'width' | 'height'>): string | null {
    const resolution = RESOLUTIONS.find(
        ({ minWidth, minHeight }) => (width ?? 0) >= minWidth || (height ?? 0) >= minHeight,
    );
    return resolution?.name ?? null;
}

export function formatHdr(hdr: HdrFormat): string | null {
    return HDR_NAMES[hdr];
}

export function formatChannels(channelCount: number): string {
    switch (channelCount) {
        case 1:
            return t('common.channels.mono');
        case 2:
            return t('common.channels.stereo');
        case 6:
        case 7:
        case 8:
            return `${channelCount - 1}.1`;
        default:
            return t('common.channels.other', { channelCount });
    }
}

/** For example "4K HEVC". */
export function formatVersionName({ video, container }: MediaVersion): string {
    if (video === null) {
        return container.toUpperCase();
    }
    return [formatResolution(video), formatCodec(video.codec)].filter(Boolean).join(' ');
}

/** Resolution, HDR format, codec and the best surround format, as far as each is known. */
export function getVideoBadges({ video, audioTracks }: MediaVersion): string[] {
    const channelCount = Math.max(0, ...audioTracks.map(track => track.channelCount ?? 0));
    const badges = [
        video && formatResolution(video),
        video && formatHdr(video.hdr),
        video && formatCodec(video.codec),
        audioTracks.some(track => track.profile === 'atmos') ? 'Atmos' : null,
        channelCount > 2 ? formatChannels(channelCount) : null,
    ];
    return badges.filter(badge => badge !== null);
}
