import { getCyclicElement } from '../getCyclicElement';

export interface Score {
    /** MIDI note numbers, one for each beat, repeated as needed. */
    notes: number[];
    /** One for each bar of four beats. */
    bassNotes: number[];
    beatSeconds: number;
}

export const SCORES: [Score, Score] = [
    {
        notes: [64, 67, 72, 67, 69, 72, 76, 72, 65, 69, 72, 69, 67, 71, 74, 71],
        bassNotes: [48, 45, 41, 43],
        beatSeconds: 0.5,
    },
    {
        notes: [74, 69, 66, 69, 71, 74, 78, 74, 79, 74, 71, 67, 69, 73, 76, 73],
        bassNotes: [50, 47, 43, 45],
        beatSeconds: 0.75,
    },
];

const BEATS_PER_BAR = 4;
const AMPLITUDE = 0.05;
const ATTACK_SECONDS = 0.02;

/** One sample of a sine voice whose notes fade to silence before the next one starts. */
function computeVoiceSample(notes: number[], noteSeconds: number, timeSeconds: number): number {
    const note = getCyclicElement(notes, Math.floor(timeSeconds / noteSeconds));
    const frequencyHz = 440 * 2 ** ((note - 69) / 12);
    const elapsedSeconds = timeSeconds % noteSeconds;
    const envelope =
        Math.min(1, elapsedSeconds / ATTACK_SECONDS) * (1 - elapsedSeconds / noteSeconds) ** 2;
    return AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * elapsedSeconds);
}

/** Mono 16-bit PCM, and the ffmpeg arguments that read it from standard input. */
export function synthesizeMelody(
    score: Score,
    durationMs: number,
    sampleRateHz: number,
): { pcm: Buffer; inputArguments: (string | number)[] } {
    const sampleCount = (durationMs / 1000) * sampleRateHz;
    const pcm = Buffer.alloc(sampleCount * 2);
    for (let index = 0; index < sampleCount; index += 1) {
        const timeSeconds = index / sampleRateHz;
        const sample =
            computeVoiceSample(score.notes, score.beatSeconds, timeSeconds) +
            computeVoiceSample(score.bassNotes, score.beatSeconds * BEATS_PER_BAR, timeSeconds);
        pcm.writeInt16LE(Math.round(sample * 32_767), index * 2);
    }
    return { pcm, inputArguments: ['-f', 's16le', '-ar', sampleRateHz, '-ac', 1, '-i', 'pipe:0'] };
}
