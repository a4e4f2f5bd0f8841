import { getProgressRatio, hasReachedWatchedThreshold, isInProgress } from './progress';

describe('isInProgress', () => {
    it.each([
        [50, false],
        [51, true],
        [899, true],
        [900, false],
    ])('at %i of 1000 ms is %s', (positionMs, expected) => {
        expect(isInProgress({ positionMs, durationMs: 1000 })).toBe(expected);
    });
});

describe('hasReachedWatchedThreshold', () => {
    it.each([
        [899, false],
        [900, true],
    ])('at %i of 1000 ms is %s', (positionMs, expected) => {
        expect(hasReachedWatchedThreshold({ positionMs, durationMs: 1000 })).toBe(expected);
    });
});

describe('getProgressRatio', () => {
    it('is 0 when the duration is unknown', () => {
        expect(getProgressRatio({ positionMs: 500, durationMs: 0 })).toBe(0);
    });

    it('is at most 1 when the position passes the duration', () => {
        expect(getProgressRatio({ positionMs: 1200, durationMs: 1000 })).toBe(1);
    });
});
