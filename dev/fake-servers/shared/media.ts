import { readFileSync } from 'node:fs';
import { basename, extname } from 'node:path';

import type { Response } from 'express';

import { getCyclicElement } from '../../demo-library/getCyclicElement';
import type { HlsRendition, VideoClip } from '../../demo-library/model';
import { resolveDemoFile } from '../../demo-library/resolveDemoFile';

export const HLS_CONTENT_TYPE = 'application/vnd.apple.mpegurl';

const CONTENT_TYPES: Record<string, string> = {
    '.flac': 'audio/flac',
    '.jpg': 'image/jpeg',
    '.m4a': 'audio/mp4',
    '.mp3': 'audio/mpeg',
    '.mp4': 'video/mp4',
    '.mpegts': 'video/mp2t',
};

/** Sends an artwork or media file of the model, with range support. Only images are cacheable. */
export function sendDemoFile(response: Response, file: string): void {
    const extension = extname(file);
    response.type(CONTENT_TYPES[extension] ?? 'application/octet-stream');
    response.set('Cache-Control', extension === '.jpg' ? 'public, max-age=3600' : 'no-store');
    // With `root`, a dot directory above the repository does not hide the file.
    response.sendFile(file, { root: resolveDemoFile('.'), cacheControl: false });
}

/** Sends a media playlist whose segments are byte ranges of `mediaUrl`, which can be relative. */
export function sendHlsPlaylist(
    response: Response,
    rendition: HlsRendition,
    mediaUrl: string,
): void {
    const playlist = readFileSync(resolveDemoFile(rendition.playlistFile), 'utf8');
    response
        .type(HLS_CONTENT_TYPE)
        .send(playlist.replaceAll(basename(rendition.mediaFile), () => mediaUrl));
}

/** Metadata can list more audio tracks than the clip has; those reuse its renditions. */
export function selectHlsRendition(clip: VideoClip, audioTrackIndex: number): HlsRendition {
    return getCyclicElement(clip.hlsRenditions, audioTrackIndex);
}

/** The artwork that the clip shows at `positionMs`. */
export function getSceneFile(clip: VideoClip, positionMs: number): string {
    const sceneIndex = Math.floor((positionMs / clip.durationMs) * clip.sceneFiles.length);
    return getCyclicElement(clip.sceneFiles, sceneIndex);
}
