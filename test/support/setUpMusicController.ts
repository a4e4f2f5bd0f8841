import { setImmediate as waitForImmediate } from 'node:timers/promises';
import type { Track } from '@/domain/items';
import type { StreamSession } from '@/domain/playback';
import { MediaServerError, type MediaServerErrorKind } from '@/media-servers/MediaServerError';
import type { VerifiedConnection } from '@/media-servers/ServerConnection';
import type { AudioPlayer } from '@/platform/audio';
import { createMusicController } from '@/playback/music/createMusicController';
import type {
    MusicController,
    MusicNotice,
    MusicServerClient,
    MusicStore,
    SavedPosition,
    ServerQueue,
} from '@/playback/music/MusicController';
import type { ProgressReporter } from '@/playback/ProgressReporter';
import { createEmitter } from '@/utility/createEmitter';
import {
    createFakeAudioOutput,
    createFakeAudioPlayer,
    type FakeAudioOutput,
    type FakeAudioPlayer,
} from '../fakes/createFakeAudio';
import { createFakeNetwork, type FakeNetwork } from '../fakes/createFakeNetwork';
import { DEVICE_PROFILES } from '../fixtures/deviceProfiles';
import { createTrack } from '../fixtures/factories';
import { addCleanup } from './cleanup';

/** An in-memory server. Its URLs are never requested. */
export interface FakeMusicServer {
    baseUrl: string;
    /** Fails every connection attempt and request. */
    errorKind: MediaServerErrorKind | null;
    tracks: Track[];
    requestedTrackIds: string[][];
    openSessions: Set<StreamSession>;
}

interface MemoryMusicStore extends MusicStore {
    setActiveServerId(serverId: string | null): void;
}

export interface MusicSetup {
    controller: MusicController;
    store: MemoryMusicStore;
    server: FakeMusicServer;
    tracks: Track[];
    /** Unused when the test supplies its own `audioPlayer`. */
    fakePlayer: FakeAudioPlayer;
    audioOutput: FakeAudioOutput;
    network: FakeNetwork;
    notices: MusicNotice[];
    /** For example `stop track-1 180000`. Periodic progress reports are left out. */
    reports: string[];
    getQueuedTrackIds(): string[];
}

interface MusicSetupOptions {
    audioPlayer?: AudioPlayer;
    tracks?: Track[];
    store?: MemoryMusicStore;
}

/** Their ids are `track-1`, `track-2` and so on. */
export function createTracks(trackCount: number): Track[] {
    return Array.from({ length: trackCount }, (_, index) =>
        createTrack({ id: `track-${index + 1}`, title: `Track ${index + 1}` }),
    );
}

/** Resolves once every promise chain that needs no timer and no I/O has finished. */
export function flushPromises(): Promise<void> {
    return waitForImmediate();
}

function createMemoryMusicStore(): MemoryMusicStore {
    const serverChanges = createEmitter();
    let activeServerId: string | null = 'server-1';
    let queue: ServerQueue | null = null;
    let position: SavedPosition = { positionMs: 0, track: null };
    return {
        getActiveServerId: () => activeServerId,
        setActiveServerId(serverId) {
            activeServerId = serverId;
            serverChanges.emit();
        },
        getQueue: () => (queue?.serverId === activeServerId ? queue : null),
        setQueue: (_serverId, newQueue) => (queue = newQueue),
        getPosition: () => position,
        setPosition: (serverId, newPosition) =>
            (position = queue?.serverId === serverId ? newPosition : position),
        addServerChangeListener: serverChanges.addListener,
    };
}

function createFakeConnection(server: FakeMusicServer) {
    let verified: VerifiedConnection | null = null;
    return {
        async connect(): Promise<VerifiedConnection> {
            if (server.errorKind) {
                throw new MediaServerError(server.errorKind, 'The fake server is set to fail');
            }
            const credentials = { serverToken: 'token', accountToken: null };
            return (verified ??= {
                baseUrl: server.baseUrl,
                type: 'local',
                credentials,
                headers: {},
            });
        },
        invalidate: () => (verified = null),
        getVerifiedConnection: () => verified,
    };
}

function createFakeClient(
    server: FakeMusicServer,
    connect: () => Promise<VerifiedConnection>,
): MusicServerClient {
    let sessionCount = 0;
    return {
        getImageSource: path => ({ uri: server.baseUrl + path, headers: {}, cache: 'immutable' }),
        music: {
            async getTracks(trackIds) {
                await connect();
                server.requestedTrackIds.push(trackIds);
                return server.tracks.filter(track => trackIds.includes(track.id));
            },
        },
        playback: {
            async openAudioStream({ id }, delivery) {
                const { baseUrl } = await connect();
                const isConverted = delivery === 'converted';
                const session: StreamSession = {
                    id: `session-${++sessionCount}`,
                    itemId: id,
                    versionId: id,
                    mediaType: 'audio',
                    mode: isConverted ? 'transcode' : 'direct',
                    transcodeId: null,
                    audioTrackId: null,
                    subtitleTrackId: null,
                };
                server.openSessions.add(session);
                const source = {
                    uri: `${baseUrl}/${id}/${delivery}`,
                    headers: { Accept: '*/*' },
                    isHls: isConverted,
                };
                return { source, session, convertedCodec: isConverted ? 'aac' : null };
            },
            closeStream: async session => void server.openSessions.delete(session),
        },
    };
}

function createRecordingReporter(reports: string[]): ProgressReporter {
    return {
        startReports({ session: { itemId } }) {
            reports.push(`start ${itemId}`);
            return {
                reportProgress: () => undefined,
                reportSessionChange: () => undefined,
                reportPause: positionMs => reports.push(`pause ${itemId} ${positionMs}`),
                reportStop: async positionMs => void reports.push(`stop ${itemId} ${positionMs}`),
            };
        },
    };
}

/** Constructs the real controller over in-memory fakes. */
export function setUpMusicController({
    audioPlayer,
    tracks = createTracks(3),
    store = createMemoryMusicStore(),
}: MusicSetupOptions = {}): MusicSetup {
    const server: FakeMusicServer = {
        baseUrl: 'fake://home',
        errorKind: null,
        tracks,
        requestedTrackIds: [],
        openSessions: new Set(),
    };
    const connection = createFakeConnection(server);
    const client = createFakeClient(server, connection.connect);
    const fakePlayer = createFakeAudioPlayer();
    const audioOutput = createFakeAudioOutput();
    const network = createFakeNetwork();
    const notices: MusicNotice[] = [];
    const reports: string[] = [];
    const controller = createMusicController({
        store,
        audioPlayer: audioPlayer ?? fakePlayer,
        audioOutput,
        network,
        progressReporter: createRecordingReporter(reports),
        getDeviceCapabilities: async () => DEVICE_PROFILES.iphone15Pro,
        getClient: () => client,
        getConnection: () => connection,
    });
    controller.addNoticeListener(notice => notices.push(notice));
    addCleanup(controller.dispose);

    const getQueuedTrackIds = () => store.getQueue()?.entries.map(entry => entry.trackId) ?? [];
    return {
        controller,
        store,
        server,
        tracks,
        fakePlayer,
        audioOutput,
        network,
        notices,
        reports,
        getQueuedTrackIds,
    };
}

/** Starts the tracks as an album, and waits until the first is in the player. */
export async function playAlbum(options?: MusicSetupOptions): Promise<MusicSetup> {
    const setup = setUpMusicController(options);
    setup.controller.playTracks({ title: 'Album', tracks: setup.tracks });
    await flushPromises();
    return setup;
}
