import { THUMBNAIL_SHEET } from '../../demo-library/clips';
import { getChildren, getLeaves, isVideo } from '../../demo-library/items';
import type { DemoGenre, DemoVideo } from '../../demo-library/model';
import type { UserState } from '../shared/UserState';
import { createDigest, formatDate, formatId } from './formats';
import { getSortName } from './itemNames';
import { mapAudioSource, mapVideoSource, type MediaSource } from './mediaSources';
import type { JellyfinItem } from './ServerState';
import { findVersionInProgress } from './userData';

type FieldMapper = (item: JellyfinItem, user: UserState) => object;

export function getGenres(item: JellyfinItem): DemoGenre[] {
    return item.type === 'playlist' ? [] : item.genres;
}

/** A main item, which has the lowest id, lists the version in progress first. */
function mapMediaSources(item: JellyfinItem, user: UserState): MediaSource[] | undefined {
    if (!isVideo(item)) {
        return item.type === 'track' ? [mapAudioSource(item)] : undefined;
    }
    const isMainItem = item.versions.every(version => version.id >= item.id);
    const firstVersion = (isMainItem && findVersionInProgress(item, user)) || item.versions[0];
    return [firstVersion, ...item.versions.filter(version => version !== firstVersion)].map(
        mapVideoSource,
    );
}

function mapPeople(item: JellyfinItem): object[] {
    if (!('cast' in item)) {
        return [];
    }
    return [
        ...item.cast.map(({ name, role }) => ({ Name: name, Role: role, Type: 'Actor' })),
        ...item.directors.map(name => ({ Name: name, Role: '', Type: 'Director' })),
    ].map(person => ({ ...person, Id: createDigest(person.Name) }));
}

function mapTrickplay(video: DemoVideo): object {
    const { width, height, columnCount, rowCount, intervalMs } = THUMBNAIL_SHEET;
    const info = {
        Width: width,
        Height: height,
        TileWidth: columnCount,
        TileHeight: rowCount,
        ThumbnailCount: video.durationMs / intervalMs,
        Interval: intervalMs,
    };
    return Object.fromEntries(
        video.versions.map(version => [formatId(version), { [width]: info }]),
    );
}

function getParentId(item: JellyfinItem): string | undefined {
    switch (item.type) {
        case 'playlist':
            return undefined;
        case 'season':
            return formatId(item.show);
        case 'episode':
            return formatId(item.season);
        case 'track':
            return formatId(item.album);
        default:
            return formatId({ id: item.sectionId });
    }
}

function countChildren(item: JellyfinItem, listChildren: typeof getChildren): number | undefined {
    if (item.type === 'playlist') {
        return item.entries.length;
    }
    return isVideo(item) || item.type === 'track' ? undefined : listChildren(item).length;
}

/** What each value of the `fields` parameter adds to an item. */
export const OPTIONAL_FIELDS: Record<string, FieldMapper> = {
    DateCreated: item => ({ DateCreated: formatDate(item.addedAt) }),
    DateLastMediaAdded: item => ({
        DateLastMediaAdded: item.type === 'show' ? formatDate(item.addedAt) : undefined,
    }),
    SortName: item => ({ SortName: getSortName(item) }),
    ParentId: item => ({ ParentId: getParentId(item) }),
    CanDelete: item => ({ CanDelete: item.type === 'playlist' }),
    Overview: item => ({ Overview: ('overview' in item && item.overview) || undefined }),
    Genres: item => ({
        Genres: getGenres(item).map(genre => genre.name),
        GenreItems: getGenres(item).map(genre => ({ Name: genre.name, Id: formatId(genre) })),
    }),
    People: item => ({ People: mapPeople(item) }),
    MediaSources: (item, user) => ({ MediaSources: mapMediaSources(item, user) }),
    MediaStreams: (item, user) => ({
        MediaStreams: mapMediaSources(item, user)?.[0]?.MediaStreams,
    }),
    Chapters: item => ({ Chapters: isVideo(item) ? [] : undefined }),
    Trickplay: item => ({ Trickplay: isVideo(item) ? mapTrickplay(item) : undefined }),
    ChildCount: item => ({ ChildCount: countChildren(item, getChildren) }),
    RecursiveItemCount: item => ({ RecursiveItemCount: countChildren(item, getLeaves) }),
};
