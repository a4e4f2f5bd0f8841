import { removeDuplicates } from '@/utility/arrays';

export interface SubtitleSpan {
    text: string;
    isItalic: boolean;
}

export interface SubtitleCue {
    startMs: number;
    endMs: number;
    isTop: boolean;
    spans: SubtitleSpan[];
}

/** A cue whose text still holds markup, which can override the two style flags. */
export interface RawCue extends Omit<SubtitleCue, 'spans'> {
    text: string;
    isItalic: boolean;
}

/** Typeset ASS files can hold hundreds of simultaneous fragments. */
const MAX_ACTIVE_CUE_COUNT = 4;

export function getCueText({ spans }: SubtitleCue): string {
    return spans.map(span => span.text).join('');
}

/** The cues on screen, earliest first. ASS repeats a line on several layers; it is listed once. */
function findActiveCues(cues: SubtitleCue[], positionMs: number): SubtitleCue[] {
    const activeCues = cues.filter(cue => cue.startMs <= positionMs && positionMs < cue.endMs);
    return removeDuplicates(activeCues, getCueText).slice(0, MAX_ACTIVE_CUE_COUNT);
}

/** Returns a function that gives the same array for as long as the same cues are on screen. */
export function createCueLookup(cues: SubtitleCue[]): (positionMs: number) => SubtitleCue[] {
    let lastCues: SubtitleCue[] = [];
    return positionMs => {
        const activeCues = findActiveCues(cues, positionMs);
        const isUnchanged =
            activeCues.length === lastCues.length &&
            activeCues.every((cue, index) => cue === lastCues[index]);
        lastCues = isUnchanged ? lastCues : activeCues;
        return lastCues;
    };
}
