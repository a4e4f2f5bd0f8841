import { foldText, getLeaves, removeLeadingArticle } from '../../demo-library/items';
import type { DemoItem, DemoSection } from '../../demo-library/model';
import type { UserState } from '../shared/UserState';
import { requireValue } from './responses';

type SortKey = (item: DemoItem, user: UserState) => string | number;
type Filter = (item: DemoItem, values: number[], user: UserState) => boolean;

const ITEM_TYPES: Record<string, DemoItem['type']> = {
    1: 'movie',
    2: 'show',
    3: 'season',
    4: 'episode',
    8: 'artist',
    9: 'album',
    10: 'track',
};

export const SECTION_TYPES = { movie: 'movie', mixed: 'movie', show: 'show', music: 'artist' };

export function getSortTitle(item: DemoItem): string {
    return foldText(removeLeadingArticle(item.title));
}

function getAlbumArtist(item: DemoItem): DemoItem {
    if (item.type === 'track') {
        return item.album.artist;
    }
    return item.type === 'album' ? item.artist : item;
}

const SORT_KEYS: Record<string, SortKey> = {
    titleSort: getSortTitle,
    addedAt: item => item.addedAt,
    year: item => item.year ?? 0,
    'album.year': item => item.year ?? 0,
    'artist.titleSort': item => getSortTitle(getAlbumArtist(item)),
    'episode.addedAt': item => Math.max(...getLeaves(item).map(leaf => leaf.addedAt)),
    viewCount: (item, user) => user.getItemState(item).playCount,
    random: () => Math.random(),
};

/** An order by these keys differs between requests. */
const UNCACHED_SORT = /viewCount|random/;

function hasGenre(item: DemoItem, genreIds: number[]): boolean {
    return item.genres.some(genre => genreIds.includes(genre.id));
}

/** Plex ignores a filter that is not listed here. */
const FILTERS: Record<string, Filter> = {
    genre: (item, ids) => item.type !== 'track' && hasGenre(item, ids),
    'album.genre': hasGenre,
    'album.year': (item, years) => years.includes(item.year ?? 0),
    'artist.id': (item, ids) => ids.includes(getAlbumArtist(item).id),
    unwatched: (item, _values, user) => !user.getItemState(item).isWatched,
    unwatchedLeaves: (item, _values, user) =>
        getLeaves(item).some(leaf => !user.getItemState(leaf).isWatched),
    'userRating>>': (item, [rating = 0], user) => user.getItemState(item).isFavorite && rating < 10,
};

const sortedItemsBySection = new WeakMap<DemoSection, Map<string, DemoItem[]>>();

/** Sorts by the last key first; each stable sort keeps the order of the ones before it for ties. */
function sortItems(items: DemoItem[], sort: string, user: UserState): DemoItem[] {
    return sort.split(',').reduceRight((sortedItems, term) => {
        const [name = '', modifier] = term.split(':');
        const getKey = requireValue(SORT_KEYS[name], 400);
        const sign = modifier === 'desc' ? -1 : 1;
        return sortedItems
            .map(item => ({ item, key: getKey(item, user) }))
            .sort(
                (first, second) =>
                    sign * (Number(first.key > second.key) - Number(first.key < second.key)),
            )
            .map(({ item }) => item);
    }, items);
}

function filterItems(
    items: DemoItem[],
    query: Record<string, string>,
    user: UserState,
): DemoItem[] {
    return Object.entries(query).reduce((matches, [name, text]) => {
        const filter = FILTERS[name];
        const values = text.split(',').map(Number);
        return filter ? matches.filter(item => filter(item, values, user)) : matches;
    }, items);
}

/** The items of `/library/sections/{id}/all`, before paging. */
export function querySection(
    section: DemoSection,
    query: Record<string, string>,
    user: UserState,
): DemoItem[] {
    const type = ITEM_TYPES[query.type ?? ''] ?? SECTION_TYPES[section.type];
    const sort = query.sort ?? 'titleSort';
    const listItems = (): DemoItem[] => section.items.filter(item => item.type === type);
    if (UNCACHED_SORT.test(sort)) {
        return sortItems(filterItems(listItems(), query, user), sort, user);
    }

    const cache = sortedItemsBySection.get(section) ?? new Map<string, DemoItem[]>();
    const cacheKey = `${type}/${sort}`;
    const sortedItems = cache.get(cacheKey) ?? sortItems(listItems(), sort, user);
    sortedItemsBySection.set(section, cache.set(cacheKey, sortedItems));
    return filterItems(sortedItems, query, user);
}
