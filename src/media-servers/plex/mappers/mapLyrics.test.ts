import { mapLyrics } from './mapLyrics';

function formatLyricsBody(Line: object[]): string {
    return JSON.stringify({ MediaContainer: { Lyrics: [{ Line }] } });
}

describe('mapLyrics', () => {
    it('passes the text of an LRC file on', () => {
        expect(mapLyrics('[00:01.00]Hello')).toEqual({ format: 'lrc', text: '[00:01.00]Hello' });
    });

    it('reads timed lines, also without an offset or a span', () => {
        const body = formatLyricsBody([{ Span: [{ text: 'Hello' }] }, { startOffset: '1500' }]);

        expect(mapLyrics(body)).toEqual({
            format: 'lines',
            lines: [
                { text: 'Hello', startMs: 0 },
                { text: '', startMs: 1500 },
            ],
        });
    });

    it('gives untimed lines no start', () => {
        expect(mapLyrics(formatLyricsBody([{ Span: [{ text: 'Hello' }] }]))).toEqual({
            format: 'lines',
            lines: [{ text: 'Hello', startMs: null }],
        });
    });

    it('gives null for a body without lines', () => {
        expect(mapLyrics(formatLyricsBody([]))).toBeNull();
    });
});
