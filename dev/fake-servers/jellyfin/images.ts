import { createDigest } from './formats';
import type { JellyfinItem } from './ServerState';

const IMAGE_FIELDS = { Primary: 'posterFile', Backdrop: 'backdropFile', Logo: 'logoFile' } as const;

type ImageType = keyof typeof IMAGE_FIELDS;

export function isImageType(type: string): type is ImageType {
    return Object.keys(IMAGE_FIELDS).includes(type);
}

/** A playlist shows the cover of its first track. */
export function getImageFile(item: JellyfinItem, type: ImageType): string | null {
    if (item.type === 'playlist') {
        return type === 'Primary' ? (item.entries[0]?.track.album.posterFile ?? null) : null;
    }
    return item[IMAGE_FIELDS[type]];
}

export function getImageTag(item: JellyfinItem, type: ImageType): string | undefined {
    const file = getImageFile(item, type);
    return file === null ? undefined : createDigest(file);
}
