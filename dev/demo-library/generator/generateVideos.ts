import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { THUMBNAIL_SHEET, VIDEO_CLIPS, VIDEO_DURATION_MS } from '../clips';
import { getCyclicElement } from '../getCyclicElement';
import type { VideoClip } from '../model';
import { resolveDemoFile } from '../resolveDemoFile';
import { createSrtText } from '../subtitles';
import { runFfmpeg } from './runFfmpeg';
import { SCORES, synthesizeMelody } from './synthesizeMelody';
import { writeByteRangePlaylist } from './writeByteRangePlaylist';

const FRAME_SIZE = '896:504';
const FRAME_RATE = 2;
const SEGMENT_SECONDS = 20;
const AUDIO_SAMPLE_RATE_HZ = 16_000;
const FONT_PATH = join(__dirname, '../../../src/assets/fonts/Inter-SemiBold.ttf');

// Between the player's top bar and its center controls, and clear of subtitles.
const TIMECODE_FILTER = [
    `drawtext=fontfile='${FONT_PATH}'`,
    String.raw`text='%{pts\:gmtime\:0\:%M\\\:%S}'`,
    'fontsize=20:fontcolor=white:box=1:boxcolor=black@0.45:boxborderw=8:x=w-88:y=h*0.24',
].join(':');

/** The clip's second audio track has another melody, so that a switch is audible. */
function encodeAudioTracks(temporaryDirectory: string): string[] {
    return SCORES.map((score, index) => {
        const path = join(temporaryDirectory, `audio-${index}.m4a`);
        const { pcm, inputArguments } = synthesizeMelody(
            score,
            VIDEO_DURATION_MS,
            AUDIO_SAMPLE_RATE_HZ,
        );
        runFfmpeg([inputArguments, ['-c:a', 'aac', '-b:a', '10k', path]], pcm);
        return path;
    });
}

function encodePicture(clip: VideoClip, outputPath: string): void {
    const sceneCount = clip.sceneFiles.length;
    const frameCount = (clip.durationMs / 1000 / sceneCount) * FRAME_RATE;
    const sceneFilters = clip.sceneFiles.map(
        (_, index) =>
            `[${index}]scale=${FRAME_SIZE}:out_range=tv,setsar=1,format=yuv420p,loop=${frameCount - 1}:1[scene${index}];`,
    );
    const sceneLabels = clip.sceneFiles.map((_, index) => `[scene${index}]`);
    const filter = `${sceneFilters.join('')}${sceneLabels.join('')}concat=${sceneCount},setpts=N/${FRAME_RATE}/TB,${TIMECODE_FILTER}`;
    runFfmpeg([
        ...clip.sceneFiles.map(file => ['-framerate', FRAME_RATE, '-i', resolveDemoFile(file)]),
        ['-filter_complex', filter, '-r', FRAME_RATE],
        ['-c:v', 'libx264', '-preset', 'faster', '-qp', 30, '-level', '3.1', '-bf', 0],
        ['-g', SEGMENT_SECONDS * FRAME_RATE, '-sc_threshold', 0, outputPath],
    ]);
}

function writeThumbnailSheet(clip: VideoClip, picturePath: string): void {
    const { intervalMs, width, height, columnCount, rowCount } = THUMBNAIL_SHEET;
    const framesPerThumbnail = (intervalMs / 1000) * FRAME_RATE;
    runFfmpeg([
        ['-i', picturePath, '-frames:v', 1, '-q:v', 8],
        [
            '-vf',
            `framestep=${framesPerThumbnail},scale=${width}:${height},tile=${columnCount}x${rowCount}`,
        ],
        [resolveDemoFile(clip.thumbnailSheetFile)],
    ]);
}

function writeRenditions(clip: VideoClip, picturePath: string, audioPaths: string[]): void {
    for (const [index, rendition] of clip.hlsRenditions.entries()) {
        runFfmpeg([
            ['-i', picturePath, '-i', getCyclicElement(audioPaths, index), '-c', 'copy'],
            ['-movflags', 'frag_keyframe+empty_moov+default_base_moof+global_sidx+skip_trailer'],
            [resolveDemoFile(rendition.mediaFile)],
        ]);
        writeByteRangePlaylist(rendition, SEGMENT_SECONDS);
    }
}

/** The embedded tracks match those that `getEpisodeVersion` describes. */
function writeMultiTrackFile(
    clip: VideoClip,
    inputPaths: string[],
    temporaryDirectory: string,
): void {
    const subtitlePath = join(temporaryDirectory, 'french.srt');
    writeFileSync(subtitlePath, createSrtText('fr'));
    const paths = [...inputPaths, subtitlePath];
    runFfmpeg([
        ...paths.map(path => ['-i', path]),
        ...paths.map((_, index) => ['-map', index]),
        ['-c', 'copy', '-c:s', 'mov_text', '-disposition:a:1', 0, '-movflags', '+faststart'],
        ['-metadata:s:a:0', 'language=eng', '-metadata:s:a:1', 'language=spa'],
        ['-metadata:s:s:0', 'language=fra', resolveDemoFile(clip.file)],
    ]);
}

export function generateVideos(temporaryDirectory: string): void {
    const audioPaths = encodeAudioTracks(temporaryDirectory);
    const picturePath = join(temporaryDirectory, 'picture.mp4');
    for (const clip of Object.values(VIDEO_CLIPS)) {
        encodePicture(clip, picturePath);
        writeThumbnailSheet(clip, picturePath);
        writeRenditions(clip, picturePath, audioPaths);
        // A clip with one audio track is its own rendition.
        if (clip.hlsRenditions.length > 1) {
            writeMultiTrackFile(clip, [picturePath, ...audioPaths], temporaryDirectory);
        }
    }
}
