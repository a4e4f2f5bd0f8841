import catalog from './catalog.json';
import { type AudioFormatName, MELODIES } from './clips';
import { createDemoActivity } from './createDemoActivity';
import { DEMO_ITEMS, LOGO_FILE, SECTION_TITLES } from './demoItems';
import { describeAudioFile } from './describeAudioFile';
import { getCyclicElement } from './getCyclicElement';
import { findDemoItem } from './items';
import { LibraryBuilder } from './LibraryBuilder';
import { getLyrics } from './lyrics';
import type { DemoLibrary } from './model';
import { getEpisodeVersion, getMovieVersions, PLAIN_VERSION } from './versions';

const NEWEST_ADDED_AT = Date.UTC(2026, 11, 20, 12);
const DAY_MS = 86_400_000;

/** The newest entries of each section, newest first. The others follow in catalog order. */
const NEWEST_SLUGS = [
    'aphelion-drift',
    'fathom-song',
    'juniper-and-the-moon-thief',
    'ete-a-valmarine',
    'motel-andromeda',
    'outpost-tharsis',
    'unfenced',
    'ninth-crossing',
    'coast-road-2-am',
    'mare-mansa',
    'lunaisons',
    'ultrabloom',
];

const ROLE_NAMES = ['Mara', 'Jonas', 'Iris', 'The Stranger', 'Dr. Vale', 'Felix', 'Nadia'];

function getAddedAt(slug: string, catalogIndex: number): number {
    const rank = NEWEST_SLUGS.indexOf(slug);
    const ageDays = rank >= 0 ? rank : NEWEST_SLUGS.length + catalogIndex;
    return NEWEST_ADDED_AT - ageDays * DAY_MS;
}

function mapVideoEntry(entry: (typeof catalog.movies)[number], index: number) {
    return {
        title: entry.title,
        year: entry.year,
        addedAt: getAddedAt(entry.slug, index),
        overview: entry.overview,
        genreNames: entry.genres,
        posterFile: `artwork/${entry.poster}`,
        backdropFile: `artwork/${entry.backdrop}`,
        logoFile: entry.title === DEMO_ITEMS.movieWithLogo.title ? LOGO_FILE : undefined,
        credits: {
            contentRating: entry.content_rating,
            communityRating: entry.community_rating,
            directors: [entry.director],
            cast: entry.cast.map((name, castIndex) => ({
                name,
                role: getCyclicElement(ROLE_NAMES, index + castIndex),
            })),
        },
    };
}

function addMovies(builder: LibraryBuilder): void {
    const section = builder.addSection(SECTION_TITLES.movies, 'movie');
    for (const [index, entry] of catalog.movies.entries()) {
        builder.addMovie(section, mapVideoEntry(entry, index), getMovieVersions(entry.title));
    }
}

function addShows(builder: LibraryBuilder): void {
    const section = builder.addSection(SECTION_TITLES.shows, 'show');
    for (const [index, entry] of catalog.shows.entries()) {
        const show = builder.addShow(section, mapVideoEntry(entry, index));
        for (const seasonEntry of entry.seasons) {
            const season = builder.addSeason(show, seasonEntry.season_number, seasonEntry.year);
            for (const { title, overview, still, episode_number } of seasonEntry.episodes) {
                const fields = { title, overview, posterFile: `artwork/${still}` };
                builder.addEpisode(season, fields, getEpisodeVersion(show.title, episode_number));
            }
        }
    }
}

function addSpecials(builder: LibraryBuilder): void {
    const show = findDemoItem(builder, DEMO_ITEMS.showWithSpecials);
    const season = builder.addSeason(show, 0, 2020);
    builder.addEpisode(
        season,
        {
            title: 'Building the Bridge',
            overview: 'The cast and crew explain how they filmed in real fog.',
            posterFile: 'artwork/stills/ninth-crossing-3.jpg',
        },
        PLAIN_VERSION,
    );
    const holidaySpecial = builder.addEpisode(
        season,
        {
            title: 'Midwinter Toll',
            overview: 'On the longest night, the booth keeper tells her side.',
            posterFile: 'artwork/stills/ninth-crossing-4.jpg',
        },
        PLAIN_VERSION,
    );
    holidaySpecial.airsBefore = findDemoItem(builder, { type: 'episode', title: 'Crosswind' });
}

