import { execFileSync } from 'node:child_process';

/** Arguments are grouped in arrays for legibility only. */
export function runFfmpeg(argumentGroups: (string | number)[][], input?: Buffer): void {
    const globalArguments = ['-hide_banner', '-loglevel', 'error', '-y'];
    execFileSync('ffmpeg', [...globalArguments, ...argumentGroups.flat().map(String)], {
        input,
        stdio: ['pipe', 'inherit', 'inherit'],
    });
}
