import { getLeaves, isVideo, removeLeadingArticle } from '../../demo-library/items';
import type { DemoItem, DemoSeason, DemoShow, DemoVideo } from '../../demo-library/model';
import type { UserState } from '../shared/UserState';
import { formatTrackMedia, formatVideoMedia } from './formatMedia';
import { type Element, omitIfEmpty, omitIfUnset } from './responses';
import type { ServerState } from './ServerState';

const LIST_GENRE_COUNT = 2;

export function convertToEpochSeconds(timeMs: number): number {
    return Math.floor(timeMs / 1000);
}

/** `kind` is the path segment that names the image, for example "thumb". */
export function getImageFile(item: DemoItem, kind: string): string | null {
    const files: Record<string, string | null> = {
        thumb: item.posterFile,
        art: item.backdropFile,
        clearLogo: item.logoFile,
    };
    return files[kind] ?? null;
}

function formatImagePath(item: DemoItem, kind: 'thumb' | 'art' | 'clearLogo'): string | undefined {
    return getImageFile(item, kind)
        ? `/library/metadata/${item.id}/${kind}/${convertToEpochSeconds(item.addedAt)}`
        : undefined;
}

function formatAncestor(prefix: 'parent' | 'grandparent', ancestor: DemoItem): Element {
    return {
        [`${prefix}RatingKey`]: String(ancestor.id),
        [`${prefix}Title`]: ancestor.title,
        [`${prefix}Thumb`]: formatImagePath(ancestor, 'thumb'),
    };
}

function formatLeafCounts(item: DemoShow | DemoSeason, user: UserState): Element {
    const leaves = getLeaves(item);
    return {
        leafCount: leaves.length,
        viewedLeafCount: leaves.filter(leaf => user.getItemState(leaf).isWatched).length,
    };
}

function formatVideoFields(video: DemoVideo): Element {
    return {
        duration: video.durationMs,
        Media: video.versions.map(version => formatVideoMedia(version, null)),
    };
}

function formatTypeFields(item: DemoItem, user: UserState): Element {
    switch (item.type) {
        case 'movie':
            return formatVideoFields(item);
        case 'show':
            return { ...formatLeafCounts(item, user), childCount: item.seasons.length };
        case 'season':
            return {
                ...formatAncestor('parent', item.show),
                ...formatLeafCounts(item, user),
                index: item.seasonNumber,
                art: formatImagePath(item.show, 'art'),
            };
        case 'episode':
            return {
                ...formatAncestor('parent', item.season),
                ...formatAncestor('grandparent', item.show),
                ...formatVideoFields(item),
                index: item.episodeNumber,
                parentIndex: item.season.seasonNumber,
                grandparentArt: formatImagePath(item.show, 'art'),
            };
        case 'artist':
            return {};
        case 'album':
            return formatAncestor('parent', item.artist);
        case 'track':
            return {
                ...formatAncestor('parent', item.album),
                ...formatAncestor('grandparent', item.album.artist),
                originalTitle: item.artist === item.album.artist ? undefined : item.artist.title,
                index: item.trackNumber,
                parentIndex: item.discNumber,
                duration: item.durationMs,
                // The year and the genres belong to the album.
                year: undefined,
                Genre: undefined,
                Media: [formatTrackMedia(item, false)],
            };
    }
}

/** A row of a list: no streams, no credits, and only the first genres. */
export function formatRow(item: DemoItem, user: UserState): Element {
    const state = user.getItemState(item);
    const titleSort = removeLeadingArticle(item.title);
    const isLeaf = isVideo(item) || item.type === 'track';
    return {
        ratingKey: String(item.id),
        key: `/library/metadata/${item.id}${isLeaf ? '' : '/children'}`,
        type: item.type,
        title: item.title,
        titleSort: titleSort === item.title ? undefined : titleSort,
        summary: item.overview ?? '',
        year: omitIfUnset(item.year),
        addedAt: convertToEpochSeconds(item.addedAt),
        thumb: formatImagePath(item, 'thumb'),
        art: formatImagePath(item, 'art'),
        viewOffset: omitIfUnset(state.positionMs),
        viewCount: omitIfUnset(Math.max(state.playCount, Number(state.isWatched))),
        lastViewedAt: omitIfUnset(convertToEpochSeconds(state.lastPlayedAt ?? 0)),
        userRating: state.isFavorite ? 10 : undefined,
        Genre: omitIfEmpty(
            item.genres.slice(0, LIST_GENRE_COUNT).map(({ name }) => ({ tag: name })),
        ),
        ...formatTypeFields(item, user),
    };
}

function formatCredits(item: DemoVideo | DemoShow): Element {
    return {
        contentRating: omitIfUnset(item.contentRating),
        audienceRating: omitIfUnset(item.communityRating),
        Director: omitIfEmpty(item.directors.map(name => ({ tag: name }))),
        Role: omitIfEmpty(item.cast.map(({ name, role }) => ({ tag: name, role }))),
    };
}

export function formatDetail(item: DemoItem, user: UserState, server: ServerState): Element {
    const row = { ...formatRow(item, user), librarySectionID: item.sectionId };
    if (item.type === 'track') {
        return { ...row, Media: [formatTrackMedia(item, true)] };
    }
    const logoPath = formatImagePath(item, 'clearLogo');
    const detail = {
        ...row,
        Image: logoPath ? [{ alt: item.title, type: 'clearLogo', url: logoPath }] : undefined,
        Genre: omitIfEmpty(item.genres.map(({ id, name }) => ({ id, tag: name }))),
    };
    if (isVideo(item)) {
        const Media = item.versions.map(version =>
            formatVideoMedia(version, server.getTrackSelection(user, version)),
        );
        return { ...detail, ...formatCredits(item), Media };
    }
    return item.type === 'show' ? { ...detail, ...formatCredits(item) } : detail;
}

/** Plex does not sort markers. */
export function formatMarkers(video: DemoVideo): Element[] | undefined {
    const markers = video.markers.map(({ type, startMs, endMs }) => ({
        type,
        startTimeOffset: startMs,
        endTimeOffset: endMs,
    }));
    return omitIfEmpty(markers.reverse());
}
