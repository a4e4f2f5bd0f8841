import fc from 'fast-check';
import { mapDecision } from './mapDecision';
import { mapItemDetail } from './mapItem';

const PROPERTY_OPTIONS = { seed: 32_400, numRuns: 200 };

/** A record in which each field is absent, plausible or any JSON value. */
function createDamagedRecord(
    fields: Record<string, fc.Arbitrary<unknown>>,
): fc.Arbitrary<Record<string, unknown>> {
    const damagedFields = Object.entries(fields).map(([name, plausibleValue]) => [
        name,
        fc.oneof(
            { arbitrary: plausibleValue, weight: 6 },
            { arbitrary: fc.jsonValue({ maxDepth: 1 }), weight: 1 },
            { arbitrary: fc.constant(undefined), weight: 1 },
        ),
    ]);
    return fc.record(Object.fromEntries(damagedFields));
}

const stream = createDamagedRecord({
    id: fc.nat(),
    streamType: fc.integer({ min: 0, max: 5 }),
    index: fc.nat(),
    codec: fc.string(),
    channels: fc.nat(),
    DOVIProfile: fc.nat(10),
});

const part = createDamagedRecord({
    id: fc.nat(),
    key: fc.constant('/library/parts/1/file.mkv'),
    size: fc.nat(),
    Stream: fc.array(stream, { maxLength: 4 }),
});

const media = createDamagedRecord({
    bitrate: fc.nat(),
    duration: fc.nat(),
    Part: fc.array(part, { maxLength: 2 }),
});

const metadata = createDamagedRecord({
    ratingKey: fc.nat(),
    type: fc.constantFrom('movie', 'show', 'season', 'episode', 'album', 'track', 'playlist'),
    title: fc.string(),
    parentRatingKey: fc.nat(),
    grandparentRatingKey: fc.nat(),
    year: fc.nat(),
    viewOffset: fc.nat(),
    leafCount: fc.nat(),
    contentRating: fc.string(),
    Media: fc.array(media, { maxLength: 2 }),
});

function listLeafValues(value: unknown): unknown[] {
    const isContainer = typeof value === 'object' && value !== null;
    return isContainer ? Object.values(value).flatMap(listLeafValues) : [value];
}

it('maps any metadata row to a result without undefined or NaN', () => {
    fc.assert(
        fc.property(metadata, row => {
            const values = listLeafValues(mapItemDetail(row));

            expect(values.filter(value => value === undefined || Number.isNaN(value))).toEqual([]);
        }),
        PROPERTY_OPTIONS,
    );
});

it('maps a row with its integers sent as strings to the same result', () => {
    fc.assert(
        fc.property(metadata, row => {
            const rowWithStrings = JSON.parse(JSON.stringify(row), (_name, value) =>
                Number.isInteger(value) ? String(value) : value,
            );

            expect(mapItemDetail(rowWithStrings)).toEqual(mapItemDetail(row));
        }),
        PROPERTY_OPTIONS,
    );
});

it('refuses every decision code from 2000, whatever the metadata', () => {
    fc.assert(
        fc.property(fc.integer({ min: 2000 }), metadata, (generalDecisionCode, row) => {
            expect(mapDecision({ generalDecisionCode, Metadata: [row] }).mode).toBe('refused');
        }),
        PROPERTY_OPTIONS,
    );
});
