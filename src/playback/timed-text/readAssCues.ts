import type { RawCue } from './subtitleCue';
import { parseTimestamp } from './timestamps';

const DEFAULT_FORMAT = 'Layer,Start,End,Style,Name,MarginL,MarginR,MarginV,Effect,Text';

/** ASS numbers its alignments like a keypad; SSA, its predecessor, does not. */
const TOP_ALIGNMENTS = { ass: ['7', '8', '9'], ssa: ['5', '6', '7'] };

type Fields = Map<string, string>;

function parseFormat(format: string): string[] {
    return format.split(',').map(name => name.trim().toLowerCase());
}

/** The last field keeps its commas. */
function parseFields(content: string, names: string[]): Fields {
    const values = content.split(',');
    values.push(values.splice(names.length - 1).join(','));
    return new Map(values.map((value, index) => [names[index] ?? '', value.trim()]));
}

function createCue(event: Fields, style: Fields | undefined, topAlignments: string[]): RawCue {
    // Braces without a backslash hold a comment.
    const text = (event.get('text') ?? '').replace(/\{[^\\{}]*\}/g, '');
    return {
        startMs: parseTimestamp(event.get('start') ?? ''),
        endMs: parseTimestamp(event.get('end') ?? ''),
        text,
        isTop: topAlignments.includes(style?.get('alignment') ?? ''),
        isItalic: (style?.get('italic') ?? '0') !== '0',
    };
}

export function isAss(lines: string[]): boolean {
    return lines.some(line => /^Dialogue:[^,]*, ?\d+:\d/.test(line));
}

/** Reads the dialogue of an ASS or SSA file, and only italics and top alignment from its styles. */
export function readAssCues(lines: string[]): RawCue[] {
    const isSsa = lines.some(line => /^\[v4 styles\]$/i.test(line));
    const topAlignments = TOP_ALIGNMENTS[isSsa ? 'ssa' : 'ass'];
    const styles = new Map<string | undefined, Fields>();
    const cues: RawCue[] = [];
    let fieldNames = parseFormat(DEFAULT_FORMAT);

    for (const line of lines) {
        const [, type, content = ''] = /^(Format|Style|Dialogue):(.*)$/.exec(line) ?? [];
        if (line.startsWith('[')) {
            fieldNames = parseFormat(DEFAULT_FORMAT);
        } else if (type === 'Format') {
            fieldNames = parseFormat(content);
        } else if (type === 'Style') {
            const style = parseFields(content, fieldNames);
            styles.set(style.get('name'), style);
        } else if (type === 'Dialogue') {
            const event = parseFields(content, fieldNames);
            cues.push(createCue(event, styles.get(event.get('style')), topAlignments));
        }
    }
    return cues;
}
