import type { RawCue, SubtitleCue, SubtitleSpan } from './subtitleCue';

// Servers convert between formats and keep the tags, so every format can hold both kinds.
const HTML_TAG = /<\/?[a-z][^<>\n]*>|< ?\/? ?[ibu] ?>|<\d[\d:.]*>/;
const OVERRIDE_BLOCK = /\{[^\\{}\n]{0,40}\\[^{}\n]*\}|\{[a-z]:[^{}\n]*\}/;
const MARKUP = new RegExp(`(${HTML_TAG.source}|${OVERRIDE_BLOCK.source})`, 'i');

const MAX_CODE_POINT = 0x10ffff;

const NAMED_ENTITIES = new Map([
    ['amp', '&'],
    ['lt', '<'],
    ['gt', '>'],
    ['quot', '"'],
    ['apos', "'"],
    ['nbsp', '\u00a0'],
    ['lrm', '\u200e'],
    ['rlm', '\u200f'],
]);

interface TextStyle {
    isItalic: boolean;
    isTop: boolean;
    /** Text after ASS's `\p1` is a vector shape. */
    isDrawing: boolean;
}

function decodeEntity(entity: string, name: string): string {
    if (!name.startsWith('#')) {
        return NAMED_ENTITIES.get(name) ?? entity;
    }
    // With a leading zero, Number reads both "039" and "0x27".
    const codePoint = Number(name.replace('#', '0'));
    return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
}

function decodeText(text: string): string {
    return text
        .replace(/\\n/gi, '\n')
        .replaceAll('\\h', '\u00a0')
        .replace(/&(#?\w{1,8});/g, decodeEntity);
}

function applyOverride(style: TextStyle, override: string): TextStyle {
    const [, name, value] = /^(an|a|i|p)(\d+)$/.exec(override.trim()) ?? [];
    const number = Number(value);
    switch (name) {
        case 'i':
            return { ...style, isItalic: number > 0 };
        case 'p':
            return { ...style, isDrawing: number > 0 };
        case 'an':
            return { ...style, isTop: number >= 7 };
        case 'a':
            return { ...style, isTop: number >= 5 && number <= 7 };
        default:
            return style;
    }
}

function applyTag(style: TextStyle, tag: string): TextStyle {
    if (tag.startsWith('{')) {
        return tag.slice(1, -1).split('\\').reduce(applyOverride, style);
    }
    const isItalicTag = /^< ?\/? ?(i|em)\b/i.test(tag);
    return isItalicTag ? { ...style, isItalic: !tag.includes('/') } : style;
}

function appendSpan(spans: SubtitleSpan[], text: string, isItalic: boolean): void {
    const lastSpan = spans.at(-1);
    if (lastSpan && (lastSpan.isItalic === isItalic || text.trim() === '')) {
        lastSpan.text += text;
    } else if (text.trim() !== '') {
        spans.push({ text: lastSpan ? text : text.trimStart(), isItalic });
    }
}

/** Keeps italics and top placement, and removes every other tag. Without text, `spans` is empty. */
export function parseMarkup({ startMs, endMs, text, isItalic, isTop }: RawCue): SubtitleCue {
    const spans: SubtitleSpan[] = [];
    let style: TextStyle = { isItalic, isTop, isDrawing: false };

    // Splitting at a pattern with one group gives text at even indexes and tags at odd ones.
    const parts = text.replace(/<br ?\/?>/gi, '\n').split(MARKUP);
    for (const [index, part] of parts.entries()) {
        if (index % 2 === 1) {
            style = applyTag(style, part);
        } else if (!style.isDrawing) {
            appendSpan(spans, decodeText(part), style.isItalic);
        }
    }
    const lastSpan = spans.at(-1);
    if (lastSpan) {
        lastSpan.text = lastSpan.text.trimEnd();
    }
    return { startMs, endMs, isTop: style.isTop, spans };
}
