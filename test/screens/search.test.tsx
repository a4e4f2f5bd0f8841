import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ServerKind } from '@/domain/server';
import { findCard, queryCard } from '../steps/browse';
import { press, renderSignedInApp } from '../support/renderApp';
import { SERVER_KINDS, type TestServer } from '../support/startTestServer';

async function openSearch(kind: ServerKind) {
    const app = await renderSignedInApp(kind);
    await press('Search', 'tab');
    await screen.findByRole('searchbox');
    return app;
}

function typeText(text: string): void {
    fireEvent.changeText(screen.getByRole('searchbox'), text);
}

function submitText(text: string): void {
    typeText(text);
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

function getSearchedTexts({ requests }: TestServer): string[] {
    return [...new Set(requests.flatMap(({ query }) => query.searchTerm ?? query.query ?? []))];
}

function getHeadings(): string[] {
    return screen.getAllByRole('heading').map(heading => heading.props.children);
}

describe.each(SERVER_KINDS)('on %s', kind => {
    it('groups the results', async () => {
        await openSearch(kind);

        typeText('for');

        await waitFor(() =>
            expect(getHeadings().slice(0, 3)).toEqual(['Movies', 'Shows', 'Episodes']),
        );
    });

    it('sends quotes, symbols and other scripts intact', async () => {
        const { server } = await openSearch(kind);
        const text = '"R&B" 100% + 千尋';

        typeText(text);

        await screen.findByText('No matches on this server');
        expect(getSearchedTexts(server)).toEqual([text]);
    });
});

it('searches only for the text at which typing pauses', async () => {
    const { server } = await openSearch('plex');

    ['s', 'sk', 'ska', 'skarrow'].forEach(typeText);

    await findCard('The Keeper of Skarrow');
    expect(getSearchedTexts(server)).toEqual(['skarrow']);
});

it('refuses text of more than 200 characters beside the field', async () => {
    await openSearch('jellyfin');

    typeText('a'.repeat(201));

    expect(screen.getByText('Search for 200 characters or fewer.')).toBeOnTheScreen();
});

it('shows the other groups while one has not responded', async () => {
    const { server } = await openSearch('jellyfin');
    server.setFault({ type: 'timeout', path: /^\/Artists/ });

    typeText('amos');

    expect(await findCard('Step Lightly')).toBeOnTheScreen();
});

it('loads a failed group on Retry', async () => {
    const { server } = await openSearch('jellyfin');
    server.setFault({ type: 'status', status: 500, path: /^\/Artists/ });
    typeText('amos');
    await screen.findByText('Some results are missing');

    server.setFault(null);
    await press('Retry');

    expect(await screen.findByRole('heading', { name: 'Artists' })).toBeOnTheScreen();
});

it('shows only the group of the selected chip', async () => {
    await openSearch('plex');
    typeText('for');
    await findCard('Dust for Calloway');

    await press('Shows');

    expect(screen.getByText('Table for Eleven')).toBeOnTheScreen();
    expect(queryCard('Dust for Calloway')).toBeNull();
});

it('offers to remove a favorite that was added from the same results', async () => {
    await openSearch('jellyfin');
    typeText('doors at eleven');
    await press(/ Doors at Eleven$/);
    await press('Add to Favorites');
    await screen.findByText('Added to Favorites');

    await waitFor(() => {
        fireEvent.press(screen.getByRole('button', { name: / Doors at Eleven$/ }));
        expect(screen.getByRole('button', { name: 'Remove from Favorites' })).toBeOnTheScreen();
    });
});

describe('recent searches', () => {
    it('records a search whose result is opened', async () => {
        await openSearch('plex');
        typeText('skarrow');
        fireEvent.press(await findCard('The Keeper of Skarrow'));

        await press('Back');
        await press('Clear text');

        expect(screen.getByRole('button', { name: 'skarrow' })).toBeOnTheScreen();
    });

    it('does not record text that was only typed', async () => {
        await openSearch('plex');
        typeText('skarrow');
        await findCard('The Keeper of Skarrow');

        await press('Clear text');

        expect(screen.queryByRole('heading', { name: 'Recent' })).toBeNull();
    });

    it('repeats a submitted search after a restart', async () => {
        const { restart } = await openSearch('jellyfin');
        submitText('skarrow');
        await restart();
        await press('Search', 'tab');

        await press('skarrow');

        expect(await findCard('The Keeper of Skarrow')).toBeOnTheScreen();
    });

    it('removes one search', async () => {
        await openSearch('jellyfin');
        ['amos', 'honey'].forEach(submitText);
        await press('Clear text');

        await press('Remove amos');

        expect(screen.queryByText('amos')).toBeNull();
        expect(screen.getByText('honey')).toBeOnTheScreen();
    });
});
