import type { ItemDetail } from '@/domain/items';
import type { MediaVersion } from '@/domain/mediaVersion';
import type {
    ProgressReport,
    VideoStream,
    VideoStreamRequest,
} from '@/media-servers/MediaServerClient';
import { DEVICE_PROFILES } from '../fixtures/deviceProfiles';
import { addCleanup } from '../support/cleanup';
import type { Contract } from './Contract';
import { getElement, requireValue } from './discoverItems';

interface PlayOptions {
    version?: MediaVersion;
    lastEvent?: ProgressReport['event'];
}

function isPlainVersion({ container, video, audioTracks }: MediaVersion): boolean {
    return container === 'mp4' && video?.codec === 'h264' && audioTracks[0]?.codec === 'aac';
}

/** A movie that every device plays directly. */
export function findPlainMovie({ movies }: Contract): ItemDetail {
    const movie = movies.find(
        ({ versions }) => versions.length === 1 && versions.every(isPlainVersion),
    );
    return requireValue(movie, 'an H.264 and AAC movie in MP4');
}

/** Requests direct play of the first version unless `overrides` says otherwise. */
export async function openVideo(
    { client }: Pick<Contract, 'client'>,
    { item, versions }: ItemDetail,
    overrides: Partial<VideoStreamRequest> = {},
): Promise<VideoStream> {
    const version = overrides.version ?? getElement(versions, 0);
    const stream = await client.playback.openVideoStream({
        itemId: item.id,
        version,
        audioTrack: version.audioTracks[0] ?? null,
        subtitleTrack: null,
        decision: { mode: 'direct', reason: null },
        capabilities: DEVICE_PROFILES.androidFlagship,
        maxBitrateKbps: null,
        startPositionMs: Promise.resolve(0),
        ...overrides,
    });
    addCleanup(() => client.playback.closeStream(stream.session));
    return stream;
}

/** Reports a playback from the start to `ratio` of the duration, and returns that position. */
export async function playVideo(
    contract: Contract,
    detail: ItemDetail,
    ratio: number,
    { version = getElement(detail.versions, 0), lastEvent = 'stop' }: PlayOptions = {},
): Promise<number> {
    const { client } = contract;
    const { session } = await openVideo(contract, detail, { version });
    const { durationMs } = version;
    const positionMs = Math.ceil(durationMs * ratio);
    const report = { session, durationMs, positionMs };
    addCleanup(() => client.progress.setWatched(detail.item.id, false));
    if (lastEvent !== 'stop') {
        addCleanup(() => client.progress.sendReport({ ...report, event: 'stop' }));
    }

    await client.progress.sendReport({ ...report, event: 'start', positionMs: 0 });
    await client.progress.sendReport({ ...report, event: lastEvent });
    return positionMs;
}

export async function markWatched({ client }: Contract, itemId: string): Promise<void> {
    addCleanup(() => client.progress.setWatched(itemId, false));
    await client.progress.setWatched(itemId, true);
}
