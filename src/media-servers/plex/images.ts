import type { ImagePath } from '@/domain/items';
import type { ImageSource } from '@/platform/components';
import { formatQueryString } from '@/utility/queryString';
import { createImageSource } from '../createImageSource';
import { roundImageWidth } from '../imageWidth';
import type { ServerConnection } from '../ServerConnection';

/** Plex scales an image to fit a box. In a box this much taller than wide, the width decides. */
const BOX_HEIGHT_RATIO = 2;

/** The server also fetches cast photos, so that the phone contacts no other host. */
export function getImageSource(
    connection: ServerConnection,
    path: ImagePath,
    widthPx: number,
): ImageSource {
    const width = roundImageWidth(widthPx);
    const queryString = formatQueryString({
        url: path,
        width,
        height: width * BOX_HEIGHT_RATIO,
        // The default format, JPEG, has no transparency.
        format: path.includes('/clearLogo/') ? 'png' : null,
    });
    return createImageSource(connection, `/photo/:/transcode${queryString}`);
}
