import fc from 'fast-check';
import { parseSearchText } from './parseSearchText';

it.each(['', 'a', '  a  ', '🎬', 'e\u0301'])('refuses %j as shorter than 2 characters', input => {
    expect(parseSearchText(input)).toEqual({ status: 'tooShort' });
});

it.each(['up', 'R&B 100% + "live"', '千尋', 'a'.repeat(200)])('keeps %j intact', text => {
    expect(parseSearchText(text)).toEqual({ status: 'valid', text });
});

it('refuses more than 200 characters', () => {
    expect(parseSearchText('a'.repeat(201))).toEqual({ status: 'tooLong' });
});

it('composes accents that were pasted as separate marks', () => {
    expect(parseSearchText('e\u0301te\u0301')).toEqual({ status: 'valid', text: 'été' });
});

it('gives the same result whatever whitespace surrounds the words', () => {
    const words = fc.array(fc.stringMatching(/^[a-z&%+]{1,8}$/), { maxLength: 5 });
    const whitespace = fc.constantFrom(' ', '   ', '\n', '\t', '\u00a0');

    fc.assert(
        fc.property(words, whitespace, (values, separator) => {
            const input = `${separator}${values.join(separator)}${separator}`;
            expect(parseSearchText(input)).toEqual(parseSearchText(values.join(' ')));
        }),
        { seed: 5 },
    );
});
