import fc from 'fast-check';
import { encodeUrlComponent, formatQueryString } from './queryString';

describe('formatQueryString', () => {
    it('omits null and undefined values and keeps 0 and false', () => {
        expect(formatQueryString({ a: null, b: undefined, c: 0, d: false })).toBe('?c=0&d=false');
    });

    it('is empty without parameters', () => {
        expect(formatQueryString({})).toBe('');
    });

    it('delivers any text intact', () => {
        fc.assert(
            fc.property(fc.string({ unit: 'binary' }), text => {
                const query = formatQueryString({ text, next: 1 });

                expect([...new URLSearchParams(query).values()]).toEqual([text, '1']);
            }),
            { seed: 1 },
        );
    });
});

describe('encodeUrlComponent', () => {
    it('encodes parentheses and asterisks', () => {
        expect(encodeUrlComponent('a(*)')).toBe('a%28%2A%29');
    });

    it.each([
        ['\uD83C', '%EF%BF%BD'],
        ['a\uDC00\uDC00', 'a%EF%BF%BD%EF%BF%BD'],
    ])('replaces each unpaired surrogate in %j', (text, expected) => {
        expect(encodeUrlComponent(text)).toBe(expected);
    });
});
