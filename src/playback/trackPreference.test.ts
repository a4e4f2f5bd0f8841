import {
    createAudioTrack,
    createMediaVersion,
    createSubtitleTrack,
} from '../../test/fixtures/factories';
import {
    createAudioPreference,
    createSubtitlePreference,
    matchAudioTrack,
    matchSubtitleTrack,
} from './trackPreference';

describe('matchAudioTrack', () => {
    const version = createMediaVersion({
        audioTracks: [
            createAudioTrack({ id: '1', language: 'deu' }),
            createAudioTrack({ id: '2', language: 'eng', title: 'Commentary' }),
            createAudioTrack({ id: '3', language: 'eng' }),
            createAudioTrack({ id: '4', language: 'eng' }),
        ],
        defaultAudioTrackId: '3',
    });

    it.each([
        ['by language, not by id', { id: '3', language: 'deu' }, '1'],
        ['across ISO 639-2 spellings', { id: '9', language: 'ger' }, '1'],
        ['across ISO 639-1 with a region', { id: '9', language: 'de-AT' }, '1'],
        ['a commentary by its title', { id: '9', title: 'Commentary' }, '2'],
        ['the main track rather than a commentary', { id: '2' }, '3'],
        ['one of two identical tracks', { id: '4' }, '4'],
        ["the server's default when the language is missing", { id: '1', language: 'jpn' }, '3'],
    ])('matches %s', (_name, chosenTrack, expectedId) => {
        const preference = createAudioPreference(createAudioTrack(chosenTrack));

        expect(matchAudioTrack(version, preference)?.id).toBe(expectedId);
    });

    it("uses the server's default without a preference", () => {
        expect(matchAudioTrack(version, {})?.id).toBe('3');
    });
});

describe('matchSubtitleTrack', () => {
    const version = createMediaVersion({
        subtitleTracks: [
            createSubtitleTrack({ id: '1', isForced: true }),
            createSubtitleTrack({ id: '2', isHearingImpaired: true }),
            createSubtitleTrack({ id: '3' }),
            createSubtitleTrack({ id: '4', language: 'spa' }),
        ],
        defaultSubtitleTrackId: '4',
    });

    it.each([
        ['full subtitles', { id: '1' }, '3'],
        ['forced subtitles', { id: '3', isForced: true }, '1'],
        ['SDH subtitles', { id: '3', isHearingImpaired: true }, '2'],
        ["the server's default when the language is missing", { language: 'jpn' }, '4'],
        [
            'nothing when forced subtitles are missing',
            { language: 'spa', isForced: true },
            undefined,
        ],
    ])('matches %s', (_name, chosenTrack, expectedId) => {
        const preference = createSubtitlePreference(createSubtitleTrack(chosenTrack));

        expect(matchSubtitleTrack(version, preference)?.id).toBe(expectedId);
    });

    it("keeps Off against the server's default", () => {
        expect(matchSubtitleTrack(version, createSubtitlePreference(null))).toBeNull();
    });

    it("uses the server's default without a preference", () => {
        expect(matchSubtitleTrack(version, {})?.id).toBe('4');
    });
});
