import type { Marker } from '@/domain/mediaVersion';
import { findActiveMarker, getCountdownStartMs } from './markers';

const intro: Marker = { type: 'intro', startMs: 10_000, endMs: 60_000 };

it.each([
    [9_999, undefined],
    [10_000, intro],
    [59_500, undefined],
])('finds the marker at %d ms', (positionMs, expected) => {
    expect(findActiveMarker([intro], positionMs)).toBe(expected);
});

it.each([
    ['with the final credits', 600_000, 540_000],
    ['in the last seconds when a scene follows the credits', 570_000, 590_000],
])('starts the countdown %s', (_name, endMs, expectedMs) => {
    const credits: Marker = { type: 'credits', startMs: 540_000, endMs };

    expect(getCountdownStartMs([intro, credits], 600_000)).toBe(expectedMs);
});
