import { extname } from 'node:path';
import type { Response } from 'express';
import { getCyclicElement } from '../../demo-library/getCyclicElement';
import type { HlsRendition, VideoClip } from '../../demo-library/model';
import { resolveDemoFile } from '../../demo-library/resolveDemoFile';

const CONTENT_TYPES: Record<string, string> = {
    '.flac': 'audio/flac',
    '.jpg': 'image/jpeg',
    '.m4a': 'audio/mp4',
    '.mp3': 'audio/mpeg',
    '.mp4': 'video/mp4',
};

/** Sends an artwork or media file of the model, with range support. Only images are cacheable. */
export function sendDemoFile(response: Response, file: string): void {
    const extension = extname(file);
    response.type(CONTENT_TYPES[extension] ?? 'application/octet-stream');
    response.set('Cache-Control', extension === '.jpg' ? 'public, max-age=3600' : 'no-store');
    // With `root`, a dot directory above the repository does not hide the file.
    response.sendFile(file, { root: resolveDemoFile('.'), cacheControl: false });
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