/** Albums in a format that has no media file get the nearest one. */
function selectAudioFormat({ title, format }: (typeof catalog.albums)[number]): AudioFormatName {
    if (title === DEMO_ITEMS.alacAlbum.title) {
        return 'alac';
    }
    if (format.startsWith('MP3')) {
        return 'mp3';
    }
    return format.startsWith('FLAC 24') ? 'hiRes' : 'cd';
}

function addMusic(builder: LibraryBuilder): void {
    const section = builder.addSection(SECTION_TITLES.music, 'music');
    const findArtist = (title: string) => findDemoItem(builder, { type: 'artist', title });
    for (const [index, entry] of catalog.artists.entries()) {
        builder.addArtist(section, {
            title: entry.name,
            addedAt: getAddedAt(entry.slug, index),
            overview: entry.overview,
            genreNames: entry.genres,
            posterFile: `artwork/${entry.image}`,
        });
    }
    builder.addArtist(section, { title: 'Various Artists', addedAt: NEWEST_ADDED_AT });

    for (const [index, entry] of catalog.albums.entries()) {
        const album = builder.addAlbum(findArtist(entry.artist), {
            title: entry.title,
            year: entry.year,
            addedAt: getAddedAt(entry.slug, index),
            genreNames: [entry.genre],
            posterFile: `artwork/${entry.cover}`,
        });
        const audioFiles = MELODIES.map(melody =>
            describeAudioFile(melody, selectAudioFormat(entry)),
        );
        for (const [trackIndex, track] of entry.tracks.entries()) {
            builder.addTrack(album, {
                title: track.title,
                artist: entry.is_compilation ? findArtist(track.artist) : album.artist,
                discNumber: track.disc_number,
                trackNumber: track.track_number,
                audio: getCyclicElement(audioFiles, trackIndex),
                lyrics: getLyrics(track.title),
            });
        }
    }
}

function addMixedSection(builder: LibraryBuilder): void {
    const section = builder.addSection(SECTION_TITLES.mixed, 'mixed');
    const addedAt = NEWEST_ADDED_AT - 60 * DAY_MS;
    builder.addMovie(section, { title: DEMO_ITEMS.movieWithoutArtwork.title, addedAt }, [
        PLAIN_VERSION,
    ]);
    builder.addMovie(
        section,
        {
            title: DEMO_ITEMS.longTitleMovie.title,
            year: 2022,
            addedAt: addedAt + DAY_MS,
            overview: 'Recorded at the kitchen table, with corrections from Grandma.',
            genreNames: ['Documentary'],
            posterFile: 'artwork/backdrops/overnight-to-trieste.jpg',
            backdropFile: 'artwork/backdrops/overnight-to-trieste.jpg',
        },
        [PLAIN_VERSION],
    );
    const show = builder.addShow(section, {
        title: 'Our Safari',
        year: 2024,
        addedAt: addedAt + 2 * DAY_MS,
        overview: 'Two weeks, one rented jeep and far too many zebras.',
        genreNames: ['Family'],
        posterFile: 'artwork/stills/unfenced-1.jpg',
        backdropFile: 'artwork/backdrops/unfenced.jpg',
    });
    const season = builder.addSeason(show, 1, 2024);
    for (const [index, title] of ['Setting Off', 'The Flat Tire'].entries()) {
        const posterFile = `artwork/stills/unfenced-${index + 2}.jpg`;
        builder.addEpisode(season, { title, posterFile }, PLAIN_VERSION);
    }
}

/** The fictional library of catalog.json. Ids are the same on every call. */
export function createDemoLibrary(): DemoLibrary {
    const builder = new LibraryBuilder();
    addMovies(builder);
    addShows(builder);
    addSpecials(builder);
    addMusic(builder);
    addMixedSection(builder);
    const { sections, itemsById } = builder;
    return { sections, itemsById, activity: createDemoActivity({ itemsById }) };
}
