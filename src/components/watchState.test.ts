import { createMovie, createProgress, createShow } from '../../test/fixtures/factories';
import { getWatchState } from './watchState';

it('shows the progress of a rewatch in place of the watched mark', () => {
    const progress = createProgress({ positionMs: 300_000, isWatched: true });

    expect(getWatchState(createMovie({ progress }))).toEqual({ kind: 'inProgress', ratio: 0.5 });
});

it('shows no progress within the first 5%', () => {
    const progress = createProgress({ positionMs: 30_000 });

    expect(getWatchState(createMovie({ progress }))).toEqual({ kind: 'none' });
});

it("counts a show's unwatched episodes", () => {
    const show = createShow({ unwatchedCount: 7 });

    expect(getWatchState(show)).toEqual({ kind: 'unwatchedEpisodes', unwatchedCount: 7 });
});

it('does not mark a show without episodes as watched', () => {
    const show = createShow({ unwatchedCount: 0, isWatched: false });

    expect(getWatchState(show)).toEqual({ kind: 'none' });
});
