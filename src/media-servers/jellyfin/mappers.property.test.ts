import fc from 'fast-check';
import { mapLyrics } from './lyrics';
import { mapDetail } from './mapDetail';
import { mapMarker } from './playback';

const PROPERTY_OPTIONS = { seed: 8096, numRuns: 200 };
const ITEM_TYPES = ['Movie', 'Series', 'Season', 'Episode', 'MusicArtist', 'MusicAlbum', 'Audio'];

const anyValue = fc.jsonValue({ maxDepth: 1 });

/** An object in which each of the named fields is absent or holds any JSON value. */
function createFields(names: string): fc.Arbitrary<object> {
    const model = Object.fromEntries(names.split(' ').map(name => [name, anyValue]));
    return fc.record(model, { requiredKeys: [] });
}

function mergeFields(...parts: fc.Arbitrary<object>[]): fc.Arbitrary<object> {
    return fc.tuple(...parts).map(objects => Object.assign({}, ...objects));
}

function createList(row: fc.Arbitrary<unknown>): fc.Arbitrary<unknown> {
    return fc.oneof(anyValue, fc.array(fc.oneof(row, anyValue), { maxLength: 3 }));
}

const stream = mergeFields(
    fc.record({ Index: fc.nat(9), Type: fc.constantFrom('Video', 'Audio', 'Subtitle', 'Data') }),
    createFields('Codec CodecTag Language Profile Channels BitDepth VideoRangeType IsExternal'),
);

const source = mergeFields(
    fc.record({ Id: fc.string({ minLength: 1 }), MediaStreams: createList(stream) }),
    createFields('Container Bitrate RunTimeTicks DefaultAudioStreamIndex'),
);

const item = mergeFields(
    fc.constant({ Id: 'i1', Name: 'Title', SeriesId: 's1' }),
    fc.record({
        Type: fc.constantFrom(...ITEM_TYPES),
        UserData: fc.oneof(anyValue, createFields('PlaybackPositionTicks LastPlayedDate Played')),
        MediaSources: createList(source),
        People: createList(createFields('Id Name Type Role PrimaryImageTag')),
    }),
    createFields('RunTimeTicks DateCreated ProductionYear IndexNumber Artists AlbumArtists Genres'),
    createFields('ImageTags BackdropImageTags ParentBackdropItemId Trickplay CommunityRating'),
);

/** NaN, Infinity and undefined do not survive JSON, in which the offline cache stores responses. */
function expectValidJson(value: unknown): void {
    expect(JSON.parse(JSON.stringify(value))).toStrictEqual(value);
}

it('maps an item with arbitrary field values to valid JSON', () => {
    fc.assert(
        fc.property(item, row => expectValidJson(mapDetail(JSON.parse(JSON.stringify(row))))),
        PROPERTY_OPTIONS,
    );
});

it('maps arbitrary lyrics to valid JSON', () => {
    const lines = createList(createFields('Text Start'));

    fc.assert(
        fc.property(lines, Lyrics => expectValidJson(mapLyrics({ Lyrics }))),
        PROPERTY_OPTIONS,
    );
});

it('maps a segment to a marker only when it has a length', () => {
    fc.assert(
        fc.property(fc.nat(20), fc.nat(20), (startMs, endMs) => {
            const ticks = { StartTicks: startMs * 10_000, EndTicks: endMs * 10_000 };

            expect(mapMarker({ Type: 'Outro', ...ticks })).toEqual(
                endMs > startMs ? { type: 'credits', startMs, endMs } : null,
            );
        }),
        PROPERTY_OPTIONS,
    );
});
