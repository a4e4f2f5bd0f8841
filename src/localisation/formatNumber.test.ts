import { formatBitrate, formatCount, formatFileSize } from './formatNumber';

// The separators follow the locale of the machine that runs the test.
describe('formatCount', () => {
    it.each([
        [0, '0 seasons'],
        [1, '1 season'],
        [2, '2 seasons'],
    ])('gives %d its plural form', (count, expected) => {
        expect(formatCount('season', count)).toBe(expected);
    });

    it("groups thousands as the device's locale does", () => {
        expect(formatCount('movie', 10_000)).toBe(`${(10_000).toLocaleString()} movies`);
    });
});

describe('formatBitrate', () => {
    it.each([
        [320, '320 kbps'],
        [20_000, '20 Mbps'],
        [3_240, `${(3.2).toLocaleString()} Mbps`],
    ])('formats %d kbps as "%s"', (bitrateKbps, expected) => {
        expect(formatBitrate(bitrateKbps)).toBe(expected);
    });
});

describe('formatFileSize', () => {
    it.each([
        [980e6, '980 MB'],
        [17.12e9, `${(17.1).toLocaleString()} GB`],
    ])('formats %d bytes as "%s"', (sizeBytes, expected) => {
        expect(formatFileSize(sizeBytes)).toBe(expected);
    });
});
