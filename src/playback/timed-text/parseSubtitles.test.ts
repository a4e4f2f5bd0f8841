import fc from 'fast-check';
import { MAX_SUBTITLE_LENGTH, parseSubtitles } from './parseSubtitles';
import { createCueLookup, getCueText, type SubtitleCue } from './subtitleCue';
import { formatTimestamp } from './timestamps';

const SRT = `1
00:00:01,000 --> 00:00:02,500
Who is there?

2
00:01:03,000 --> 00:01:04,000
Salt, bread
and 1958
`;

const WEBVTT = `WEBVTT

Region: id:subtitle width:80% lines:3

NOTE Exported by hand

first
00:01.000 --> 00:02.500 region:subtitle line:90%
Who is there?

00:01:03.000 --> 00:01:04.000
Salt, bread
and 1958
`;

const ASS_HEADER = String.raw`[Script Info]
Title: Sample

[V4+ Styles]
Format: Name, Italic, Alignment
Style: Default,0,2
Style: Thought,-1,8

[Events]
Format: Layer, Start, End, Style, Text
`;

const ASS = String.raw`${ASS_HEADER}Dialogue: 0,0:01:03.00,0:01:04.00,Default,Salt, bread\Nand 1958
Comment: 0,0:00:00.00,0:00:09.00,Default,Not shown
Dialogue: 0,0:00:01.00,0:00:02.50,Default,{check this}Who is there?
`;

const EXPECTED_CUES = [
    {
        startMs: 1_000,
        endMs: 2_500,
        isTop: false,
        spans: [{ text: 'Who is there?', isItalic: false }],
    },
    {
        startMs: 63_000,
        endMs: 64_000,
        isTop: false,
        spans: [{ text: 'Salt, bread\nand 1958', isItalic: false }],
    },
];

function parseCues(text: string): SubtitleCue[] {
    const result = parseSubtitles(text);
    return result.status === 'parsed' ? result.cues : [];
}

function parseCue(text: string, settings = ''): SubtitleCue {
    return parseCues(`WEBVTT\n\n00:01.000 --> 00:02.000 ${settings}\n${text}`)[0]!;
}

describe.each([
    ['SRT', SRT],
    ['WebVTT', WEBVTT],
    ['ASS', ASS],
])('%s', (_format, sample) => {
    it.each<[string, (text: string) => string]>([
        ['as it is', text => text],
        ['with a byte-order mark', text => `\ufeff${text}`],
        ['with CRLF', text => text.replaceAll('\n', '\r\n')],
        ['with CR', text => text.replaceAll('\n', '\r')],
        ['with CRLF applied twice', text => text.replaceAll('\n', '\r\r\n')],
        ['with trailing spaces', text => text.replaceAll('\n', ' \t\n')],
        ['with extra blank lines', text => `\n\n${text.replaceAll('\n\n', '\n\n\n')}\n\n`],
    ])('is read %s', (_name, save) => {
        expect(parseCues(save(sample))).toEqual(EXPECTED_CUES);
    });
});

describe('a nonconforming SRT file', () => {
    it.each<[string, string]>([
        ['no blank lines', SRT.replaceAll('\n\n', '\n')],
        ['a blank line after every line', SRT.replaceAll('\n', '\n\n')],
        ['no cue numbers', SRT.replace(/^\d\n/gm, '')],
        ['no spaces around the arrow', SRT.replaceAll(' --> ', '-->')],
        ['short fields', SRT.replace('00:00:01,000 --> 00:00:02,500', '0:0:1 --> 0:0:2,5')],
        ['a cue with a malformed time', `${SRT}\n3\n00:0x:00,000 --> soon\nLost\n`],
        ['a cue that ends before it starts', `${SRT}\n3\n00:05:00,000 --> 00:04:00,000\nLost\n`],
    ])('is read with %s', (_name, text) => {
        expect(parseCues(text)).toEqual(EXPECTED_CUES);
    });
});

