import type { AudioFile } from '@/domain/items';
import { formatBitrate, formatNumber } from './formatNumber';
import { formatCodec } from './formatVideo';
import { t } from './index';

type AudioFormat = Pick<AudioFile, 'codec' | 'bitDepth' | 'sampleRateHz' | 'bitrateKbps'>;

/** The bitrate of any other codec varies with the music and says nothing of its quality. */
const LOSSY_CODECS = ['mp3', 'aac', 'opus', 'vorbis', 'ac3', 'eac3'];

export function formatSampleRate(sampleRateHz: number): string {
    return t('common.units.kilohertz', { value: formatNumber(sampleRateHz / 1000) });
}

/** For example "FLAC 24/96", "MP3 320", or "ALAC" when the depth and rate are unknown. */
export function formatAudioBadge({
    codec,
    bitDepth,
    sampleRateHz,
    bitrateKbps,
}: AudioFormat): string {
    const name = formatCodec(codec);
    if (LOSSY_CODECS.includes(codec)) {
        return bitrateKbps ? `${name} ${Math.round(bitrateKbps)}` : name;
    }
    return bitDepth && sampleRateHz
        ? `${name} ${bitDepth}/${formatNumber(sampleRateHz / 1000)}`
        : name;
}

/** For example "FLAC 24-bit / 96 kHz" or "MP3 320 kbps". */
export function formatAudioDescription({
    codec,
    bitDepth,
    sampleRateHz,
    bitrateKbps,
}: AudioFormat): string {
    const name = formatCodec(codec);
    if (LOSSY_CODECS.includes(codec)) {
        return bitrateKbps ? `${name} ${formatBitrate(bitrateKbps)}` : name;
    }
    if (!sampleRateHz) {
        return name;
    }
    const sampleRate = formatSampleRate(sampleRateHz);
    return `${name} ${bitDepth ? t('common.units.bitDepthAndRate', { bitDepth, sampleRate }) : sampleRate}`;
}
