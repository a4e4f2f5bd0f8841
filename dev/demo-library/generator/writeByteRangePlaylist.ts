import { readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import type { HlsRendition } from '../model';
import { resolveDemoFile } from '../resolveDemoFile';

/** The offsets of the top-level `moof` boxes. An MP4 box starts with its size and its type. */
function findFragmentOffsets(bytes: Buffer): number[] {
    const offsets = [];
    for (let offset = 0; offset < bytes.length; offset += bytes.readUInt32BE(offset)) {
        if (bytes.toString('latin1', offset + 4, offset + 8) === 'moof') {
            offsets.push(offset);
        }
    }
    return offsets;
}

/**
 * Lists each fragment of the MP4 file as a segment. ffmpeg's HLS muxer would write the playlist,
 * but not the global index that a player needs to seek when it plays the same file directly.
 */
export function writeByteRangePlaylist(rendition: HlsRendition, segmentSeconds: number): void {
    const bytes = readFileSync(resolveDemoFile(rendition.mediaFile));
    const uri = basename(rendition.mediaFile);
    const offsets = findFragmentOffsets(bytes);
    const segmentLines = offsets.flatMap((offset, index) => [
        `#EXTINF:${segmentSeconds.toFixed(3)},`,
        `#EXT-X-BYTERANGE:${(offsets[index + 1] ?? bytes.length) - offset}@${offset}`,
        uri,
    ]);
    const lines = [
        '#EXTM3U',
        '#EXT-X-VERSION:7',
        `#EXT-X-TARGETDURATION:${segmentSeconds}`,
        '#EXT-X-MEDIA-SEQUENCE:0',
        '#EXT-X-PLAYLIST-TYPE:VOD',
        `#EXT-X-MAP:URI="${uri}",BYTERANGE="${offsets[0]}@0"`,
        ...segmentLines,
        '#EXT-X-ENDLIST',
    ];
    writeFileSync(resolveDemoFile(rendition.playlistFile), `${lines.join('\n')}\n`);
}
