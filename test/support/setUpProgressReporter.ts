import type { StreamSession } from '@/domain/playback';
import type { ProgressClient } from '@/media-servers/MediaServerClient';
import { createProgressReporter } from '@/playback/createProgressReporter';
import type { PendingProgress } from '@/playback/pendingProgress';
import { createProgress } from '../fixtures/factories';

export const SERVER_ID = 'server-1';

export function createStreamSession(overrides: Partial<StreamSession> = {}): StreamSession {
    return {
        id: 'session-1',
        itemId: 'movie-1',
        versionId: 'version-1',
        mediaType: 'video',
        mode: 'direct',
        transcodeId: null,
        audioTrackId: null,
        subtitleTrackId: null,
        ...overrides,
    };
}

/** The real reporter, on an in-memory store and a client of Jest mocks. */
export function setUpProgressReporter() {
    const pendingEntries = new Map<string, PendingProgress>();
    const client: jest.Mocked<ProgressClient> = {
        getProgress: jest.fn().mockResolvedValue(createProgress()),
        sendReport: jest.fn().mockResolvedValue({ terminationMessage: null }),
        saveDelayedProgress: jest.fn().mockResolvedValue(undefined),
        setWatched: jest.fn().mockResolvedValue(undefined),
    };
    const saveEntry = jest.fn(async (_serverId: string, entry: PendingProgress) => {
        pendingEntries.set(entry.itemId, entry);
    });
    const onProgressChange = jest.fn();
    const reporter = createProgressReporter({
        getClient: () => client,
        onProgressChange,
        pendingStore: {
            getEntries: () => [...pendingEntries.values()],
            saveEntry,
            deleteEntry: async (_serverId, itemId) => void pendingEntries.delete(itemId),
        },
    });

    /** For example "pause 12000". */
    function getSentReports(): string[] {
        return client.sendReport.mock.calls.map(
            ([report]) => `${report.event} ${report.positionMs}`,
        );
    }

    return { reporter, client, pendingEntries, saveEntry, onProgressChange, getSentReports };
}
