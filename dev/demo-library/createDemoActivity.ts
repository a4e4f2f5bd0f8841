import { DEMO_ITEMS, PLAYLIST_TITLES } from './demoItems';
import { type DemoItemReference, findDemoItem, getItemsOfType, getShowEpisodes } from './items';
import type { DemoActivity, DemoLibrary, DemoTrack } from './model';

type Items = Pick<DemoLibrary, 'itemsById'>;
type ItemStates = DemoActivity['itemStates'];

const HOUR_MS = 3_600_000;

// The next two lists are ordered from the most recently played.
const POSITION_RATIOS: [DemoItemReference<'movie' | 'episode'>, number][] = [
    [DEMO_ITEMS.inProgressEpisode, 0.62],
    [DEMO_ITEMS.inProgressMovie, 0.4],
    [{ type: 'movie', title: 'The Keeper of Skarrow' }, 0.25],
];

const WATCHED_EPISODE_COUNTS = {
    [DEMO_ITEMS.multiTrackShow.title]: 2,
    'Outpost Tharsis': 2,
    Unfenced: 1,
    [DEMO_ITEMS.showWithSpecials.title]: 3,
};

const WATCHED_MOVIE_TITLES = [DEMO_ITEMS.watchedMovie.title, 'Dust for Calloway', 'Ink and Heron'];

const PLAYLIST_ALBUM_TITLES = {
    [PLAYLIST_TITLES.morning]: [
        'Maré Mansa',
        'Pressed Flowers & Other Debts',
        'Step Lightly, Amos',
    ],
    [PLAYLIST_TITLES.night]: ['Coast Road 2 A.M.', 'Night Bus Tapes', 'Ultrabloom'],
    [PLAYLIST_TITLES.focus]: ['Far Shore, Still Water', 'Lunaisons'],
};
const PLAYLIST_TRACKS_PER_ALBUM = 3;

function addVideoStates(library: Items, states: ItemStates): void {
    const now = Date.now();
    const watchedState = { isWatched: true, playCount: 1 };
    for (const [index, [reference, ratio]] of POSITION_RATIOS.entries()) {
        const video = findDemoItem(library, reference);
        const positionMs = Math.round(video.durationMs * ratio);
        states.set(video, { positionMs, lastPlayedAt: now - (index + 1) * HOUR_MS });
    }
    for (const [index, [title, count]] of Object.entries(WATCHED_EPISODE_COUNTS).entries()) {
        const episodes = getShowEpisodes(findDemoItem(library, { type: 'show', title }));
        const regularEpisodes = episodes.filter(episode => episode.season.seasonNumber > 0);
        for (const episode of regularEpisodes.slice(0, count)) {
            states.set(episode, { ...watchedState, lastPlayedAt: now - (index + 24) * HOUR_MS });
        }
    }
    for (const title of WATCHED_MOVIE_TITLES) {
        const movie = findDemoItem(library, { type: 'movie', title });
        states.set(movie, { ...watchedState, lastPlayedAt: now - 100 * HOUR_MS });
    }
}

/** Gives every third track a play count from 1 to 40, and makes every twelfth a favorite. */
export function addTrackStates(tracks: DemoTrack[], states: ItemStates): void {
    const lastPlayedAt = Date.now() - 48 * HOUR_MS;
    for (const [index, track] of tracks.entries()) {
        if (index % 3 === 0) {
            const playCount = 1 + ((index * 7) % 40);
            const isFavorite = index % 12 === 0;
            states.set(track, { playCount, isFavorite, isWatched: true, lastPlayedAt });
        }
    }
}

export function createDemoActivity(library: Items): DemoActivity {
    const itemStates: ItemStates = new Map();
    addVideoStates(library, itemStates);
    addTrackStates(getItemsOfType(library.itemsById.values(), 'track'), itemStates);
    const playlists = Object.entries(PLAYLIST_ALBUM_TITLES).map(([title, albumTitles]) => ({
        title,
        tracks: albumTitles
            .map(albumTitle => findDemoItem(library, { type: 'album', title: albumTitle }))
            .flatMap(album => album.tracks.slice(0, PLAYLIST_TRACKS_PER_ALBUM)),
    }));
    return { itemStates, playlists };
}
