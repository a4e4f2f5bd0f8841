import { Router } from 'express';
import { THUMBNAIL_SHEET } from '../../../demo-library/clips';
import { sendDemoFile } from '../../shared/media';
import { parseId } from '../formats';
import { getImageFile, isImageType } from '../images';
import { authorizeRequest, requireFound, requireVersion } from '../RequestContext';
import type { ServerState } from '../ServerState';

export function createImagesRouter(state: ServerState): Router {
    const router = Router();

    // Images need no token. The fake does not resize them.
    router.get('/Items/:itemId/Images/:type{/0}', (request, response) => {
        const { itemId, type } = request.params;
        const [item] = state.users.flatMap(user => state.findItem(parseId(itemId), user) ?? []);
        const file = item && isImageType(type) ? getImageFile(item, type) : null;
        sendDemoFile(response, requireFound(file, `${type} image of item ${itemId}`));
    });

    router.get(`/Videos/:itemId/Trickplay/${THUMBNAIL_SHEET.width}/0.jpg`, (request, response) => {
        const { query } = authorizeRequest(state, request);
        const version = requireVersion(
            state,
            request.params.itemId,
            query.getText('mediaSourceId'),
        );
        sendDemoFile(response, version.clip.thumbnailSheetFile);
    });

    return router;
}
