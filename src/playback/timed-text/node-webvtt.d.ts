// node-webvtt ships no types.
declare module 'node-webvtt' {
    export interface WebVttCue {
        /** Seconds. */
        start: number;
        end: number;
        text: string;
        /** The settings after the end time. */
        styles: string;
    }

    export function parse(input: string, options: { strict: boolean }): { cues: WebVttCue[] };
}
