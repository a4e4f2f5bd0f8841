import { Router } from 'express';
import { isVideo } from '../../../demo-library/items';
import { mapAudioSource, mapVideoSource, type MediaSource } from '../mediaSources';
import { negotiatePlayback, type PlaybackInfoBody } from '../negotiatePlayback';
import { readBody } from '../Query';
import { authorizeRequest, requireItem } from '../RequestContext';
import { createRandomId, type JellyfinItem, type ServerState } from '../ServerState';

function mapSources(item: JellyfinItem): MediaSource[] {
    if (isVideo(item)) {
        return item.versions.map(mapVideoSource);
    }
    return item.type === 'track' ? [mapAudioSource(item)] : [];
}

export function createPlaybackInfoRouter(state: ServerState): Router {
    return Router().post('/Items/:itemId/PlaybackInfo', (request, response) => {
        const context = authorizeRequest(state, request);
        const item = requireItem(context, request.params.itemId);
        const body = readBody<PlaybackInfoBody>(request);
        const profile = body.DeviceProfile;
        const { session } = context;
        const playSessionId = createRandomId();
        const sources = mapSources(item)
            .filter(source => !body.MediaSourceId || source.Id === body.MediaSourceId)
            .map(source =>
                profile
                    ? negotiatePlayback({
                          itemId: item.id,
                          source,
                          body,
                          profile,
                          session,
                          playSessionId,
                      })
                    : source,
            );

        if (sources.length === 0) {
            response.json({ MediaSources: [], ErrorCode: 'NoCompatibleStream' });
            return;
        }
        // A real encoder starts at the first segment request. Counting from here also detects a
        // missing stop in tests whose player requests nothing.
        if (sources.some(source => source.TranscodingUrl)) {
            state.openTranscodeIds.add(playSessionId);
        }
        response.json({ MediaSources: sources, PlaySessionId: playSessionId });
    });
}
