import { createTrack } from '../../../test/fixtures/factories';
import { describeFormat } from './describeFormat';

const cdFile = createTrack().file!;
const hiResPlayback = {
    file: { ...cdFile, bitDepth: 24, sampleRateHz: 96_000 },
    outputSampleRateHz: 96_000,
    isDeliveryKnown: true,
    convertedCodec: null,
};

it.each([
    [96_000, 'Output 96 kHz · Not resampled'],
    [48_000, 'Output 48 kHz · Resampled'],
    [null, 'Output rate not reported'],
])(
    'describes an output rate of %s for a 96 kHz file as "%s"',
    (outputSampleRateHz, expectedOutput) => {
        expect(describeFormat({ ...hiResPlayback, outputSampleRateHz }).output).toBe(
            expectedOutput,
        );
    },
);

it('says that a stream is converted, and gives it no badge', () => {
    expect(describeFormat({ ...hiResPlayback, convertedCodec: 'aac' })).toEqual({
        source: 'FLAC 24-bit / 96 kHz',
        output: 'Converted to AAC · Output 96 kHz',
        badge: null,
    });
});

it('does not compare the rates before a stream is opened', () => {
    expect(describeFormat({ ...hiResPlayback, isDeliveryKnown: false }).output).toBe(
        'Output 96 kHz',
    );
});

it.each([
    ['Hi-Res', hiResPlayback.file],
    ['Lossless', cdFile],
    [null, { ...cdFile, codec: 'mp3', bitDepth: null }],
])('has the badge %s', (expectedBadge, file) => {
    expect(describeFormat({ ...hiResPlayback, file }).badge).toBe(expectedBadge);
});
