import type { DemoEpisode, DemoItem, DemoLibrary, DemoShow, DemoTrack, DemoVideo } from './model';

export type DemoItemOfType<Type extends DemoItem['type']> = Extract<DemoItem, { type: Type }>;

/** Identifies an item in a test. */
export interface DemoItemReference<Type extends DemoItem['type'] = DemoItem['type']> {
    type: Type;
    title: string;
}

export function getItemsOfType<Type extends DemoItem['type']>(
    items: Iterable<DemoItem>,
    type: Type,
): DemoItemOfType<Type>[] {
    return [...items].filter((item): item is DemoItemOfType<Type> => item.type === type);
}

/** The first item with the reference's type and title. Throws when there is none. */
export function findDemoItem<Type extends DemoItem['type']>(
    library: Pick<DemoLibrary, 'itemsById'>,
    { type, title }: DemoItemReference<Type>,
): DemoItemOfType<Type> {
    const candidates = getItemsOfType(library.itemsById.values(), type);
    const item = candidates.find(candidate => candidate.title === title);
    if (!item) {
        throw new Error(`The library has no item with type ${type} and title "${title}"`);
    }
    return item;
}

export function isVideo(item: { type: string }): item is DemoVideo {
    return item.type === 'movie' || item.type === 'episode';
}

/** By season and episode number, so specials come first. */
export function getShowEpisodes(show: DemoShow): DemoEpisode[] {
    return show.seasons.flatMap(season => season.episodes);
}

export function getChildren(item: DemoItem): DemoItem[] {
    switch (item.type) {
        case 'show':
            return item.seasons;
        case 'season':
            return item.episodes;
        case 'artist':
            return item.albums;
        case 'album':
            return item.tracks;
        default:
            return [];
    }
}

/** The item itself if it is playable, else its playable descendants. */
export function getLeaves(item: DemoItem): (DemoVideo | DemoTrack)[] {
    return isVideo(item) || item.type === 'track' ? [item] : getChildren(item).flatMap(getLeaves);
}

/** Lowercase and without diacritics, as both servers compare titles. */
export function foldText(text: string): string {
    return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().replaceAll('ø', 'o');
}

export function removeLeadingArticle(title: string): string {
    return title.replace(/^(the|an?) /i, '');
}
