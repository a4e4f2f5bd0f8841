import { createAudioTrack, createSubtitleTrack } from '../../test/fixtures/factories';
import { formatAudioTrack, formatSubtitleTrack } from './formatTrack';

describe('formatAudioTrack', () => {
    it.each([
        ['English 5.1', { language: 'eng', channelCount: 6 }],
        ['Français Stereo', { language: 'fre', channelCount: 2 }],
        ['Commentary', { language: null, title: 'Commentary', channelCount: null }],
        ['Unknown Mono', { language: null, channelCount: 1 }],
    ])('gives "%s"', (expected, overrides) => {
        expect(formatAudioTrack(createAudioTrack(overrides))).toBe(expected);
    });
});

describe('formatSubtitleTrack', () => {
    it.each([
        ['Off', null],
        ['Español', createSubtitleTrack({ language: 'es' })],
        ['English (Forced)', createSubtitleTrack({ isForced: true })],
        ['English (SDH)', createSubtitleTrack({ isHearingImpaired: true })],
    ])('gives "%s"', (expected, track) => {
        expect(formatSubtitleTrack(track)).toBe(expected);
    });
});
