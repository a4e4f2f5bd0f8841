import fc from 'fast-check';
import type { LyricLine } from '@/domain/playback';
import { findActiveLineIndex, MAX_LYRICS_LENGTH, parseLyrics } from './parseLyrics';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 200 };
const SAMPLE = '[ti:Night Song]\n[ar:Nobody]\n[00:01.50]First line\n[01:02.25]Second line\n';
const SAMPLE_LINES = [
    { text: 'First line', startMs: 1_500 },
    { text: 'Second line', startMs: 62_250 },
];

function parseText(text: string): LyricLine[] {
    return parseLyrics({ format: 'lrc', text });
}

it.each([
    ['a clean file', SAMPLE],
    ['a byte order mark', `\uFEFF${SAMPLE}`],
    ['CRLF line ends', SAMPLE.replaceAll('\n', '\r\n')],
    ['CR line ends', SAMPLE.replaceAll('\n', '\r')],
    ['extra spaces', ' [ 00:01.50 ]  First  line \n\n[01:02.25] Second line'],
    ['milliseconds and tenths', '[0:01.5]First line\n[01:02.250]Second line'],
    ['a comma or a colon before the fraction', '[00:01,50]First line\n[01:02:25]Second line'],
    ['hours', '[00:00:01.50]First line\n[00:01:02.25]Second line'],
    ['word timestamps', '[00:01.50]<00:01.50>First <00:02.00>line\n[01:02.25]Second line'],
    ['rows out of order', '[01:02.25]Second line\n[00:01.50]First line'],
    ['an untimed credit', `Lyrics by Nobody\n${SAMPLE}`],
    ['an offset', '[offset:+500]\n[00:02.00]First line\n[01:02.75]Second line'],
])('reads %s', (_description, text) => {
    expect(parseText(text)).toEqual(SAMPLE_LINES);
});

it('repeats a row that has several time tags', () => {
    const lines = parseText('[00:10][00:30]Chorus\n[00:20]Verse');

    expect(lines.map(line => line.text)).toEqual(['Chorus', 'Verse', 'Chorus']);
});

it('keeps the headings and stanza breaks of plain text', () => {
    const lines = parseText('\n[Chorus: Both]\nOne\n\n\nTwo\n\n');

    expect(lines).toEqual(
        ['[Chorus: Both]', 'One', '', 'Two'].map(text => ({ text, startMs: null })),
    );
});

it('refuses text beyond the size limit', () => {
    expect(() => parseText('a'.repeat(MAX_LYRICS_LENGTH + 1))).toThrow('the limit is 200000');
});

it('refuses more than 2,000 lines', () => {
    const lines = Array(2_001).fill({ text: 'La', startMs: null });

    expect(() => parseLyrics({ format: 'lines', lines })).toThrow('the limit is 2000');
});

it('reads back any formatted time', () => {
    const property = fc.property(
        fc.nat(99),
        fc.nat(59),
        fc.nat(999),
        (minutes, seconds, milliseconds) => {
            const lines = parseText(
                `[${minutes}:${seconds}.${String(milliseconds).padStart(3, '0')}]Line`,
            );

            expect(lines).toEqual([
                { text: 'Line', startMs: minutes * 60_000 + seconds * 1_000 + milliseconds },
            ]);
        },
    );
    fc.assert(property, PROPERTY_OPTIONS);
});

it('gives either untimed lines or ascending times for any text', () => {
    const fragment = fc.oneof(
        fc.string(),
        fc.constantFrom('[', ']', '\n', '\n[00:12.5]', '\n[3:07]', '\n[offset:9000]\n', '<0:01>'),
    );
    const property = fc.property(fc.array(fragment), fragments => {
        const times = parseText(fragments.join('')).map(line => line.startMs);

        const isAscending = times.every(
            (time, index) => time !== null && time >= (times[index - 1] ?? 0),
        );
        expect(isAscending || times.every(time => time === null)).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
    [1_499, -1],
    [1_500, 0],
    [90_000, 1],
])('at %i ms the active line is %i', (positionMs, expectedIndex) => {
    expect(findActiveLineIndex(SAMPLE_LINES, positionMs)).toBe(expectedIndex);
});
