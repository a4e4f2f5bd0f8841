import {
    AUDIO_FORMATS,
    type AudioFormatName,
    getAudioFile,
    getAudioRendition,
    MELODIES,
    type Melody,
} from '../clips';
import { getCyclicElement } from '../getCyclicElement';
import { resolveDemoFile } from '../resolveDemoFile';
import { runFfmpeg } from './runFfmpeg';
import { type Score, SCORES, synthesizeMelody } from './synthesizeMelody';

const ENCODER_ARGUMENTS: [AudioFormatName, string[]][] = [
    [
        'hiRes',
        [
            '-c:a',
            'flac',
            '-sample_fmt',
            's32',
            '-bits_per_raw_sample',
            '24',
            '-compression_level',
            '8',
        ],
    ],
    ['cd', ['-c:a', 'flac', '-compression_level', '8']],
    ['mp3', ['-c:a', 'libmp3lame', '-b:a', '128k']],
    ['alac', ['-c:a', 'alac', '-movflags', '+faststart']],
];

function encodeMelody(melody: Melody, score: Score): void {
    for (const [formatName, encoderArguments] of ENCODER_ARGUMENTS) {
        const { sampleRateHz } = AUDIO_FORMATS[formatName];
        const { pcm, inputArguments } = synthesizeMelody(score, melody.durationMs, sampleRateHz);
        const outputPath = resolveDemoFile(getAudioFile(melody, formatName));
        runFfmpeg(
            [inputArguments, ['-af', 'pan=stereo|c0=c0|c1=c0'], encoderArguments, [outputPath]],
            pcm,
        );
    }
}

function encodeRendition(melody: Melody): void {
    const { mediaFile, playlistFile } = getAudioRendition(melody);
    runFfmpeg([
        ['-i', resolveDemoFile(getAudioFile(melody, 'cd')), '-c:a', 'aac', '-b:a', '32k'],
        ['-f', 'hls', '-hls_time', 8, '-hls_playlist_type', 'vod', '-hls_flags', 'single_file'],
        ['-hls_segment_filename', resolveDemoFile(mediaFile), resolveDemoFile(playlistFile)],
    ]);
}

export function generateMusic(): void {
    for (const [index, melody] of MELODIES.entries()) {
        encodeMelody(melody, getCyclicElement(SCORES, index));
        encodeRendition(melody);
    }
}
