import { createDigest } from './formats';
import type { JellyfinItem } from './ServerState';

export type ImageType = 'Primary' | 'Backdrop';

/** A playlist shows the cover of its first track. */
export function getImageFile(item: JellyfinItem, type: ImageType): string | null {
    if (item.type === 'playlist') {
        return type === 'Primary' ? (item.entries[0]?.track.album.posterFile ?? null) : null;
    }
    return type === 'Primary' ? item.posterFile : item.backdropFile;
}

export function getImageTag(item: JellyfinItem, type: ImageType): string | undefined {
    const file = getImageFile(item, type);
    return file === null ? undefined : createDigest(file);
}
