import type { DeviceCapabilities } from '@/domain/deviceCapabilities';
import { selectHlsCodecs } from '../../hlsCodecs';

// Plex's `Generic` profile has no targets of its own, so these directives supply them all.

function formatDirective(name: string, parameters: Record<string, string | number>): string {
    const pairs = Object.entries(parameters).map(([key, value]) => `${key}=${value}`);
    return `${name}(${pairs.join('&')})`;
}

function formatHlsTarget(type: string, formats: Record<string, string>): string {
    const parameters = { type, context: 'streaming', protocol: 'hls', ...formats };
    return formatDirective('add-transcode-target', parameters);
}

function formatUpperBound(scope: string, name: string, value: number): string {
    const parameters = { scope, scopeName: '*', type: 'upperBound', name, value, replace: 'true' };
    return formatDirective('add-limitation', parameters);
}

function formatCodecList(codecs: string[]): string {
    return codecs.map(codec => (codec === 'dts' ? 'dca' : codec)).join(',');
}

/** Allows a track other than the file's default. */
const STREAM_SELECTION = formatDirective('add-settings', { DirectPlayStreamSelection: 'true' });

/** The app has already compared the file with the device, so this profile accepts any format. */
export const DIRECT_PLAY_PROFILE = [
    STREAM_SELECTION,
    formatDirective('add-direct-play-profile', {
        type: 'videoProfile',
        protocol: 'http',
        container: '*',
        videoCodec: '*',
        audioCodec: '*',
        subtitleCodec: '*',
    }),
    formatDirective('add-direct-play-profile', {
        type: 'subtitleProfile',
        container: '*',
        subtitleCodec: '*',
    }),
];

export const CONVERTED_MUSIC_CODEC = 'aac';

export const MUSIC_PROFILE = [
    formatHlsTarget('musicProfile', { container: 'mpegts', audioCodec: CONVERTED_MUSIC_CODEC }),
];

export function createHlsProfile(
    capabilities: DeviceCapabilities,
    maxBitrateKbps: number | null,
): string[] {
    const { videoCodecs, audioCodecs, maxChannelCount } = selectHlsCodecs(capabilities);
    return [
        STREAM_SELECTION,
        formatHlsTarget('videoProfile', {
            container: 'mp4',
            videoCodec: formatCodecList(videoCodecs),
            audioCodec: formatCodecList(audioCodecs),
        }),
        formatHlsTarget('subtitleProfile', { container: 'webvtt', subtitleCodec: 'webvtt' }),
        formatUpperBound('videoAudioCodec', 'audio.channels', maxChannelCount),
        ...(maxBitrateKbps === null
            ? []
            : [formatUpperBound('videoCodec', 'video.bitrate', maxBitrateKbps)]),
    ];
}
