import { countRoundTrips } from '../benchmarks/support/roundTrips';

function createRequests(...intervals: [number, number | null][]) {
    return intervals.map(([startedAt, endedAt]) => ({ startedAt, endedAt }));
}

it('counts overlapping requests once', () => {
    expect(countRoundTrips(createRequests([0, 100], [20, 120], [90, 190]))).toBe(1);
});

it('counts a chain that runs beside a slow request', () => {
    expect(countRoundTrips(createRequests([0, 500], [0, 100], [100, 200], [210, 310]))).toBe(3);
});

it('ignores a request that has not ended', () => {
    expect(countRoundTrips(createRequests([0, 100], [110, null]))).toBe(1);
});
