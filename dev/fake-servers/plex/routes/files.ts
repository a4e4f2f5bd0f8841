import { Router } from 'express';
import type { DemoLyricLine } from '../../../demo-library/model';
import { createSrtText } from '../../../demo-library/subtitles';
import { HttpError } from '../../shared/HttpError';
import { getSceneFile, sendDemoFile } from '../../shared/media';
import { readQuery } from '../../shared/requestLog';
import type { UserState } from '../../shared/UserState';
import { getImageFile } from '../formatItem';
import { getPartIdOfStream, listAudioStreams, listSubtitleStreams } from '../formatMedia';
import {
    type Element,
    omitIfUnset,
    readPlexField,
    requireValue,
    sendContainer,
} from '../responses';
import type { ServerState } from '../ServerState';

function formatLyricLine({ text, startMs }: DemoLyricLine): Element {
    return { startOffset: omitIfUnset(startMs), Span: text === '' ? undefined : [{ text }] };
}

function requireStreamId(streams: { id: number }[], text: string): number {
    return requireValue(
        streams.find(({ id }) => id === Number(text)),
        400,
    ).id;
}

/** Media files, their streams, and artwork. */
export function createFileRouter(server: ServerState): Router {
    const router = Router();

    function findImageFile(url: string, user: UserState): string | null | undefined {
        const [, id, kind = ''] =
            /^\/(?:library\/metadata|playlists)\/(\d+)\/(\w+)\/\d+$/.exec(url) ?? [];
        if (kind === 'composite') {
            return user.findPlaylist(Number(id))?.entries[0]?.track.album.posterFile;
        }
        const item = server.findItem(id);
        return item && getImageFile(item, kind);
    }

    router.get('/photo/\\:/transcode', (request, response) => {
        const { url, width, height } = readQuery(request);
        if (!url || !(Number(width) > 0 && Number(height) > 0)) {
            throw new HttpError(400);
        }
        sendDemoFile(response, requireValue(findImageFile(url, server.requireUser(request)), 404));
    });

    router.get('/library/parts/:id/indexes/sd/:positionMs', (request, response) => {
        const { clip } = requireValue(server.findVersion(request.params.id), 404);
        sendDemoFile(response, getSceneFile(clip, Number(request.params.positionMs)));
    });

    router.get('/library/parts/:id/:changedAt/:fileName', (request, response) => {
        const item = server.findItem(request.params.id);
        if (item?.type === 'track') {
            sendDemoFile(response, item.audio.file);
            return;
        }
        const version = requireValue(server.findVersion(request.params.id), 404);
        const sessionId = readPlexField(request, 'X-Plex-Session-Identifier') ?? '';
        if (!server.directPlaySessionIds.has(sessionId)) {
            throw new HttpError(503);
        }
        sendDemoFile(response, version.clip.file);
    });

    router.put('/library/parts/:id', (request, response) => {
        const user = server.requireUser(request);
        const version = requireValue(server.findVersion(request.params.id), 404);
        const { audioStreamID, subtitleStreamID } = readQuery(request);
        const selection = { ...server.getTrackSelection(user, version) };
        if (audioStreamID !== undefined) {
            selection.audioStreamId = requireStreamId(listAudioStreams(version), audioStreamID);
        }
        if (subtitleStreamID !== undefined) {
            const choices = [{ id: 0 }, ...listSubtitleStreams(version)];
            selection.subtitleStreamId = requireStreamId(choices, subtitleStreamID) || null;
        }
        server.setTrackSelection(user, version, selection);
        response.end();
    });

    router.get('/library/streams/:fileName', (request, response) => {
        const streamId = parseInt(request.params.fileName, 10);
        const item = server.findItem(getPartIdOfStream(streamId));
        if (item?.type === 'track') {
            const Line = requireValue(item.lyrics, 404).map(formatLyricLine);
            sendContainer(response, { size: 1, Lyrics: [{ Line }] });
            return;
        }
        const version = requireValue(server.findVersion(getPartIdOfStream(streamId)), 404);
        const stream = listSubtitleStreams(version).find(({ id }) => id === streamId);
        const { track } = requireValue(stream, 404);
        if (!track.isExternal) {
            throw new HttpError(501);
        }
        response.type('text/plain').send(createSrtText(track.language.tag));
    });

    return router;
}
