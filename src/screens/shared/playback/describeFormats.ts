import type {
    AudioStreamTrack,
    MediaVersion,
    StreamTrack,
    SubtitleStreamTrack,
} from '@/domain/mediaVersion';
import { t } from '@/localisation';
import { joinParts } from '@/localisation/formatItem';
import { formatLanguage } from '@/localisation/formatLanguage';
import { formatBitrate, formatFileSize } from '@/localisation/formatNumber';
import {
    formatChannels,
    formatCodec,
    formatHdr,
    formatVersionName,
} from '@/localisation/formatVideo';

/** A version named like "1080p" or "4K HDR" repeats what its formats already say. */
const RESOLUTION_NAME = /^(\d{3,4}p|\dK)( HDR)?$/i;

const AUDIO_PROFILE_NAMES = { atmos: 'Atmos', dtsHd: 'DTS-HD' };

/** For example "4K HEVC · HDR10+". */
export function describeVideoFormat(version: MediaVersion): string {
    return joinParts([formatVersionName(version), version.video && formatHdr(version.video.hdr)]);
}

/** For example "MKV · 20 Mbps · 17.1 GB · Extended". */
export function describeFile({ name, container, bitrateKbps, sizeBytes }: MediaVersion): string {
    return joinParts([
        container.toUpperCase(),
        bitrateKbps && formatBitrate(bitrateKbps),
        sizeBytes && formatFileSize(sizeBytes),
        name && !RESOLUTION_NAME.test(name) && name,
    ]);
}

/** For example "E-AC-3 Atmos 5.1". */
export function describeAudioFormat({ codec, profile, channelCount }: AudioStreamTrack): string {
    const codecName = profile === 'dtsHd' ? null : formatCodec(codec);
    const profileName = profile && AUDIO_PROFILE_NAMES[profile];
    const channels = channelCount && formatChannels(channelCount);
    return [codecName, profileName, channels].filter(Boolean).join(' ');
}

/** The title, such as "Commentary", unless the track's name already shows it. */
function getDistinctTitle({ title, language }: StreamTrack): string | null {
    return language !== null && title !== formatLanguage(language) ? title : null;
}

export function describeAudioTrack(track: AudioStreamTrack): string {
    return joinParts([
        getDistinctTitle(track),
        describeAudioFormat(track),
        track.isDefault && t('player.tracks.default'),
    ]);
}

export function describeSubtitleTrack(track: SubtitleStreamTrack): string {
    return joinParts([
        getDistinctTitle(track),
        formatCodec(track.codec),
        track.embeddedIndex === null && t('player.tracks.external'),
        track.isBitmap && t('player.tracks.needsTranscode'),
    ]);
}
