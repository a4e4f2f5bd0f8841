import { createMovie, createProgress } from '../../test/fixtures/factories';
import { applyPendingProgress, type PendingProgress } from './pendingProgress';

const MOVIE = createMovie({ progress: createProgress({ positionMs: 60_000, updatedAt: 1_000 }) });

const ENTRY: PendingProgress = {
    itemId: MOVIE.id,
    versionId: 'version-1',
    positionMs: 300_000,
    durationMs: 600_000,
    updatedAt: 2_000,
    deliveredPositionMs: null,
};

describe('applyPendingProgress', () => {
    it('replaces an older position', () => {
        expect(applyPendingProgress(MOVIE, [ENTRY]).progress.positionMs).toBe(300_000);
    });

    it('marks the item watched from 90%', () => {
        const entry = { ...ENTRY, positionMs: 540_000 };

        expect(applyPendingProgress(MOVIE, [entry]).progress.isWatched).toBe(true);
    });

    it('keeps a position that another device reported later', () => {
        expect(applyPendingProgress(MOVIE, [{ ...ENTRY, updatedAt: 500 }])).toBe(MOVIE);
    });

    it('ignores the reports of other items', () => {
        expect(applyPendingProgress(MOVIE, [{ ...ENTRY, itemId: 'movie-2' }])).toBe(MOVIE);
    });
});
