import type { ServerKind } from '@/domain/server';
import type { VideoController } from '@/playback/video/VideoController';
import { selectActiveServerId } from '@/store/servers';
import type { AppServices } from '@/store/startAppServices';
import { connectVideoController } from '@/store/video/connectVideoController';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import type { DemoItemReference } from '../../dev/demo-library/items';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { addCleanup } from './cleanup';
import { startTestServer, type TestServer } from './startTestServer';
import { startTestServices, type TestAppOptions } from './startTestServices';
import { emitStart } from './videoEvents';
import { waitUntil } from './waitUntil';

export interface SignedInApp extends AppServices {
    platform: FakePlatform;
    server: TestServer;
    serverId: string;
}

/** The app's services without screens, signed in to `server`. */
export async function signInToServer(
    server: TestServer,
    { platform = createFakePlatform(), ...options }: TestAppOptions = {},
): Promise<SignedInApp> {
    const services = await startTestServices({
        ...options,
        platform,
        plexUrls: server.plexUrls,
        signIns: [server.createSignInResult()],
    });
    await services.flushState();
    const serverId = selectActiveServerId(services.store.getState()) ?? '';
    return { ...services, platform, server, serverId };
}

export async function startSignedIn(
    kind: ServerKind,
    options?: TestAppOptions,
): Promise<SignedInApp> {
    return signInToServer(await startTestServer(kind), options);
}

export function startVideo(app: SignedInApp, item: DemoItemReference): VideoController {
    const controller = connectVideoController(app, app.serverId, {
        itemId: app.server.getItemId(item),
    });
    addCleanup(controller.stop);
    controller.start();
    return controller;
}

export function waitForStream(controller: VideoController): Promise<void> {
    return waitUntil(() => expect(controller.session.getValue().state).toBe('loading'));
}

export async function playVideo(
    app: SignedInApp,
    item: DemoItemReference,
): Promise<VideoController> {
    const controller = startVideo(app, item);
    await waitForStream(controller);
    emitStart(controller);
    return controller;
}

export async function playAlbum({
    clients,
    server,
    serverId,
    musicController,
    platform,
}: SignedInApp): Promise<void> {
    const tracks = await clients
        .getClient(serverId)
        .music.getAlbumTracks(server.getItemId(DEMO_ITEMS.hiResAlbum));
    musicController.playTracks({ title: 'Album', tracks });
    await waitUntil(() => expect(platform.audioPlayer.source).not.toBeNull());
    platform.audioPlayer.emit({ type: 'progress', positionMs: 1_000 });
}
