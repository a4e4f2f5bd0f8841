import {
    formatClockTime,
    formatElapsedTime,
    formatRuntime,
    formatTimeLeft,
} from './formatDuration';

const MINUTE_MS = 60_000;

describe('formatRuntime', () => {
    it.each([
        [40_000, '40 s'],
        [59_600, '1 min'],
        [44 * MINUTE_MS, '44 min'],
        [59.6 * MINUTE_MS, '1 h'],
        [114 * MINUTE_MS, '1 h 54 min'],
        [-1, '0 s'],
    ])('formats %d ms as "%s"', (durationMs, expected) => {
        expect(formatRuntime(durationMs)).toBe(expected);
    });
});

describe('formatTimeLeft', () => {
    it('gives the part of the duration after the position', () => {
        const position = { positionMs: 46 * MINUTE_MS, durationMs: 114 * MINUTE_MS };

        expect(formatTimeLeft(position)).toBe('1 h 8 min left');
    });
});

describe('formatClockTime', () => {
    it.each([
        [0, '0:00'],
        [59_999, '0:59'],
        [314_000, '5:14'],
        [4_104_000, '1:08:24'],
        [-500, '0:00'],
    ])('formats %d ms as "%s"', (timeMs, expected) => {
        expect(formatClockTime(timeMs)).toBe(expected);
    });
});

describe('formatElapsedTime', () => {
    it.each([
        [-5_000, 'just now'],
        [59_000, 'just now'],
        [60_000, '1 minute ago'],
        [7_500_000, '2 hours ago'],
        [260_000_000, '3 days ago'],
    ])('formats %d ms as "%s"', (elapsedMs, expectedText) => {
        expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
    });
});
