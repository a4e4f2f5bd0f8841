import type { ServerKind } from '@/domain/server';
import { markWatched } from '@/store/progress/markWatched';
import { reconnectServer } from '@/store/servers/thunks';
import type { AppServices } from '@/store/startAppServices';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import { findDemoItem, type DemoItemReference } from '../../dev/demo-library/items';
import { TEST_LOGINS } from '../../dev/testLogins';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { DEVICE_PROFILES } from '../fixtures/deviceProfiles';
import {
    playVideo,
    type SignedInApp,
    startSignedIn,
    startVideo,
    waitForStream,
} from '../support/startSignedIn';
import { SERVER_KINDS } from '../support/startTestServer';
import { startTestServices, type TestAppOptions } from '../support/startTestServices';
import { emitProgress, emitStart } from '../support/videoEvents';
import { waitUntil } from '../support/waitUntil';

const MOVIE = DEMO_ITEMS.directPlayMovie;

/** The real store, reporter and clients against a fake server. */
async function setUpPlayback(kind: ServerKind, options: TestAppOptions = {}) {
    const services = await startSignedIn(kind, options);
    const { server, serverId, platform } = services;
    const user = server.getUser(TEST_LOGINS.withProgress);

    const start = (item: DemoItemReference) => startVideo(services, item);
    const play = (item: DemoItemReference, app = services) => playVideo(app, item);

    async function stopWhileOffline(item: DemoItemReference): Promise<void> {
        const controller = await play(item);
        emitProgress(controller, 400_000);
        server.setFault({ type: 'offline' });
        await controller.stop();
    }

    async function restart(): Promise<SignedInApp> {
        await services.flushState();
        services.dispose();
        const restarted = await startTestServices({
            ...options,
            platform,
            plexUrls: server.plexUrls,
        });
        return { ...restarted, platform, server, serverId };
    }

    const getItemState = (item: DemoItemReference) =>
        user.getItemState(findDemoItem(server.library, item));
    return {
        server,
        services,
        serverId,
        user,
        start,
        play,
        stopWhileOffline,
        restart,
        getItemState,
    };
}

function getPendingEntries({ store }: AppServices): unknown[] {
    return Object.values(store.getState().pendingProgress.byServerId).flat();
}

describe.each(SERVER_KINDS)('%s', kind => {
    it('stops every transcode after a fallback, a track change and the exit', async () => {
        const { server, play } = await setUpPlayback(kind);
        const controller = await play(DEMO_ITEMS.multiTrackEpisode);
        controller.playerEvents.onError();
        await waitForStream(controller);
        emitStart(controller);

        controller.selectAudioTrack(
            controller.session.getValue().selection!.version.audioTracks[1]!,
        );
        await waitForStream(controller);
        await waitUntil(() => expect(server.getOpenTranscodeCount()).toBe(1));
        await controller.stop();

        expect(server.getOpenTranscodeCount()).toBe(0);
    });

    it('converts only the audio and the container of a TrueHD MKV', async () => {
        const { play } = await setUpPlayback(kind);

        const controller = await play(DEMO_ITEMS.mkvMovie);

        expect(controller.session.getValue().stream?.decision.mode).toBe('remux');
    });

    it('keeps the track choice of a show across a restart', async () => {
        const { play, restart } = await setUpPlayback(kind);
        const first = await play(DEMO_ITEMS.multiTrackEpisode);
        const { subtitleTracks } = first.session.getValue().selection!.version;
        first.selectSubtitleTrack(subtitleTracks.find(track => track.language === 'spa')!);
        await first.stop();

        const second = await play(DEMO_ITEMS.nextMultiTrackEpisode, await restart());

        expect(second.session.getValue().selection?.subtitleTrack?.language).toBe('spa');
    });

    it('sends a failed report on reconnect', async () => {
        const { server, services, serverId, stopWhileOffline, getItemState } =
            await setUpPlayback(kind);
        await stopWhileOffline(MOVIE);

        server.setFault(null);
        await services.store.dispatch(reconnectServer(serverId));

        await waitUntil(() => expect(getItemState(MOVIE).positionMs).toBe(400_000));
    });

    it('sends a failed report after a restart', async () => {
        const { server, stopWhileOffline, restart, getItemState } = await setUpPlayback(kind);
        await stopWhileOffline(MOVIE);

        await restart();
        server.setFault(null);

        await waitUntil(() => expect(getItemState(MOVIE).positionMs).toBe(400_000));
    });

    it('does not overwrite newer progress from another device', async () => {
        const { server, services, user, stopWhileOffline, getItemState } =
            await setUpPlayback(kind);
        await stopWhileOffline(MOVIE);
        const progress = { positionMs: 100_000, lastPlayedAt: Date.now() + 60_000 };
        user.setItemState(findDemoItem(server.library, MOVIE), progress);

        server.setFault(null);

        await waitUntil(() => expect(getPendingEntries(services)).toEqual([]));
        expect(getItemState(MOVIE).positionMs).toBe(100_000);
    });

    it("deletes an episode's failed report when its show is marked unwatched", async () => {
        const { server, services, serverId, play } = await setUpPlayback(kind);
        const controller = await play(DEMO_ITEMS.inProgressEpisode);
        server.setFault({ type: 'status', status: 500 });
        await controller.stop();
        server.setFault(null);
        expect(getPendingEntries(services)).toHaveLength(1);

        await services.store.dispatch(
            markWatched(serverId, server.getItemId(DEMO_ITEMS.multiTrackShow), false),
        );

        expect(getPendingEntries(services)).toEqual([]);
    });
});

describe('an MP4 with HEVC tagged hvc1, on an iPhone', () => {
    it.each([
        ['plays directly from Jellyfin', 'jellyfin', 'direct'],
        ['is remuxed by Plex, which does not report the tag', 'plex', 'remux'],
    ] as const)('%s', async (_name, kind, expectedMode) => {
        const { play } = await setUpPlayback(kind, {
            platform: createFakePlatform(DEVICE_PROFILES.iphone13),
        });

        const controller = await play(DEMO_ITEMS.hevcMovie);

        expect(controller.session.getValue().stream?.decision.mode).toBe(expectedMode);
    });
});

describe('Dolby Vision 5 on a device without it', () => {
    const capabilities = { ...DEVICE_PROFILES.iphone13, hdrFormats: [] };

    it('is transcoded by Jellyfin', async () => {
        const { play } = await setUpPlayback('jellyfin', {
            platform: createFakePlatform(capabilities),
        });

        const controller = await play(DEMO_ITEMS.dolbyVisionMovie);

        expect(controller.session.getValue().stream?.decision).toEqual({
            mode: 'transcode',
            reason: 'dolbyVisionUnsupported',
        });
    });

    it('is refused by Plex', async () => {
        const { start } = await setUpPlayback('plex', {
            platform: createFakePlatform(capabilities),
        });

        const controller = start(DEMO_ITEMS.dolbyVisionMovie);

        await waitUntil(() =>
            expect(controller.session.getValue().failure).toEqual({ kind: 'dolbyVisionRefused' }),
        );
    });
});
