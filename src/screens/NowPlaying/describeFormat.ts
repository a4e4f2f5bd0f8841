import type { AudioFile } from '@/domain/items';
import { t } from '@/localisation';
import { formatAudioDescription, formatSampleRate } from '@/localisation/formatAudio';
import { joinParts } from '@/localisation/formatItem';
import { formatCodec } from '@/localisation/formatVideo';
import { isLosslessCodec } from '@/media-servers/formatNames';
import type { MusicState } from '@/playback/music/MusicController';

const MAX_STANDARD_SAMPLE_RATE_HZ = 48_000;
const MAX_STANDARD_BIT_DEPTH = 16;

interface FormatFacts extends Pick<MusicState, 'isDeliveryKnown' | 'convertedCodec'> {
    file: AudioFile;
    /** Null when the platform does not report it. */
    outputSampleRateHz: number | null;
}

interface FormatDescription {
    source: string;
    output: string;
    badge: string | null;
}

function getQualityBadge({ codec, sampleRateHz, bitDepth }: AudioFile): string | null {
    if (!isLosslessCodec(codec)) {
        return null;
    }
    const isHiRes =
        (sampleRateHz ?? 0) > MAX_STANDARD_SAMPLE_RATE_HZ ||
        (bitDepth ?? 0) > MAX_STANDARD_BIT_DEPTH;
    return t(isHiRes ? 'nowPlaying.format.hiRes' : 'nowPlaying.format.lossless');
}

function describeResampling({
    file,
    outputSampleRateHz,
    isDeliveryKnown,
}: FormatFacts): string | null {
    if (!isDeliveryKnown || outputSampleRateHz === null || file.sampleRateHz === null) {
        return null;
    }
    return t(
        outputSampleRateHz === file.sampleRateHz
            ? 'nowPlaying.format.notResampled'
            : 'nowPlaying.format.resampled',
    );
}

/** The format line. It compares the two rates only when both are known and the bytes are the file's. */
export function describeFormat(facts: FormatFacts): FormatDescription {
    const { file, convertedCodec, outputSampleRateHz } = facts;
    const source = formatAudioDescription(file);
    const outputRate =
        outputSampleRateHz === null
            ? null
            : t('nowPlaying.format.output', { sampleRate: formatSampleRate(outputSampleRateHz) });

    if (convertedCodec !== null) {
        const conversion = t('nowPlaying.format.converted', { codec: formatCodec(convertedCodec) });
        return { source, output: joinParts([conversion, outputRate]), badge: null };
    }
    return {
        source,
        output: joinParts([
            outputRate ?? t('nowPlaying.format.outputUnknown'),
            describeResampling(facts),
        ]),
        badge: getQualityBadge(file),
    };
}
