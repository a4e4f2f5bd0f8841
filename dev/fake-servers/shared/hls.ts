import { readFileSync } from 'node:fs';
import { extname } from 'node:path';
import type { Response } from 'express';
import type { HlsRendition } from '../../demo-library/model';
import { resolveDemoFile } from '../../demo-library/resolveDemoFile';

// A rendition is stored as byte ranges of one file. Each range is served at its own URL, as real
// servers do; Chromium also refuses byte-range segments from another origin.

export const HLS_CONTENT_TYPE = 'application/vnd.apple.mpegurl';

const INITIALIZATION_PATTERN = /#EXT-X-MAP:URI=".+",BYTERANGE="(\d+)@(\d+)"/;
const SEGMENT_PATTERN = /#EXT-X-BYTERANGE:(\d+)@(\d+)\n.+/g;
const INITIALIZATION_INDEX = -1;

function readPlaylist(rendition: HlsRendition): string {
    return readFileSync(resolveDemoFile(rendition.playlistFile), 'utf8');
}

function getSegmentExtension(rendition: HlsRendition): string {
    return extname(rendition.mediaFile) === '.mp4' ? 'mp4' : 'ts';
}

/** `getSegmentUrl` receives a file name such as `3.mp4`, and can return a relative URL. */
export function sendHlsPlaylist(
    response: Response,
    rendition: HlsRendition,
    getSegmentUrl: (segmentName: string) => string,
): void {
    const getUrl = (index: number) => getSegmentUrl(`${index}.${getSegmentExtension(rendition)}`);
    let segmentCount = 0;
    const playlist = readPlaylist(rendition)
        .replace(INITIALIZATION_PATTERN, () => `#EXT-X-MAP:URI="${getUrl(INITIALIZATION_INDEX)}"`)
        .replace(SEGMENT_PATTERN, () => getUrl(segmentCount++));
    response.type(HLS_CONTENT_TYPE).send(playlist);
}

/** Responds with 404 for a name that the playlist does not list. */
export function sendHlsSegment(
    response: Response,
    rendition: HlsRendition,
    segmentName: string,
): void {
    const playlist = readPlaylist(rendition);
    const index = parseInt(segmentName, 10);
    const match =
        index === INITIALIZATION_INDEX
            ? playlist.match(INITIALIZATION_PATTERN)
            : [...playlist.matchAll(SEGMENT_PATTERN)][index];
    if (!match) {
        response.sendStatus(404);
        return;
    }
    const offset = Number(match[2]);
    const bytes = readFileSync(resolveDemoFile(rendition.mediaFile));
    response
        .type(getSegmentExtension(rendition))
        .send(bytes.subarray(offset, offset + Number(match[1])));
}
