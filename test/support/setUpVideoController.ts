import type { ItemDetail } from '@/domain/items';
import type { MediaVersion } from '@/domain/mediaVersion';
import type { StreamSession } from '@/domain/playback';
import type { VideoStream, VideoStreamRequest } from '@/media-servers/MediaServerClient';
import type { PlaybackConditions } from '@/playback/decidePlaybackMode';
import type { TrackPreference } from '@/playback/trackPreference';
import { createVideoController } from '@/playback/video/createVideoController';
import { getClientSubtitleDelivery } from '@/playback/video/streamRules';
import type { VideoRequest } from '@/playback/video/VideoController';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { createConditions } from '../fixtures/createConditions';
import { createMediaVersion, createMovie, createProgress } from '../fixtures/factories';
import { createStreamSession, SERVER_ID, setUpProgressReporter } from './setUpProgressReporter';
import { emitStart } from './videoEvents';

export const TIMEOUTS = { videoStallMs: 30_000, reconnectIntervalMs: 5_000 };

export const RESUME_POSITION_MS = 240_000;

interface SetUpOptions {
    versions?: MediaVersion[];
    conditions?: Partial<PlaybackConditions>;
    request?: Partial<VideoRequest>;
}

/** Needs Jest's fake timers. */
export async function flushTasks(): Promise<void> {
    await jest.advanceTimersByTimeAsync(0);
}

function createDetail(versions: MediaVersion[]): ItemDetail {
    const credits = {
        genres: [],
        directors: [],
        cast: [],
        contentRating: null,
        communityRating: null,
    };
    return { ...credits, item: createMovie(), overview: null, logoPath: null, versions };
}

/** A server that delivers every stream as requested, and lists the open ones. */
function createStreamServer(conditions: PlaybackConditions) {
    const server = {
        baseUrl: 'fake://home',
        openSessionIds: new Set<string>(),
        openVideoStream: jest.fn(async (request: VideoStreamRequest): Promise<VideoStream> => {
            const { decision, audioTrack, subtitleTrack } = request;
            const id = `session-${server.openVideoStream.mock.calls.length}`;
            const isHls = decision.mode !== 'direct';
            server.openSessionIds.add(id);
            return {
                source: { uri: `${server.baseUrl}/${id}`, headers: {}, isHls },
                session: createStreamSession({
                    id,
                    versionId: request.version.id,
                    mode: decision.mode,
                    transcodeId: isHls ? id : null,
                    audioTrackId: audioTrack?.id,
                }),
                decision,
                output: {
                    container: 'mp4',
                    videoCodec: null,
                    audioCodec: null,
                    height: null,
                    bitrateKbps: null,
                },
                subtitleDelivery: subtitleTrack?.isBitmap
                    ? 'burnedIn'
                    : getClientSubtitleDelivery(subtitleTrack, conditions),
            };
        }),
        closeStream: async ({ id }: StreamSession) => void server.openSessionIds.delete(id),
    };
    return server;
}

/** A controller that has not started, for a movie that is in progress at `RESUME_POSITION_MS`. */
export function setUpVideoController(options: SetUpOptions = {}) {
    const { versions = [createMediaVersion()] } = options;
    const conditions = createConditions(options.conditions);
    const { reporter, client: progressClient, ...progress } = setUpProgressReporter();
    const server = createStreamServer(conditions);
    const { appLifecycle } = createFakePlatform();
    const fetchDetail = jest.fn(async () => createDetail(versions));
    const pauseMusic = jest.fn();
    const preference: TrackPreference = {};
    progressClient.getProgress.mockResolvedValue(
        createProgress({ positionMs: RESUME_POSITION_MS }),
    );

    const controller = createVideoController({
        request: { itemId: 'movie-1', ...options.request },
        serverId: SERVER_ID,
        client: server,
        reporter,
        appLifecycle,
        timeouts: TIMEOUTS,
        getCachedDetail: () => createDetail(versions),
        fetchDetail,
        getConditions: async quality => ({ ...conditions, quality }),
        getBaseUrl: () => server.baseUrl,
        getTrackPreference: () => preference,
        saveTrackPreference: (_item, change) => Object.assign(preference, change),
        pauseMusic,
    });
    const player = { seek: jest.fn(), enterPictureInPicture: jest.fn() };
    controller.attachPlayer(player);

    const getSession = controller.session.getValue;
    return {
        ...progress,
        controller,
        getSession,
        player,
        server,
        progressClient,
        appLifecycle,
        fetchDetail,
        pauseMusic,
        preference,
    };
}

export type VideoTestContext = ReturnType<typeof setUpVideoController>;

/** The stream is open, and the player has not loaded it yet. */
export async function openVideo(options?: SetUpOptions): Promise<VideoTestContext> {
    const context = setUpVideoController(options);
    context.controller.start();
    await flushTasks();
    return context;
}

export async function playVideo(options?: SetUpOptions): Promise<VideoTestContext> {
    const context = await openVideo(options);
    emitStart(context.controller);
    await flushTasks();
    return context;
}
