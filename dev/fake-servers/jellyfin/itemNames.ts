import { foldText, removeLeadingArticle } from '../../demo-library/items';
import type { JellyfinItem } from './ServerState';

export const ITEM_TYPE_NAMES = {
    movie: 'Movie',
    show: 'Series',
    season: 'Season',
    episode: 'Episode',
    artist: 'MusicArtist',
    album: 'MusicAlbum',
    track: 'Audio',
    playlist: 'Playlist',
} as const;

export function getMediaType({ type }: JellyfinItem): 'Video' | 'Audio' | 'Unknown' {
    if (type === 'movie' || type === 'episode') {
        return 'Video';
    }
    return type === 'track' || type === 'playlist' ? 'Audio' : 'Unknown';
}

function cacheByText(convert: (text: string) => string): (text: string) => string {
    const results = new Map<string, string>();
    return text => {
        const result = results.get(text) ?? convert(text);
        results.set(text, result);
        return result;
    };
}

function padNumber(value: number | string, length: number): string {
    return String(value).padStart(length, '0');
}

const createSortName = cacheByText(title =>
    foldText(removeLeadingArticle(title))
        .replace(/[,&\-{}']/g, '')
        .replace(/\d+/g, digits => padNumber(digits, 10)),
);

/** Without case and diacritics, and with punctuation as spaces. */
export const normalizeName = cacheByText(text =>
    foldText(text)
        .replace(/[^\p{L}\p{N}]+/gu, ' ')
        .trim(),
);

export function getSortName(item: JellyfinItem): string {
    switch (item.type) {
        case 'season':
            return padNumber(item.seasonNumber, 4);
        case 'episode':
            return `${padNumber(item.season.seasonNumber, 3)} - ${padNumber(item.episodeNumber, 4)} - ${item.title}`;
        case 'track':
            return `${padNumber(item.discNumber, 4)} - ${padNumber(item.trackNumber, 4)} - ${item.title}`;
        default:
            return createSortName(item.title);
    }
}
