import type { ProgressReport } from '../MediaServerClient';
import type { ServerConnection } from '../ServerConnection';
import { formatPath } from './requestItems';

/**
 * Jellyfin 12 copies an item's user data when playback starts, and writes that copy back with each
 * report. A favorite that changes during playback is therefore set again after every report.
 */
export interface FavoriteWriter {
    setFavorite(trackId: string, isFavorite: boolean): Promise<void>;
    /** Runs `sendReport`, and then restores the favorite that it may have reverted. */
    keepFavorite(report: ProgressReport, sendReport: () => Promise<void>): Promise<void>;
}

export function createFavoriteWriter(connection: ServerConnection): FavoriteWriter {
    /** The changes made since each track last started playing. */
    const changesByTrackId = new Map<string, boolean>();

    async function writeFavorite(trackId: string, isFavorite: boolean): Promise<void> {
        const path = formatPath`/UserFavoriteItems/${trackId}`;
        await connection.request({ method: isFavorite ? 'POST' : 'DELETE', path });
    }

    return {
        async setFavorite(trackId, isFavorite) {
            await writeFavorite(trackId, isFavorite);
            changesByTrackId.set(trackId, isFavorite);
        },

        async keepFavorite({ session: { itemId }, event }, sendReport) {
            if (event === 'start') {
                changesByTrackId.delete(itemId);
            }
            await sendReport();
            const isFavorite = changesByTrackId.get(itemId);
            if (isFavorite !== undefined) {
                await writeFavorite(itemId, isFavorite);
            }
        },
    };
}
