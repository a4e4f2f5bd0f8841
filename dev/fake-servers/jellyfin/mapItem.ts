import { isVideo } from '../../demo-library/items';
import type { DemoArtist, DemoItem, DemoShow, DemoTrack } from '../../demo-library/model';
import { formatDate, formatId, formatTicks } from './formats';
import { getImageTag } from './images';
import { getMediaType, ITEM_TYPE_NAMES } from './itemNames';
import { getContainerNames } from './mediaSources';
import { OPTIONAL_FIELDS } from './optionalFields';
import type { Query } from './Query';
import type { RequestContext } from './RequestContext';
import type { JellyfinItem } from './ServerState';
import { mapUserData } from './userData';

// JSON.stringify omits undefined values, as Jellyfin omits null ones.

function mapMetadata(item: DemoItem): object {
    return {
        ...(item.year !== null && {
            ProductionYear: item.year,
            PremiereDate: formatDate(Date.UTC(item.year, 0)),
        }),
        ...('cast' in item && {
            OfficialRating: item.contentRating ?? undefined,
            CommunityRating: item.communityRating ?? undefined,
        }),
        ...(isVideo(item) && {
            Container: getContainerNames(item.versions[0].container),
            RunTimeTicks: formatTicks(item.durationMs),
            VideoType: 'VideoFile',
            HasSubtitles: item.versions[0].subtitleTracks.length > 0 || undefined,
        }),
    };
}

function mapShowFields(show: DemoShow): object {
    const backdropTag = getImageTag(show, 'Backdrop');
    return {
        SeriesId: formatId(show),
        SeriesName: show.title,
        SeriesPrimaryImageTag: getImageTag(show, 'Primary'),
        ...(backdropTag && {
            ParentBackdropItemId: formatId(show),
            ParentBackdropImageTags: [backdropTag],
        }),
    };
}

function mapArtistFields(artist: DemoArtist, albumArtist: DemoArtist): object {
    return {
        Artists: [artist.title],
        ArtistItems: [{ Name: artist.title, Id: formatId(artist) }],
        AlbumArtist: albumArtist.title,
        AlbumArtists: [{ Name: albumArtist.title, Id: formatId(albumArtist) }],
    };
}

function sumTicks(tracks: DemoTrack[]): number {
    return formatTicks(tracks.reduce((sum, track) => sum + track.durationMs, 0));
}

function mapTypeFields(item: JellyfinItem): object {
    switch (item.type) {
        case 'season':
            return { ...mapShowFields(item.show), IndexNumber: item.seasonNumber };
        case 'episode':
            return {
                ...mapShowFields(item.show),
                IndexNumber: item.episodeNumber,
                ParentIndexNumber: item.season.seasonNumber,
                SeasonId: formatId(item.season),
                SeasonName: item.season.title,
                AirsBeforeSeasonNumber: item.airsBefore?.season.seasonNumber,
                AirsBeforeEpisodeNumber: item.airsBefore?.episodeNumber,
            };
        case 'album':
            return {
                ...mapArtistFields(item.artist, item.artist),
                RunTimeTicks: sumTicks(item.tracks),
            };
        case 'track':
            return {
                ...mapArtistFields(item.artist, item.album.artist),
                Album: item.album.title,
                AlbumId: formatId(item.album),
                AlbumPrimaryImageTag: getImageTag(item.album, 'Primary'),
                IndexNumber: item.trackNumber,
                ParentIndexNumber: item.discNumber,
                Container: getContainerNames(item.audio.container),
                RunTimeTicks: formatTicks(item.durationMs),
                HasLyrics: item.lyrics !== null,
            };
        case 'playlist':
            return { RunTimeTicks: sumTicks(item.entries.map(entry => entry.track)) };
        default:
            return {};
    }
}

function mapImageFields(item: JellyfinItem): object {
    const backdropTag = getImageTag(item, 'Backdrop');
    return {
        ImageTags: { Primary: getImageTag(item, 'Primary'), Logo: getImageTag(item, 'Logo') },
        BackdropImageTags: backdropTag ? [backdropTag] : [],
    };
}

/** Unknown names in `fieldNames` are ignored. */
export function mapItem(
    { state, user, query }: RequestContext,
    item: JellyfinItem,
    fieldNames = query.getList('fields'),
): object {
    const defaultFields = {
        Name: item.title,
        ServerId: state.settings.machineId,
        Id: formatId(item),
        ChannelId: null,
        Type: ITEM_TYPE_NAMES[item.type],
        MediaType: getMediaType(item),
        IsFolder: !isVideo(item) && item.type !== 'track',
        LocationType: 'FileSystem',
        ...(item.type !== 'playlist' && mapMetadata(item)),
        ...mapTypeFields(item),
        ...(query.getBoolean('enableImages') !== false && mapImageFields(item)),
        ...(query.getBoolean('enableUserData') !== false && { UserData: mapUserData(item, user) }),
    };
    return Object.assign(
        defaultFields,
        ...fieldNames.map(name => OPTIONAL_FIELDS[name]?.(item, user)),
    );
}

export interface ListResponse {
    Items: object[];
    TotalRecordCount: number;
    StartIndex: number;
}

/** Applies startIndex, limit and enableTotalRecordCount. There is no default limit. */
export function mapPage<Row>(
    query: Query,
    rows: Row[],
    mapRow: (row: Row) => object,
): ListResponse {
    const startIndex = query.getInteger('startIndex') ?? 0;
    const page = rows.slice(startIndex, startIndex + (query.getInteger('limit') ?? rows.length));
    const isCounted = query.getBoolean('enableTotalRecordCount') ?? true;
    return {
        Items: page.map(row => mapRow(row)),
        TotalRecordCount: isCounted ? rows.length : page.length,
        StartIndex: startIndex,
    };
}

export function mapItemPage(context: RequestContext, items: JellyfinItem[]): ListResponse {
    return mapPage(context.query, items, item => mapItem(context, item));
}
