import type { BaseItemDto } from '@jellyfin/sdk/lib/generated-client/models';
import type { ImagePath } from '@/domain/items';
import type { ImageSource } from '@/platform/components';
import { encodeUrlComponent, formatQueryString } from '@/utility/queryString';
import { createImageSource } from '../createImageSource';
import { roundImageWidth } from '../imageWidth';
import { readArray, readRecord, readString, type Unverified } from '../readJson';
import type { ServerConnection } from '../ServerConnection';

const JPEG_QUALITY = 90;

type ImageType = 'Primary' | 'Backdrop' | 'Thumb' | 'Logo';

/** A tag is valid only with the id of the item that owns the image. */
export function readImagePath(ownerId: unknown, type: ImageType, tag: unknown): ImagePath | null {
    const id = readString(ownerId);
    const query = formatQueryString({ tag: readString(tag) });
    return id && query ? `/Items/${encodeUrlComponent(id)}/Images/${type}${query}` : null;
}

export function readOwnImagePath(dto: Unverified<BaseItemDto>, type: ImageType): ImagePath | null {
    return readImagePath(dto.Id, type, readRecord(dto.ImageTags)[type]);
}

export function readPosterPath(dto: Unverified<BaseItemDto>): ImagePath | null {
    // An episode's primary image is a 16:9 still.
    const ownPath = dto.Type === 'Episode' ? null : readOwnImagePath(dto, 'Primary');
    return (
        ownPath ??
        readImagePath(dto.AlbumId, 'Primary', dto.AlbumPrimaryImageTag) ??
        readImagePath(dto.SeriesId, 'Primary', dto.SeriesPrimaryImageTag) ??
        readImagePath(dto.ParentPrimaryImageItemId, 'Primary', dto.ParentPrimaryImageTag)
    );
}

export function readBackdropPath(dto: Unverified<BaseItemDto>): ImagePath | null {
    const [ownTag] = readArray(dto.BackdropImageTags);
    const [parentTag] = readArray(dto.ParentBackdropImageTags);
    return (
        readImagePath(dto.Id, 'Backdrop', ownTag) ??
        readOwnImagePath(dto, 'Thumb') ??
        readImagePath(dto.ParentBackdropItemId, 'Backdrop', parentTag) ??
        readImagePath(dto.ParentThumbItemId, 'Thumb', dto.ParentThumbImageTag)
    );
}

export function readLogoPath(dto: Unverified<BaseItemDto>): ImagePath | null {
    return (
        readOwnImagePath(dto, 'Logo') ??
        readImagePath(dto.ParentLogoItemId, 'Logo', dto.ParentLogoImageTag)
    );
}

export function getImageSource(
    connection: ServerConnection,
    path: ImagePath,
    widthPx: number,
): ImageSource {
    const size = `maxWidth=${roundImageWidth(widthPx)}&quality=${JPEG_QUALITY}`;
    return createImageSource(connection, `${path}&${size}`);
}
