import { createLetterJump } from './createLetterJump';

function setUpJump() {
    const options = {
        findLetterIndex: jest.fn((letter: string) => Promise.resolve(letter.charCodeAt(0))),
        onFound: jest.fn(),
        onFailure: jest.fn(),
    };
    return { ...options, selectLetter: createLetterJump(options) };
}

it('reports only the last letter of a pan', async () => {
    const { selectLetter, onFound } = setUpJump();

    await Promise.all([...'ABCD'].map(selectLetter));

    expect(onFound.mock.calls).toEqual([[{ letter: 'D', index: 68 }]]);
});

it('does not look up the letters that a pan passes during a lookup', async () => {
    const { selectLetter, findLetterIndex } = setUpJump();

    await Promise.all([...'ABCD'].map(selectLetter));

    expect(findLetterIndex.mock.calls).toEqual([['A'], ['D']]);
});

it('reports a failed lookup', async () => {
    const { selectLetter, findLetterIndex, onFailure } = setUpJump();
    const error = new Error('Status 500');
    findLetterIndex.mockRejectedValueOnce(error);

    await selectLetter('A');

    expect(onFailure).toHaveBeenCalledWith(error);
});

it('accepts a letter after a failed lookup', async () => {
    const { selectLetter, findLetterIndex, onFound } = setUpJump();
    findLetterIndex.mockRejectedValueOnce(new Error('Status 500'));
    await selectLetter('A');

    await selectLetter('B');

    expect(onFound).toHaveBeenCalledWith({ letter: 'B', index: 66 });
});
