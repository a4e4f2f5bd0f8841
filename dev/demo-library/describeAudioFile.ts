import { statSync } from 'node:fs';
import {
    AUDIO_FORMATS,
    type AudioFormatName,
    getAudioFile,
    getAudioRendition,
    type Melody,
} from './clips';
import type { DemoAudioFile } from './model';
import { resolveDemoFile } from './resolveDemoFile';

export function describeAudioFile(melody: Melody, formatName: AudioFormatName): DemoAudioFile {
    const { suffix, ...format } = AUDIO_FORMATS[formatName];
    const file = getAudioFile(melody, formatName);
    const sizeBytes = statSync(resolveDemoFile(file)).size;
    return {
        ...format,
        file,
        sizeBytes,
        bitrateKbps: Math.round((sizeBytes * 8) / melody.durationMs),
        durationMs: melody.durationMs,
        mp3File: getAudioFile(melody, 'mp3'),
        hlsRendition: getAudioRendition(melody),
    };
}
