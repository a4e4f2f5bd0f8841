import { HttpError } from '../shared/HttpError';
import type { UserState } from '../shared/UserState';
import { getSortName, normalizeName } from './itemNames';
import type { RequestContext } from './RequestContext';
import type { JellyfinItem } from './ServerState';

type SortKey = string | number;

function getAlbumArtistName(item: JellyfinItem): string {
    const album = item.type === 'track' ? item.album : item;
    return album.type === 'album' ? normalizeName(album.artist.title) : '';
}

function getIndexNumbers(item: JellyfinItem): { parent: number; own: number } {
    switch (item.type) {
        case 'track':
            return { parent: item.discNumber, own: item.trackNumber };
        case 'episode':
            return { parent: item.season.seasonNumber, own: item.episodeNumber };
        default:
            return { parent: 0, own: item.type === 'season' ? item.seasonNumber : 0 };
    }
}

function getYear(item: JellyfinItem): number {
    return ('year' in item && item.year) || 0;
}

const SORT_KEYS: Record<string, (item: JellyfinItem, user: UserState) => SortKey> = {
    SortName: getSortName,
    Name: item => normalizeName(item.title),
    DateCreated: item => item.addedAt,
    DateLastContentAdded: item => (item.type === 'show' ? item.addedAt : 0),
    ProductionYear: getYear,
    PremiereDate: getYear,
    AlbumArtist: getAlbumArtistName,
    Album: item => (item.type === 'track' ? item.album.title : ''),
    ParentIndexNumber: item => getIndexNumbers(item).parent,
    IndexNumber: item => getIndexNumbers(item).own,
    PlayCount: (item, user) => user.getItemState(item).playCount,
    DatePlayed: (item, user) => user.getItemState(item).lastPlayedAt ?? 0,
    Random: () => Math.random(),
};

/** An order that uses one of these changes between requests. */
export const UNCACHEABLE_SORT_NAMES = ['PlayCount', 'DatePlayed', 'Random'];

function compareKeys(first: SortKey[], second: SortKey[], signs: number[]): number {
    const index = first.findIndex((key, keyIndex) => key !== second[keyIndex]);
    if (index < 0) {
        return 0;
    }
    return ((first[index] ?? 0) < (second[index] ?? 0) ? -1 : 1) * (signs[index] ?? 1);
}

/** Applies sortBy and sortOrder. A missing sortOrder entry repeats the first one. */
export function sortItems({ query, user }: RequestContext, items: JellyfinItem[]): JellyfinItem[] {
    const requestedGetters = query.getList('sortBy').flatMap(name => SORT_KEYS[name] ?? []);
    const orders = query.getList('sortOrder');
    if (orders.length > requestedGetters.length) {
        throw new HttpError(400, `sortOrder has more entries than sortBy: ${orders}`);
    }
    const getters = requestedGetters.length > 0 ? requestedGetters : [getSortName];
    const signs = getters.map((_, index) =>
        (orders[index] ?? orders[0]) === 'Descending' ? -1 : 1,
    );
    return items
        .map(item => ({ item, keys: getters.map(getKey => getKey(item, user)) }))
        .sort((first, second) => compareKeys(first.keys, second.keys, signs))
        .map(row => row.item);
}
