import { setMaxListeners } from 'node:events';
import type { ServerKind } from '@/domain/server';
import type { DemoLibrary } from '../../dev/demo-library/model';
import { createMusicLibrary } from '../../test/fixtures/createMusicLibrary';
import { setUpDjBuilder, type DjTestContext } from '../../test/support/setUpDjBuilder';
import { SERVER_KINDS } from '../../test/support/startTestServer';
import type { TrackSummary } from './relayApi';

// Plex's 20 parallel album requests share one signal, and Node warns above 10 listeners.
setMaxListeners(100);

const MIXED_LIBRARY = createMusicLibrary([
    { genre: 'Rock', trackCount: 3_000 },
    { genre: 'Folk', trackCount: 3_000 },
    { genre: 'Rock', trackCount: 40, artistName: 'Neon Arcade', year: 1984 },
    { genre: 'Jazz', trackCount: 60, artistName: 'Amos Vane Quintet', year: 1961 },
    { genre: 'Soul', trackCount: 1_500 },
]);

/** The summaries that the relay receives. */
async function sendPrompt(
    { builder, relay }: DjTestContext,
    prompt: string,
): Promise<TrackSummary[]> {
    await builder.startBuild({ prompt, playlistLength: 10 });
    return relay.bodies.at(-1)?.tracks ?? [];
}

async function sampleLibrary(
    library: DemoLibrary,
    prompt: string,
    kind?: ServerKind,
): Promise<TrackSummary[]> {
    return sendPrompt(await setUpDjBuilder({ kind, library }), prompt);
}

function countMatches(tracks: TrackSummary[], field: 'genre' | 'artist', value: string): number {
    return tracks.filter(track => track[field] === value).length;
}

describe.each(SERVER_KINDS)('sampling on %s', kind => {
    it('sends all 100 bossa nova tracks of 50,000 first, in a bounded number of requests', async () => {
        const library = createMusicLibrary([
            { genre: 'Rock', trackCount: 25_000 },
            { genre: 'Bossa Nova', trackCount: 100 },
            { genre: 'Folk', trackCount: 24_900 },
        ]);
        const context = await setUpDjBuilder({ kind, library });

        const tracks = await sendPrompt(context, 'bossa nova for dinner');

        expect(new Set(tracks.map(({ title }) => title)).size).toBe(2_000);
        expect(countMatches(tracks.slice(0, 100), 'genre', 'Bossa Nova')).toBe(100);
        // Plex keeps genres on albums, which it serves 100 at a time.
        expect(context.server.requests.length).toBeLessThanOrEqual(kind === 'plex' ? 40 : 10);
    });

    it('sends the tracks of a named artist and a named decade first', async () => {
        const tracks = await sampleLibrary(MIXED_LIBRARY, 'amos vane quintet, then the 80s', kind);

        expect(countMatches(tracks.slice(0, 100), 'artist', 'Amos Vane Quintet')).toBe(60);
        expect(countMatches(tracks.slice(0, 100), 'artist', 'Neon Arcade')).toBe(40);
    });

    it('sends every track of several small libraries', async () => {
        const library = createMusicLibrary(
            [{ genre: 'Jazz', trackCount: 30 }],
            [],
            [{ genre: 'Folk', trackCount: 7 }],
        );

        const tracks = await sampleLibrary(library, 'anything', kind);

        expect(countMatches(tracks, 'genre', 'Jazz')).toBe(30);
        expect(countMatches(tracks, 'genre', 'Folk')).toBe(7);
    });
});

describe('sampling above 2,000 tracks', () => {
    it('keeps a small genre beside a large one', async () => {
        const tracks = await sampleLibrary(MIXED_LIBRARY, 'folk and jazz');

        expect(countMatches(tracks, 'genre', 'Jazz')).toBe(60);
        expect(countMatches(tracks, 'genre', 'Folk')).toBe(1_940);
    });

    it('starts with the 500 most played tracks when the prompt names nothing', async () => {
        const playCounts = (await sampleLibrary(MIXED_LIBRARY, 'something nice')).map(
            ({ playCount }) => playCount,
        );

        expect(Math.min(...playCounts.slice(0, 500))).toBeGreaterThanOrEqual(
            Math.max(...playCounts.slice(500)),
        );
        expect(playCounts.slice(500, 550)).toContain(0);
    });

    it('draws the rest anew for each build', async () => {
        const context = await setUpDjBuilder({ library: MIXED_LIBRARY });
        const firstTitles = new Set(
            (await sendPrompt(context, 'something nice')).map(({ title }) => title),
        );

        const tracks = await sendPrompt(context, 'something nice');

        expect(tracks.filter(({ title }) => !firstTitles.has(title)).length).toBeGreaterThan(500);
    });

    it('finds a named genre in a second library', async () => {
        const library = createMusicLibrary(
            [{ genre: 'Rock', trackCount: 4_000 }],
            [{ genre: 'Jazz', trackCount: 50 }],
        );

        const tracks = await sampleLibrary(library, 'late jazz');

        expect(countMatches(tracks.slice(0, 50), 'genre', 'Jazz')).toBe(50);
    });

    it('finds an artist beyond the first page of artists', async () => {
        const groups = Array.from({ length: 1_100 }, (_, index) => ({
            genre: 'Rock',
            trackCount: 2,
            artistName: `Band ${index}`,
        }));
        const library = createMusicLibrary([
            ...groups,
            { genre: 'Folk', trackCount: 9, artistName: 'Wren Tallow' },
        ]);

        const tracks = await sampleLibrary(library, 'wren tallow');

        expect(countMatches(tracks.slice(0, 9), 'artist', 'Wren Tallow')).toBe(9);
    });
});
