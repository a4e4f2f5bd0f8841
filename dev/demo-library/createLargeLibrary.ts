import catalog from './catalog.json';
import { MELODIES } from './clips';
import { addTrackStates } from './createDemoActivity';
import { PLAYLIST_TITLES, SECTION_TITLES } from './demoItems';
import { describeAudioFile } from './describeAudioFile';
import { getCyclicElement } from './getCyclicElement';
import { LibraryBuilder } from './LibraryBuilder';
import type { DemoActivity, DemoLibrary, DemoMovie, DemoTrack } from './model';
import { PLAIN_VERSION } from './versions';

export interface LargeLibraryOptions {
    movieCount?: number;
    albumCount?: number;
    trackCount?: number;
    /** The playlist repeats no track, so it has at most `trackCount` entries. */
    playlistLength?: number;
    /** A positive integer. */
    seed?: number;
}

/** Returns an integer from 0 to 2^31 - 2. */
type RandomSource = () => number;

const FIRST_WORDS = `7 24 1984 Amber Ångström Broken Crimson Distant Electric Éternel Faded Golden
    Hidden Iron Jade Kindred Lonely Midnight Northern Open Öde Painted Quiet Restless Silent
    Tender Unseen Über Velvet Wild Xenon Yellow Zero`.split(/\s+/);
const SECOND_WORDS = `Autumn Border Café City Desert Echo Forest Garden Harbor Island Lantern
    Meadow Mirror Ocean Orchard River Signal Summer Thunder Valley Winter`.split(/\s+/);
const THIRD_WORDS = `Affair Ballad Chronicle Crossing Dreams Express Games Hours Letters Lights
    Parade Promise Road Secret Society Song Story Voyage Waltz`.split(/\s+/);

const MOVIE_GENRES = [...new Set(catalog.movies.flatMap(movie => movie.genres))];
const MUSIC_GENRES = [...new Set(catalog.albums.map(album => album.genre))];
const ALBUMS_PER_ARTIST = 5;
const NEWEST_ADDED_AT = Date.UTC(2026, 11, 20);
const MINUTE_MS = 60_000;

/** The Park-Miller generator. */
function createRandomSource(seed: number): RandomSource {
    let state = seed;
    return () => {
        state = (state * 48_271) % 2_147_483_647;
        return state;
    };
}

/** Titles can repeat, as they do in real libraries. */
function createTitle(random: RandomSource): string {
    const words = [FIRST_WORDS, SECOND_WORDS, THIRD_WORDS].map(list =>
        getCyclicElement(list, random()),
    );
    return `${random() % 10 === 0 ? 'The ' : ''}${words.join(' ')}`;
}

function createFields(random: RandomSource) {
    return {
        title: createTitle(random),
        year: 1950 + (random() % 76),
        addedAt: NEWEST_ADDED_AT - (random() % 2_000_000) * MINUTE_MS,
    };
}

function addMovies(builder: LibraryBuilder, random: RandomSource, count: number): DemoMovie[] {
    const section = builder.addSection(SECTION_TITLES.movies, 'movie');
    return Array.from({ length: count }, () => {
        const entry = getCyclicElement(catalog.movies, random());
        const fields = {
            ...createFields(random),
            overview: entry.overview,
            genreNames: [getCyclicElement(MOVIE_GENRES, random())],
            posterFile: `artwork/${entry.poster}`,
            backdropFile: `artwork/${entry.backdrop}`,
        };
        return builder.addMovie(section, fields, [PLAIN_VERSION]);
    });
}

function addMusic(
    builder: LibraryBuilder,
    random: RandomSource,
    albumCount: number,
    trackCount: number,
): DemoTrack[] {
    const section = builder.addSection(SECTION_TITLES.music, 'music');
    const artists = Array.from({ length: Math.ceil(albumCount / ALBUMS_PER_ARTIST) }, () =>
        builder.addArtist(section, {
            ...createFields(random),
            year: null,
            posterFile: `artwork/${getCyclicElement(catalog.artists, random()).image}`,
        }),
    );
    const albums = Array.from({ length: albumCount }, (_, index) =>
        builder.addAlbum(getCyclicElement(artists, index), {
            ...createFields(random),
            genreNames: [getCyclicElement(MUSIC_GENRES, random())],
            posterFile: `artwork/${getCyclicElement(catalog.albums, random()).cover}`,
        }),
    );
    const audioFiles = MELODIES.map(melody => describeAudioFile(melody, 'cd'));
    return Array.from({ length: trackCount }, (_, index) => {
        const album = getCyclicElement(albums, index);
        return builder.addTrack(album, {
            title: createTitle(random),
            artist: album.artist,
            discNumber: 1,
            trackNumber: album.tracks.length + 1,
            audio: getCyclicElement(audioFiles, album.tracks.length),
            lyrics: null,
        });
    });
}

/** Marks every seventh movie as watched, and leaves every 200th at 40%. */
function addMovieStates(movies: DemoMovie[], states: DemoActivity['itemStates']): void {
    const now = Date.now();
    for (const [index, movie] of movies.entries()) {
        const lastPlayedAt = now - (index + 1) * MINUTE_MS;
        if (index % 200 === 0) {
            states.set(movie, { positionMs: movie.durationMs * 0.4, lastPlayedAt });
        } else if (index % 7 === 0) {
            states.set(movie, { isWatched: true, playCount: 1, lastPlayedAt });
        }
    }
}

/** A movie section and a music section. Equal options give equal items. */
export function createLargeLibrary({
    movieCount = 10_000,
    albumCount = 5000,
    trackCount = 50_000,
    playlistLength = 20_000,
    seed = 1,
}: LargeLibraryOptions = {}): DemoLibrary {
    const builder = new LibraryBuilder();
    const random = createRandomSource(seed);
    const movies = addMovies(builder, random, movieCount);
    const tracks = addMusic(builder, random, albumCount, albumCount > 0 ? trackCount : 0);

    const itemStates: DemoActivity['itemStates'] = new Map();
    addMovieStates(movies, itemStates);
    addTrackStates(tracks, itemStates);
    const playlists = [{ title: PLAYLIST_TITLES.large, tracks: tracks.slice(0, playlistLength) }];
    const { sections, itemsById } = builder;
    return { sections, itemsById, activity: { itemStates, playlists } };
}
