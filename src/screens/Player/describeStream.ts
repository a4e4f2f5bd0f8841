import { t } from '@/localisation';
import { joinParts } from '@/localisation/formatItem';
import { formatBitrate } from '@/localisation/formatNumber';
import { formatCodec, formatResolution, formatVersionName } from '@/localisation/formatVideo';
import { getMaxBitrateKbps, type PlaybackSelection } from '@/playback/decidePlaybackMode';
import type { ActiveStream } from '@/playback/video/playbackSession';
import { describeAudioFormat, describeVideoFormat } from '../shared/playback/describeFormats';

export interface StreamDescription {
    title: string;
    explanation: string;
    rows: { label: string; value: string }[];
}

function formatConversion(source: string, output: string | null): string {
    return output ? t('player.info.conversion', { source, output }) : source;
}

function formatTitle({ decision: { mode, reason } }: ActiveStream): string {
    const modeName = t(`player.modes.${mode}`);
    return reason
        ? t('player.info.title', { mode: modeName, reason: t(`player.reasons.${reason}`) })
        : modeName;
}

function explainDecision({ decision, conditions }: ActiveStream, fileKbps: number | null): string {
    const limitKbps = getMaxBitrateKbps(conditions);
    if (
        decision.reason !== 'bitrateAboveLimit' ||
        !fileKbps ||
        !limitKbps ||
        fileKbps <= limitKbps
    ) {
        return t(`player.info.explanations.${decision.mode}`);
    }
    const values = { bitrate: formatBitrate(fileKbps), limit: formatBitrate(limitKbps) };
    if (conditions.quality === limitKbps) {
        return t('player.info.explanations.qualityCap', values);
    }
    return conditions.connectionType === 'plexRelay'
        ? t('player.info.explanations.plexRelayCap', values)
        : t('player.info.explanations.remoteCap', values);
}

function describeVideo({ decision, output }: ActiveStream, { version }: PlaybackSelection): string {
    if (decision.mode !== 'transcode') {
        return describeVideoFormat(version);
    }
    const outputParts = [
        formatResolution({ width: null, height: output.height }),
        output.videoCodec && formatCodec(output.videoCodec),
    ];
    return formatConversion(formatVersionName(version), outputParts.filter(Boolean).join(' '));
}

function describeAudio(
    { decision, output: { audioCodec } }: ActiveStream,
    { audioTrack }: PlaybackSelection,
): string | null {
    if (audioTrack === null) {
        return null;
    }
    const isConverted = decision.mode !== 'direct' && audioCodec && audioCodec !== audioTrack.codec;
    return formatConversion(
        describeAudioFormat(audioTrack),
        isConverted ? formatCodec(audioCodec) : null,
    );
}

function describeBitrate(
    { decision, output }: ActiveStream,
    fileKbps: number | null,
): string | null {
    const outputKbps = decision.mode === 'transcode' ? output.bitrateKbps : null;
    const outputBitrate = outputKbps ? formatBitrate(outputKbps) : null;
    return fileKbps ? formatConversion(formatBitrate(fileKbps), outputBitrate) : outputBitrate;
}

/** What the server delivers, beside the source's formats. Rows without a value are left out. */
export function describeStream(
    stream: ActiveStream,
    selection: PlaybackSelection,
    serverName: string,
): StreamDescription {
    const { container, bitrateKbps } = selection.version;
    const connectionName = t(`player.info.connections.${stream.conditions.connectionType}`);
    const values = [
        ['video', describeVideo(stream, selection)],
        ['audio', describeAudio(stream, selection)],
        [
            'container',
            formatConversion(container.toUpperCase(), stream.source.isHls ? 'HLS' : null),
        ],
        ['bitrate', describeBitrate(stream, bitrateKbps)],
        ['connection', joinParts([connectionName, serverName])],
    ] as const;

    return {
        title: formatTitle(stream),
        explanation: explainDecision(stream, bitrateKbps),
        rows: values.flatMap(([key, value]) =>
            value ? { label: t(`player.info.${key}`), value } : [],
        ),
    };
}
