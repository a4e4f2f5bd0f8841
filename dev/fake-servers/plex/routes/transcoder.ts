import { type Request, Router } from 'express';
import { VIDEO_DURATION_MS } from '../../../demo-library/clips';
import { isVideo } from '../../../demo-library/items';
import { createWebVttText } from '../../../demo-library/subtitles';
import { HLS_CONTENT_TYPE, sendHlsPlaylist, sendHlsSegment } from '../../shared/hls';
import { HttpError } from '../../shared/HttpError';
import { readQuery } from '../../shared/requestLog';
import { type Decision, decideMusicPlayback, decideVideoPlayback } from '../decidePlayback';
import { readPlexField, requireValue, sendContainer } from '../responses';
import type { ServerState, Transcode } from '../ServerState';

const BASE_PATH = '/:mediaType/\\:/transcode/universal';

const SUBTITLE_PLAYLIST = [
    '#EXTM3U',
    `#EXT-X-TARGETDURATION:${VIDEO_DURATION_MS / 1000}`,
    `#EXTINF:${VIDEO_DURATION_MS / 1000},`,
    'subtitles.vtt',
    '#EXT-X-ENDLIST',
].join('\n');

function formatMasterPlaylist(session: string, { segmentedSubtitle }: Transcode): string {
    const language = segmentedSubtitle?.language;
    const streamInfo = '#EXT-X-STREAM-INF:BANDWIDTH=2000000';
    const tags = language
        ? [
              `#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="subs",NAME="${language.name}",LANGUAGE="${language.tag}",URI="session/${session}/base/subtitles.m3u8"`,
              `${streamInfo},SUBTITLES="subs"`,
          ]
        : [streamInfo];
    return ['#EXTM3U', ...tags, `session/${session}/base/index.m3u8`, ''].join('\n');
}

function decidePlayback(server: ServerState, request: Request): Decision {
    const parameters = readQuery(request);
    const names = ['X-Plex-Platform', 'X-Plex-Client-Profile-Name'];
    if (names.some(name => readPlexField(request, name) !== 'Generic')) {
        throw new HttpError(400);
    }
    const user = server.requireUser(request);
    const item = server.requireItem(parameters.path?.replace('/library/metadata/', ''));
    if (request.params.mediaType === 'music' && item.type === 'track') {
        return decideMusicPlayback(user, item, parameters);
    }
    if (request.params.mediaType === 'video' && isVideo(item)) {
        const version = requireValue(item.versions[Number(parameters.mediaIndex)], 400);
        return decideVideoPlayback(server, user, version, parameters);
    }
    throw new HttpError(400);
}

export function createTranscoderRouter(server: ServerState): Router {
    const router = Router();

    function readSession(request: Request): string {
        return requireValue(readQuery(request).session, 400);
    }

    router.get(`${BASE_PATH}/decision`, (request, response) => {
        const sessionId = requireValue(readPlexField(request, 'X-Plex-Session-Identifier'), 400);
        const { container, transcode, isDirectPlay } = decidePlayback(server, request);
        if (transcode) {
            server.directPlaySessionIds.delete(sessionId);
            server.transcodes.set(readSession(request), transcode);
        } else if (isDirectPlay) {
            server.directPlaySessionIds.add(sessionId);
            server.transcodes.delete(readSession(request));
        }
        sendContainer(response, container);
    });

    router.get(`${BASE_PATH}/start.m3u8`, (request, response) => {
        const session = readSession(request);
        const transcode = requireValue(server.transcodes.get(session), 400);
        const query = readQuery(request);
        if (Object.entries(transcode.parameters).some(([name, value]) => query[name] !== value)) {
            throw new HttpError(400);
        }
        response.type(HLS_CONTENT_TYPE).send(formatMasterPlaylist(session, transcode));
    });

    router.get(`${BASE_PATH}/ping`, (request, response) => {
        requireValue(server.transcodes.get(readSession(request)), 404);
        response.end();
    });

    router.get(`${BASE_PATH}/stop`, (request, response) => {
        if (!server.transcodes.delete(readSession(request))) {
            throw new HttpError(404);
        }
        response.end();
    });

    return router;
}

/** The files of a running transcode. Their URLs have no token; the session id stands in for it. */
export function createSegmentRouter(server: ServerState): Router {
    const router = Router();

    router.get(`${BASE_PATH}/session/:session/base/:fileName`, (request: Request, response) => {
        const { session, fileName } = request.params;
        const { rendition, segmentedSubtitle } = requireValue(
            server.transcodes.get(String(session)),
            404,
        );
        if (fileName === 'index.m3u8') {
            sendHlsPlaylist(response, rendition, segmentName => segmentName);
        } else if (fileName === 'subtitles.m3u8' && segmentedSubtitle) {
            response.type(HLS_CONTENT_TYPE).send(SUBTITLE_PLAYLIST);
        } else if (fileName === 'subtitles.vtt' && segmentedSubtitle) {
            response.type('text/vtt').send(createWebVttText(segmentedSubtitle.language.tag));
        } else {
            sendHlsSegment(response, rendition, String(fileName));
        }
    });

    return router;
}
