import type { DjRequest } from '@/dj/DjRequest';
import type { DjScenario } from '../../../dev/fake-servers/dj-relay/startFakeDjRelay';
import type { Fault } from '../../../dev/fake-servers/shared/faults';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createMusicLibrary } from '../../../test/fixtures/createMusicLibrary';
import { setUpDjBuilder, type DjTestContext } from '../../../test/support/setUpDjBuilder';
import { startTestServices } from '../../../test/support/startTestServices';
import { waitUntil } from '../../../test/support/waitUntil';
import { removeServer, saveSignIn } from '../servers/thunks';
import { settingsChanged } from '../settings';
import { djTrackRemoved, selectDjEntry } from './index';

const REQUEST: DjRequest = { prompt: 'Night drive', playlistLength: 10 };

function getResultTitles({ getEntry }: DjTestContext): string[] | undefined {
    return getEntry()?.lastResult?.tracks.map(({ title }) => title);
}

function getSentTitles({ relay }: DjTestContext, indexes: number[]): (string | undefined)[] {
    return indexes.map(index => relay.bodies[0]?.tracks[index]?.title);
}

describe('a build', () => {
    it("keeps the relay's order, without unknown and repeated ids", async () => {
        const context = await setUpDjBuilder();
        context.relay.setScenario({ trackIds: ['5', 'unknown', '1', '5', '2', '9999', '4', '3'] });

        await context.builder.startBuild(REQUEST);

        expect(getResultTitles(context)).toEqual(getSentTitles(context, [4, 0, 1, 3, 2]));
    });

    it('keeps at most the requested length', async () => {
        const context = await setUpDjBuilder();
        context.relay.setScenario({
            trackIds: Array.from({ length: 30 }, (_, index) => `${index + 1}`),
        });

        await context.builder.startBuild(REQUEST);

        expect(getResultTitles(context)).toHaveLength(10);
    });

    it('sends nothing without consent', async () => {
        const { builder, relay } = await setUpDjBuilder({ hasConsent: false });

        await builder.startBuild(REQUEST);

        expect(relay.requests).toEqual([]);
    });

    it('runs once on a double tap', async () => {
        const { builder, relay } = await setUpDjBuilder();

        await Promise.all([builder.startBuild(REQUEST), builder.startBuild(REQUEST)]);

        expect(relay.requests).toHaveLength(1);
    });

    it('survives a restart with its request and result', async () => {
        const { builder, services, platform, serverId } = await setUpDjBuilder();
        await builder.startBuild(REQUEST);
        await services.flushState();

        const { store } = await startTestServices({ platform });

        const entry = selectDjEntry(store.getState(), serverId);
        expect(entry?.lastRequest).toEqual(REQUEST);
        expect(entry?.lastResult?.tracks).toHaveLength(5);
    });

    it('has no result once its last track is removed', async () => {
        const { builder, services, serverId, getEntry } = await setUpDjBuilder();
        await builder.startBuild(REQUEST);

        for (const { id } of getEntry()!.lastResult!.tracks) {
            services.store.dispatch(djTrackRemoved({ serverId, trackId: id }));
        }

        expect(getEntry()?.lastResult).toBeNull();
    });
});

