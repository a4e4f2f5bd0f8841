import { createTrack } from '../../../test/fixtures/factories';
import { createAlbumRows, getAlbumBadge } from './albumRows';

const flacTrack = createTrack();
const mp3Track = createTrack({
    file: { ...flacTrack.file!, container: 'mp3', codec: 'mp3', bitDepth: null, bitrateKbps: 320 },
});

it('gives the album the format of most of its tracks', () => {
    expect(getAlbumBadge([mp3Track, flacTrack, flacTrack])).toBe('FLAC 16/44.1');
});

it("gives a track a badge only where its format differs from the album's", () => {
    const rows = createAlbumRows([mp3Track, flacTrack, flacTrack], 'Artist');

    expect(rows).toMatchObject([{ badge: 'MP3 320' }, { badge: null }, { badge: null }]);
});

it("names a track's artist only where it differs from the album's", () => {
    const rows = createAlbumRows([flacTrack, createTrack({ artistName: 'Guest' })], 'Artist');

    expect(rows).toMatchObject([{ artistName: null }, { artistName: 'Guest' }]);
});

it('puts a header before each of several discs', () => {
    const rows = createAlbumRows(
        [1, 1, 2].map(discNumber => createTrack({ discNumber })),
        'Artist',
    );

    expect(rows.map(row => row.type)).toEqual(['disc', 'track', 'track', 'disc', 'track']);
});

it('treats a missing disc number as disc 1', () => {
    const rows = createAlbumRows(
        [1, null].map(discNumber => createTrack({ discNumber })),
        'Artist',
    );

    expect(rows.map(row => row.type)).toEqual(['track', 'track']);
});
