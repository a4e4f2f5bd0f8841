import type { PlaybackDecision } from '@/domain/playback';
import type {
    MediaServerClient,
    ProgressReport,
    VideoStream,
} from '@/media-servers/MediaServerClient';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import type { DemoItemReference } from '../../dev/demo-library/items';
import type { FakePlex } from '../../dev/fake-servers/plex/startFakePlex';
import { TEST_LOGINS } from '../../dev/testLogins';
import { DEVICE_PROFILES } from '../fixtures/deviceProfiles';
import { connectToFakePlex } from '../support/connectToFakePlex';
import { startTestPlex } from '../support/startTestServer';

const DIRECT: PlaybackDecision = { mode: 'direct', reason: null };
const REMUX: PlaybackDecision = { mode: 'remux', reason: 'containerUnsupported' };
const TRANSCODE: PlaybackDecision = { mode: 'transcode', reason: 'bitrateAboveLimit' };

let plex: FakePlex;
let client: MediaServerClient;

beforeEach(async () => {
    plex = await startTestPlex();
    client = await connectToFakePlex(plex);
});

interface StreamOptions {
    item?: DemoItemReference;
    subtitleLanguage?: string;
    maxBitrateKbps?: number;
}

async function openStream(
    decision: PlaybackDecision,
    options: StreamOptions = {},
): Promise<VideoStream> {
    const itemId = plex.getItemId(options.item ?? DEMO_ITEMS.directPlayMovie);
    const version = (await client.library.getDetail(itemId)).versions[0]!;
    const subtitleTrack = version.subtitleTracks.find(
        track => track.language === options.subtitleLanguage,
    );
    return client.playback.openVideoStream({
        itemId,
        version,
        decision,
        audioTrack: version.audioTracks[0] ?? null,
        subtitleTrack: subtitleTrack ?? null,
        capabilities: DEVICE_PROFILES.iphone13,
        maxBitrateKbps: options.maxBitrateKbps ?? null,
        startPositionMs: Promise.resolve(0),
    });
}

function createReport(
    { session }: VideoStream,
    event: ProgressReport['event'],
    positionMs = 120_000,
): ProgressReport {
    return { session, event, positionMs, durationMs: 600_000 };
}

function countRequests(pathEnd: string): number {
    return plex.requests.filter(({ path }) => path.endsWith(pathEnd)).length;
}

describe('opening a video stream', () => {
    it.each([DIRECT, REMUX, TRANSCODE])(
        'gives a $mode URL that works without headers',
        async decision => {
            const { source } = await openStream(decision);

            expect((await fetch(source.uri, { method: 'HEAD' })).status).toBe(200);
        },
    );

    it.each([
        [1_500, 405],
        [4_000, 720],
        [8_000, 1080],
    ])('scales a transcode at %i kbps to a height of %i', async (maxBitrateKbps, height) => {
        const { output } = await openStream(TRANSCODE, {
            item: DEMO_ITEMS.hdr10Movie,
            maxBitrateKbps,
        });

        expect(output).toMatchObject({ height, bitrateKbps: maxBitrateKbps });
    });

    it('transcodes when the server declines direct play', async () => {
        plex.settings.allowsDirectPlay = false;

        const { decision } = await openStream(DIRECT);

        expect(decision).toEqual({ mode: 'transcode', reason: 'serverDecision' });
    });

    it('reports a missing remote pass without trying a transcode', async () => {
        plex.settings.hasRemotePass = false;
        plex.connections = [{ type: 'remote', url: plex.url }];
        client = await connectToFakePlex(plex);

        await expect(openStream(DIRECT)).rejects.toMatchObject({
            kind: 'remotePlaybackNotEntitled',
        });
        expect(countRequests('/decision')).toBe(1);
    });

    it('reports that Dolby Vision profile 5 cannot be transcoded', async () => {
        const stream = openStream(TRANSCODE, { item: DEMO_ITEMS.dolbyVisionMovie });

        await expect(stream).rejects.toMatchObject({ kind: 'dolbyVisionRefused' });
    });

    it('reports that the server does not convert', async () => {
        client = await connectToFakePlex(plex, TEST_LOGINS.withoutTranscoding);

        await expect(openStream(TRANSCODE)).rejects.toMatchObject({ kind: 'conversionForbidden' });
    });
});

describe('subtitles', () => {
    it.each([
        ['an external file', DIRECT, DEMO_ITEMS.multiTrackEpisode, 'spa', 'text'],
        ['embedded text in direct play', DIRECT, DEMO_ITEMS.multiTrackEpisode, 'fra', 'embedded'],
        ['embedded text in a remux', REMUX, DEMO_ITEMS.mkvMovie, 'spa', 'hls'],
        ['a bitmap track', TRANSCODE, DEMO_ITEMS.mkvMovie, 'eng', 'burnedIn'],
    ])('delivers %s', async (_name, decision, item, subtitleLanguage, expectedDelivery) => {
        const stream = await openStream(decision, { item, subtitleLanguage });

        expect(stream.subtitleDelivery).toBe(expectedDelivery);
    });

    it('gets the selected embedded track as a rendition of the playlist', async () => {
        const { source } = await openStream(REMUX, {
            item: DEMO_ITEMS.mkvMovie,
            subtitleLanguage: 'spa',
        });

        expect(await (await fetch(source.uri)).text()).toMatch(/TYPE=SUBTITLES.*LANGUAGE="es"/);
    });
});

describe('progress reports', () => {
    it('keeps the encoder alive while paused', async () => {
        await client.progress.sendReport(createReport(await openStream(TRANSCODE), 'pause'));

        expect(countRequests('/ping')).toBe(1);
    });

    it('stops the session of a replaced stream', async () => {
        const replacedSession = (await openStream(DIRECT)).session;
        const report = createReport(await openStream(TRANSCODE), 'progress');

        await client.progress.sendReport({ ...report, replacedSession });

        const timelines = plex.requests
            .filter(({ path }) => path === '/:/timeline')
            .map(({ headers, query }) => [headers['x-plex-session-identifier'], query.state]);
        expect(timelines).toEqual([
            [replacedSession.id, 'stopped'],
            [report.session.id, 'playing'],
        ]);
    });

    it("returns the owner's message when the server ends the playback", async () => {
        plex.settings.terminationText = 'Time for bed';

        const result = await client.progress.sendReport(
            createReport(await openStream(DIRECT), 'progress'),
        );

        expect(result.terminationMessage).toBe('Time for bed');
    });

    it.each([0.9, 0.99])(
        'counts one play for a stop at 95%% with a server threshold of %s',
        async ratio => {
            plex.settings.watchedRatio = ratio;
            const stream = await openStream(DIRECT);

            await client.progress.sendReport(createReport(stream, 'stop', 570_000));

            const user = plex.getUser(TEST_LOGINS.withoutProgress);
            const state = user.getItemState({ id: Number(stream.session.itemId) });
            expect(state).toMatchObject({ isWatched: true, playCount: 1, positionMs: 0 });
        },
    );
});
