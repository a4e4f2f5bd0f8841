import { getMediaType, getSortName, normalizeName } from './itemNames';
import { getGenres } from './optionalFields';
import type { RequestContext } from './RequestContext';
import type { JellyfinItem } from './ServerState';
import { isPlayed } from './userData';

type Predicate = (item: JellyfinItem) => boolean;

/** No filter for an empty list; otherwise the item must have one of the values. */
function matchAny<Value>(values: Value[], getValues: (item: JellyfinItem) => Value[]): Predicate[] {
    const valueSet = new Set(values);
    return values.length === 0 ? [] : [item => getValues(item).some(value => valueSet.has(value))];
}

/** No filter for an absent parameter. */
function matchValue<Value>(
    value: Value | undefined,
    matches: (item: JellyfinItem, value: Value) => boolean,
): Predicate[] {
    return value === undefined ? [] : [item => matches(item, value)];
}

function getAlbumArtistIds(item: JellyfinItem): number[] {
    const album = item.type === 'track' ? item.album : item;
    return album.type === 'album' ? [album.artist.id] : [];
}

function getTrackArtistIds(item: JellyfinItem): number[] {
    if (item.type === 'album') {
        return item.tracks.map(track => track.artist.id);
    }
    return item.type === 'track' ? [item.artist.id] : [];
}

function getGuestArtistIds(item: JellyfinItem): number[] {
    return getTrackArtistIds(item).filter(id => !getAlbumArtistIds(item).includes(id));
}

function createMetadataPredicates({ query }: RequestContext): Predicate[] {
    return [
        ...matchAny(query.getList('mediaTypes'), item => [getMediaType(item)]),
        ...matchAny(query.getIds('genreIds'), item => getGenres(item).map(genre => genre.id)),
        ...matchAny(query.getList('genres', '|'), item => getGenres(item).map(genre => genre.name)),
        ...matchAny(query.getList('years'), item => ('year' in item ? [String(item.year)] : [])),
        ...matchAny(query.getIds('artistIds'), item => [
            ...getTrackArtistIds(item),
            ...getAlbumArtistIds(item),
        ]),
        ...matchAny(query.getIds('albumArtistIds'), getAlbumArtistIds),
        ...matchAny(query.getIds('contributingArtistIds'), getGuestArtistIds),
        ...matchAny(query.getIds('albumIds'), item =>
            item.type === 'track' ? [item.album.id] : [],
        ),
    ];
}

function createNamePredicates({ query }: RequestContext): Predicate[] {
    const getText = (name: string) => query.getText(name)?.toLowerCase();
    return [
        ...matchValue(getText('nameLessThan'), (item, text) => getSortName(item) < text),
        ...matchValue(
            getText('nameStartsWithOrGreater'),
            (item, text) => getSortName(item) >= text,
        ),
        ...matchValue(getText('nameStartsWith'), (item, text) =>
            getSortName(item).startsWith(text),
        ),
    ];
}

function createUserPredicates({ query, user }: RequestContext): Predicate[] {
    const filters = query.getList('filters');
    const isFavorite = filters.includes('IsFavorite') || query.getBoolean('isFavorite');
    const isPlayedValue = filters.includes('IsUnplayed')
        ? false
        : filters.includes('IsPlayed') || query.getBoolean('isPlayed');
    return [
        ...matchValue(isFavorite, (item, value) => user.getItemState(item).isFavorite === value),
        ...matchValue(isPlayedValue, (item, value) => isPlayed(item, user) === value),
    ];
}

/** Exact matches, then prefixes, then other substrings. */
function searchItems(items: JellyfinItem[], searchTerm: string): JellyfinItem[] {
    const term = normalizeName(searchTerm);
    const getRank = (item: JellyfinItem) => {
        const name = normalizeName(item.title);
        return Number(name !== term) + Number(!name.startsWith(term));
    };
    return items
        .filter(item => normalizeName(item.title).includes(term))
        .sort((first, second) => getRank(first) - getRank(second));
}

/** Keeps the order of `items`, except that searchTerm orders by relevance. */
export function filterItems(context: RequestContext, items: JellyfinItem[]): JellyfinItem[] {
    const predicates = [
        ...createMetadataPredicates(context),
        ...createNamePredicates(context),
        ...createUserPredicates(context),
    ];
    const matches = predicates.reduce((remaining, predicate) => remaining.filter(predicate), items);
    const searchTerm = context.query.getText('searchTerm');
    return searchTerm === undefined ? matches : searchItems(matches, searchTerm);
}
