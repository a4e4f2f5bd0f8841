import { screen } from '@testing-library/react-native';
import type { ServerKind } from '@/domain/server';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import { findDemoItem, getShowEpisodes } from '../../dev/demo-library/items';
import { TEST_LOGINS } from '../../dev/testLogins';
import { findVideoProps } from '../fakes/fakeViews';
import { findButton, press, renderSignedInApp } from '../support/renderApp';
import { SERVER_KINDS } from '../support/startTestServer';

const SHOW_CARD = /^Motel Andromeda, \d/;
const EPISODE_CARD = /^Motel Andromeda, S1 · E3/;

function getCardName({ title }: { title: string }): RegExp {
    return new RegExp(`^${title}, \\d{4}`);
}

async function openDetail(cardName: RegExp, kind: ServerKind = 'jellyfin') {
    const app = await renderSignedInApp(kind);
    await press(cardName);
    return app;
}

describe.each(SERVER_KINDS)('on %s', kind => {
    it("shows a movie's facts, overview and cast", async () => {
        const { server } = await openDetail(/^Kindling Season, 6 min left/, kind);
        const movie = findDemoItem(server.library, DEMO_ITEMS.inProgressMovie);

        expect(await screen.findByText(/^2020 · 10 min/)).toBeOnTheScreen();
        expect(screen.getByText(movie.overview!)).toBeOnTheScreen();
        expect(screen.getByText('Josie Calder')).toBeOnTheScreen();
    });

    it("plays the episode that a show's button names, from its position", async () => {
        await openDetail(SHOW_CARD, kind);

        await press('Resume S1 · E3, 4 min left');

        expect((await findVideoProps()).source.startPosition).toBe(372_000);
        expect(await screen.findByText(/Ice Machine/)).toBeOnTheScreen();
    });

    it('marks a movie as watched', async () => {
        await openDetail(getCardName(DEMO_ITEMS.directPlayMovie), kind);

        await press('Mark as watched');

        expect(await findButton('Mark as unwatched')).toBeOnTheScreen();
    });
});

describe('a movie', () => {
    it('restarts from the beginning', async () => {
        await openDetail(/^Kindling Season, 6 min left/);

        await press('Play from the beginning');

        expect((await findVideoProps()).source.startPosition).toBe(0);
    });

    it('plays the version that was picked', async () => {
        await openDetail(getCardName(DEMO_ITEMS.multiVersionMovie));
        await press(/^Version/);
        await press(/720p/, 'radio');
        await findButton(/^Version, 720p/);

        await press('Play');

        await findVideoProps();
        await press(/info/i);
        expect(await screen.findByText(/720p/)).toBeOnTheScreen();
    });

    it('says so when the watched mark cannot be saved', async () => {
        const { server } = await openDetail(getCardName(DEMO_ITEMS.directPlayMovie));
        server.setFault({ type: 'status', status: 500, method: 'POST' });

        await press('Mark as watched');

        expect(await screen.findByText(/^Couldn’t save that/)).toBeOnTheScreen();
    });

    it('explains that it was deleted after the list loaded', async () => {
        const { server } = await renderSignedInApp('jellyfin');
        await findButton(getCardName(DEMO_ITEMS.hevcMovie));
        server.setFault({ type: 'status', status: 404, path: '/Items' });

        await press(getCardName(DEMO_ITEMS.hevcMovie));

        expect(await screen.findByText('This is no longer on the server.')).toBeOnTheScreen();
    });

    it('opens offline with Play disabled, although only a list was stored', async () => {
        const { server } = await renderSignedInApp('jellyfin');
        await findButton(getCardName(DEMO_ITEMS.hevcMovie));
        server.setFault({ type: 'offline' });

        await press(getCardName(DEMO_ITEMS.hevcMovie));

        expect(await findButton('Play')).toBeDisabled();
        expect(screen.getByRole('heading', { name: 'Fathom Song' })).toBeOnTheScreen();
    });

    it('moves the time left out of the button at large text sizes', async () => {
        await renderSignedInApp('jellyfin', { window: { fontScale: 2 } });

        await press(/^Kindling Season, 6 min left/);

        expect(await findButton('Resume')).not.toHaveTextContent(/left/);
        expect(screen.getByText('6 min left')).toBeOnTheScreen();
    });
});

describe('a show', () => {
    it('opens at the episode to play', async () => {
        await openDetail(SHOW_CARD);

        expect(await findButton('Episode 3, Ice Machine, 4 min left')).toBeSelected();
    });

    it('lists the specials when their season is selected', async () => {
        const { server } = await openDetail(/^Ninth Crossing, \d/);
        const episodes = getShowEpisodes(findDemoItem(server.library, DEMO_ITEMS.showWithSpecials));
        const special = episodes.find(episode => episode.season.seasonNumber === 0)!;

        await press('Specials');

        expect(await screen.findByText(special.title)).toBeOnTheScreen();
    });

    it('moves its button to the next season when one is marked watched', async () => {
        await openDetail(SHOW_CARD);
        await press('More');

        await press('Mark Season 1 as watched');

        expect(await findButton('Play S2 · E1')).toBeOnTheScreen();
    });

    it('marks every episode as watched after a confirmation', async () => {
        const { server } = await openDetail(SHOW_CARD);
        const episodes = getShowEpisodes(findDemoItem(server.library, DEMO_ITEMS.multiTrackShow));
        const user = server.getUser(TEST_LOGINS.withProgress);
        await press('Mark as watched');

        await press('Mark all');

        await findButton('Mark as unwatched');
        expect(episodes.filter(episode => !user.getItemState(episode).isWatched)).toEqual([]);
    });
});

describe('an episode', () => {
    it('offers the subtitle that was picked on another episode of its show', async () => {
        await openDetail(EPISODE_CARD);
        await press(/^Subtitles/);
        await press(/Español/, 'radio');

        await press(/^Vacancy, /);

        await screen.findByRole('heading', { name: 'Vacancy' });
        expect(await findButton('Subtitles, Español')).toBeOnTheScreen();
    });

    it('opens its show at its season', async () => {
        await openDetail(EPISODE_CARD);

        await press('More in Season 1');

        expect(await findButton('Season 1')).toBeSelected();
    });
});
