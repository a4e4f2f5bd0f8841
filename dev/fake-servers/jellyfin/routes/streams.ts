import { type Request, Router } from 'express';
import type { DemoAudioFile, HlsRendition } from '../../../demo-library/model';
import { createSrtText, createWebVttText } from '../../../demo-library/subtitles';
import { HLS_CONTENT_TYPE, sendHlsPlaylist, sendHlsSegment } from '../../shared/hls';
import { HttpError } from '../../shared/HttpError';
import { selectHlsRendition, sendDemoFile } from '../../shared/media';
import { listStreams } from '../mediaSources';
import { Query } from '../Query';
import {
    authorizeRequest,
    requireFound,
    requireLibraryItem,
    requireVersion,
} from '../RequestContext';
import type { ServerState } from '../ServerState';

const MAX_CODEC_LIST_LENGTH = 40;

function requireStaticQuery(request: Request): Query {
    const query = new Query(request);
    if (!query.getBoolean('static')) {
        throw new HttpError(501, 'The fake has no progressive transcoding; static must be true');
    }
    return query;
}

function requireAudioFile(state: ServerState, itemId: string): DemoAudioFile {
    const item = requireLibraryItem(state, itemId);
    return requireFound(item.type === 'track' ? item.audio : null, `track ${itemId}`);
}

/** Unlike the static streams, every HLS request needs the token. */
function requireRendition(state: ServerState, request: Request<{ itemId: string }>): HlsRendition {
    const { query } = authorizeRequest(state, request);
    const codecLists = [query.getText('VideoCodec'), query.getText('AudioCodec')];
    if (codecLists.some(list => list && list.length > MAX_CODEC_LIST_LENGTH)) {
        throw new HttpError(400, `A codec list exceeds ${MAX_CODEC_LIST_LENGTH} characters`);
    }
    const item = requireLibraryItem(state, request.params.itemId);
    if (item.type === 'track') {
        return item.audio.hlsRendition;
    }
    const version = requireVersion(state, request.params.itemId, query.getText('MediaSourceId'));
    const stream = listStreams(version)[query.getInteger('AudioStreamIndex') ?? -1];
    const audioTrackIndex = version.audioTracks.findIndex(track => track === stream);
    return selectHlsRendition(version.clip, Math.max(0, audioTrackIndex));
}

function getQueryString(request: Request): string {
    return new URL(request.originalUrl, 'http://localhost').search;
}

function createHlsRouter(state: ServerState, codecs: string): Router {
    const router = Router();

    router.get('/:itemId/master.m3u8', (request, response) => {
        requireRendition(state, request);
        const lines = [
            '#EXTM3U',
            `#EXT-X-STREAM-INF:BANDWIDTH=256000,CODECS="${codecs}"`,
            `main.m3u8${getQueryString(request)}`,
        ];
        response.type(HLS_CONTENT_TYPE).send(`${lines.join('\n')}\n`);
    });

    router.get('/:itemId/main.m3u8', (request, response) => {
        const getSegmentUrl = (segmentName: string) =>
            `hls1/main/${segmentName}${getQueryString(request)}`;
        sendHlsPlaylist(response, requireRendition(state, request), getSegmentUrl);
    });

    router.get('/:itemId/hls1/main/:segmentName', (request, response) => {
        const rendition = requireRendition(state, request);
        if (new Query(request).getText('StartTimeTicks')) {
            throw new HttpError(400, 'StartTimeTicks is not allowed in a segment request');
        }
        sendHlsSegment(response, rendition, request.params.segmentName);
    });

    return router;
}

export function createStreamsRouter(state: ServerState): Router {
    const router = Router();

    router.get('/Videos/:itemId/stream{.:container}', (request, response) => {
        const mediaSourceId = requireStaticQuery(request).getText('mediaSourceId');
        sendDemoFile(
            response,
            requireVersion(state, request.params.itemId, mediaSourceId).clip.file,
        );
    });

    router.get('/Audio/:itemId/stream{.:container}', (request, response) => {
        requireStaticQuery(request);
        sendDemoFile(response, requireAudioFile(state, request.params.itemId).file);
    });

    router.get(
        '/Videos/:itemId/:mediaSourceId/Subtitles/:index{/0}/Stream.:format',
        (request, response) => {
            const { itemId, mediaSourceId, index, format } = request.params;
            const version = requireVersion(state, itemId, mediaSourceId);
            const stream = listStreams(version)[Number(index)];
            const track = version.subtitleTracks.find(candidate => candidate === stream);
            if (!track || track.codec === 'pgs') {
                throw new HttpError(400, `Stream ${index} is not a text subtitle`);
            }
            const createText = format === 'vtt' ? createWebVttText : createSrtText;
            response.type(format).send(createText(track.language.tag));
        },
    );

    router.delete('/Videos/ActiveEncodings', (request, response) => {
        const { query } = authorizeRequest(state, request);
        const playSessionId = query.getText('playSessionId');
        if (!playSessionId || !query.getText('deviceId')) {
            throw new HttpError(400, 'deviceId and playSessionId are required');
        }
        state.openTranscodeIds.delete(playSessionId);
        response.sendStatus(204);
    });

    router.use('/videos', createHlsRouter(state, 'avc1.64001f,mp4a.40.2'));
    router.use('/audio', createHlsRouter(state, 'mp4a.40.2'));
    return router;
}
