import { formatAudioBadge, formatAudioDescription } from './formatAudio';

const HI_RES_FLAC = { codec: 'flac', bitDepth: 24, sampleRateHz: 96_000, bitrateKbps: 2_800 };
const MP3 = { codec: 'mp3', bitDepth: null, sampleRateHz: 44_100, bitrateKbps: 320 };
const UNANALYZED_ALAC = { codec: 'alac', bitDepth: null, sampleRateHz: null, bitrateKbps: 900 };

describe('formatAudioBadge', () => {
    it.each([
        ['FLAC 24/96', HI_RES_FLAC],
        ['MP3 320', MP3],
        ['ALAC', UNANALYZED_ALAC],
    ])('gives "%s"', (expected, format) => {
        expect(formatAudioBadge(format)).toBe(expected);
    });
});

describe('formatAudioDescription', () => {
    it.each([
        ['FLAC 24-bit / 96 kHz', HI_RES_FLAC],
        ['FLAC 96 kHz', { ...HI_RES_FLAC, bitDepth: null }],
        ['MP3 320 kbps', MP3],
        ['ALAC', UNANALYZED_ALAC],
    ])('gives "%s"', (expected, format) => {
        expect(formatAudioDescription(format)).toBe(expected);
    });
});