describe('markup', () => {
    it.each([
        ['<font color="#ff0000"><b>Red</b></font>', 'Red'],
        ['<v Ana><c.loud>Hello</c> <00:00:01.500>there', 'Hello there'],
        ['Stray</i> tag< / i >', 'Stray tag'],
        [String.raw`{\pos(160,40)\c&H0000FF&}Sign`, 'Sign'],
        [String.raw`{\p1}m 0 0 l 9 9{\p0}Sign`, 'Sign'],
        ['One<br/>two', 'One\ntwo'],
        ['Salt &amp; bread &#39;n&#x27; R&D;', "Salt & bread 'n' R&D;"],
        ['2 < 3 > 1 {sighs}', '2 < 3 > 1 {sighs}'],
        ['This way\n--> Exit', 'This way\n--> Exit'],
    ])('shows %j as %j', (text, expected) => {
        expect(getCueText(parseCue(text))).toBe(expected);
    });

    it.each(['Not <I>this</I> one', String.raw`Not {\i1}this{\i0} one`])(
        'keeps the italics of %j',
        text => {
            expect(parseCue(text).spans).toEqual([
                { text: 'Not ', isItalic: false },
                { text: 'this', isItalic: true },
                { text: ' one', isItalic: false },
            ]);
        },
    );

    it.each([
        ['Sign', 'line:20%', true],
        ['Sign', 'line:0', true],
        ['Sign', 'line:-1', false],
        [String.raw`{\an8}Sign`, 'line:90%', true],
    ])('places %j with %j at the top: %s', (text, settings, expected) => {
        expect(parseCue(text, settings).isTop).toBe(expected);
    });

    it('takes italics and placement from an ASS style', () => {
        const [cue] = parseCues(`${ASS_HEADER}Dialogue: 0,0:00:01.00,0:00:02.00,Thought,Hm`);

        expect(cue).toMatchObject({ isTop: true, spans: [{ text: 'Hm', isItalic: true }] });
    });
});

describe('refusals', () => {
    it('refuses a file above the size limit', () => {
        expect(parseSubtitles(SRT.padEnd(MAX_SUBTITLE_LENGTH + 1))).toEqual({ status: 'tooLarge' });
    });

    it.each(['', '<!doctype html><h1>Sign in</h1>'])('finds no cues in %j', text => {
        expect(parseSubtitles(text)).toEqual({ status: 'unreadable' });
    });
});

describe('createCueLookup', () => {
    const cues = parseCues(
        '00:01.000 --> 00:09.000\nA\n00:02.000 --> 00:03.000\nB\n00:02.000 --> 00:03.000\nB',
    );

    it.each([
        [999, []],
        [2_000, ['A', 'B']],
        [3_000, ['A']],
    ])('lists each overlapping cue once at %d ms', (positionMs, expected) => {
        expect(createCueLookup(cues)(positionMs).map(getCueText)).toEqual(expected);
    });

    it('returns the same array while the cues stay', () => {
        const findCues = createCueLookup(cues);

        expect(findCues(4_000)).toBe(findCues(5_000));
    });
});

describe('any input', () => {
    const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

    it('gives only cues with text and a positive duration', () => {
        const fragments = fc.constantFrom(
            ...`${SRT}${ASS}${WEBVTT}`.split(/(?<=[\n,:])/),
            '<',
            '{\\',
            '&#99999999;',
        );
        const texts = fc
            .array(fc.oneof(fragments, fc.string()), { size: 'large' })
            .map(parts => parts.join(''));
        fc.assert(
            fc.property(texts, text => {
                const invalidCues = parseCues(text).filter(
                    cue => !(cue.endMs > cue.startMs) || getCueText(cue).trim() === '',
                );

                expect(invalidCues).toEqual([]);
            }),
            PROPERTY_OPTIONS,
        );
    });

    it('keeps the times and the words between any tags', () => {
        const tags = fc.constantFrom(
            '',
            '<i>',
            '</i>',
            '<font face="A">',
            '{\\an8}',
            '{\\i1\\fs20}',
        );
        const words = fc.array(fc.tuple(tags, fc.stringMatching(/^[a-zé¿?']{1,8}$/)), {
            minLength: 1,
        });
        fc.assert(
            fc.property(fc.nat(400_000_000), words, (startMs, taggedWords) => {
                const timing = `${formatTimestamp(startMs)} --> ${formatTimestamp(startMs + 1)}`;
                const text = taggedWords.map(parts => parts.join('')).join(' ');

                const [cue] = parseCues(`1\n${timing.replaceAll('.', ',')}\n${text}`);

                expect([cue!.startMs, getCueText(cue!)]).toEqual([
                    startMs,
                    taggedWords.map(([, word]) => word).join(' '),
                ]);
            }),
            PROPERTY_OPTIONS,
        );
    });
});
