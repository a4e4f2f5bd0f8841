import fc from 'fast-check';
import type { MediaItem } from '@/domain/items';
import { createAlbum, createMovie, createTrack } from '../../../test/fixtures/factories';
import { createSearchIndex, findIndexedItems } from './searchIndex';

const MOVIES = [
    'The Keeper of Skarrow',
    'Été à Valmarine',
    "Xavi's Balloon Post",
    'Ødegren',
    'Almost Home',
    'Amos',
    '千と千尋の神隠し',
    'Up',
].map(title => createMovie({ id: title, title }));

async function findTitles(items: MediaItem[], text: string): Promise<string[]> {
    const itemsByGroup = findIndexedItems(await createSearchIndex(items), text);
    return [...itemsByGroup.values()].flat().map(item => item.title);
}

function createTracks(count: number, title: string): MediaItem[] {
    return Array.from({ length: count }, (_, index) =>
        createTrack({ id: `track-${index}`, title: `${title} ${index}` }),
    );
}

it.each([
    ['another case', 'SKARROW', 'The Keeper of Skarrow'],
    ['the start of a word', 'ska', 'The Keeper of Skarrow'],
    ['two characters', 'up', 'Up'],
    ['omitted accents', 'ete a', 'Été à Valmarine'],
    ['a letter that Unicode does not decompose', 'odegren', 'Ødegren'],
    ['a curly apostrophe', 'xavi’s', "Xavi's Balloon Post"],
    ['an omitted apostrophe', 'xavis', "Xavi's Balloon Post"],
    ['a wrong letter', 'skerrow', 'The Keeper of Skarrow'],
    ['a missing letter', 'valmrine', 'Été à Valmarine'],
    ['two swapped letters', 'valmairne', 'Été à Valmarine'],
    ['two characters inside a title without spaces', '千尋', '千と千尋の神隠し'],
])('finds a title from %s', async (_description, text, expectedTitle) => {
    expect(await findTitles(MOVIES, text)).toEqual([expectedTitle]);
});

it('omits near matches when there is an exact one', async () => {
    expect(await findTitles(MOVIES, 'amos')).toEqual(['Amos']);
});

it('finds nothing for unrelated text', async () => {
    expect(await findTitles(MOVIES, 'zanzibar')).toEqual([]);
});

it('finds an album by its artist', async () => {
    const album = createAlbum({ title: 'Ultrabloom', artistName: 'Kilowatt Orchard' });

    expect(await findTitles([album], 'kilowatt')).toEqual(['Ultrabloom']);
});

it('returns at most 20 items of a group', async () => {
    expect(await findTitles(createTracks(500, 'Harbor'), 'harbor')).toHaveLength(20);
});

it('does not let many tracks displace a movie', async () => {
    const movie = createMovie({ title: 'A Very Long Night at the Harbor' });

    expect(await findTitles([...createTracks(500, 'Harbor'), movie], 'harbor')).toContain(
        movie.title,
    );
});

it('ranks the exact title first among thousands of similar ones', async () => {
    const titles = await findTitles(createTracks(3000, 'Harbor'), 'harbor 2718');

    expect(titles[0]).toBe('Harbor 2718');
});

it('finds any title from the title itself', async () => {
    const titles = fc.string({ unit: 'grapheme', maxLength: 60 }).map(text => `a${text}z`);

    await fc.assert(
        fc.asyncProperty(titles, async title => {
            expect(await findTitles([...MOVIES, createMovie({ title })], title)).toContain(title);
        }),
        { seed: 5 },
    );
});