describe('a failed build', () => {
    it.each<[DjScenario, string]>([
        ['threeIds', 'tooFewResults'],
        [{ trackIds: ['1', '2', '3', '4', '4', 'unknown'] }, 'tooFewResults'],
        ['serverError', 'refused'],
    ])('reports the response %j as %s', async (scenario, kind) => {
        const { builder, relay } = await setUpDjBuilder();
        relay.setScenario(scenario);

        await builder.startBuild(REQUEST);

        expect(builder.state.getValue()).toEqual({ status: 'failed', failure: { kind } });
    });

    it.each<[Fault, string]>([
        [{ type: 'status', status: 429 }, 'dailyLimit'],
        [{ type: 'status', status: 502 }, 'refused'],
        [{ type: 'html' }, 'refused'],
        [{ type: 'offline' }, 'noInternet'],
    ])('reports the fault %j as %s', async (fault, kind) => {
        const { builder, relay } = await setUpDjBuilder();
        relay.setFault(fault);

        await builder.startBuild(REQUEST);

        expect(builder.state.getValue()).toEqual({ status: 'failed', failure: { kind } });
    });

    it('reports a late response as a timeout', async () => {
        const { builder, relay } = await setUpDjBuilder({ timeouts: { djRequestMs: 300 } });
        relay.setScenario('lateResponse');

        await builder.startBuild(REQUEST);

        expect(builder.state.getValue()).toEqual({
            status: 'failed',
            failure: { kind: 'timeout' },
        });
    });

    it("reports the media server's error", async () => {
        const { builder, server } = await setUpDjBuilder();
        server.setFault({ type: 'status', status: 500, path: '/Items' });

        await builder.startBuild(REQUEST);

        expect(builder.state.getValue()).toMatchObject({
            failure: { kind: 'mediaServer', errorKind: 'serverError' },
        });
    });

    it('sends nothing for a library of fewer than 5 tracks', async () => {
        const library = createMusicLibrary([{ genre: 'Jazz', trackCount: 4 }]);
        const { builder, relay } = await setUpDjBuilder({ library });

        await builder.startBuild(REQUEST);

        expect(builder.state.getValue()).toMatchObject({ failure: { kind: 'libraryTooSmall' } });
        expect(relay.requests).toEqual([]);
    });

    it('keeps the previous result', async () => {
        const { builder, relay, getEntry } = await setUpDjBuilder();
        await builder.startBuild(REQUEST);
        relay.setScenario('serverError');

        await builder.startBuild({ ...REQUEST, prompt: 'Deep focus' });

        expect(getEntry()?.lastResult?.request).toEqual(REQUEST);
    });
});

describe('a cancelled build', () => {
    it.each<[string, (context: DjTestContext) => unknown]>([
        ['Cancel', ({ builder }) => builder.cancelBuild()],
        [
            'a switch of server',
            ({ services, server }) =>
                services.store.dispatch(
                    saveSignIn(server.createSignInResult(TEST_LOGINS.withoutProgress)),
                ),
        ],
        [
            'removal of the server',
            ({ services, serverId }) => services.store.dispatch(removeServer(serverId)),
        ],
        [
            'turning the AI DJ off',
            ({ services }) => services.store.dispatch(settingsChanged({ isDjEnabled: false })),
        ],
    ])('ends without a result or a failure on %s', async (_name, interruptBuild) => {
        const context = await setUpDjBuilder();
        const { builder, relay, services } = context;
        relay.setScenario('lateResponse');
        const build = builder.startBuild(REQUEST);
        await waitUntil(() => expect(relay.bodies).toHaveLength(1));

        await interruptBuild(context);
        await build;

        const entries = Object.values(services.store.getState().dj.byServerId);
        expect(entries.filter(entry => entry.lastResult !== null)).toEqual([]);
        expect(builder.state.getValue()).toEqual({ status: 'idle' });
    });

    it('sends nothing when it was still reading the library', async () => {
        const { builder, relay } = await setUpDjBuilder();

        const build = builder.startBuild(REQUEST);
        builder.cancelBuild();
        await build;

        expect(relay.requests).toEqual([]);
    });

    it('does not disturb the next build', async () => {
        const { builder, getEntry } = await setUpDjBuilder();
        const cancelledBuild = builder.startBuild(REQUEST);
        builder.cancelBuild();

        await Promise.all([
            cancelledBuild,
            builder.startBuild({ ...REQUEST, prompt: 'Deep focus' }),
        ]);

        expect(getEntry()?.lastResult?.request.prompt).toBe('Deep focus');
    });
});
