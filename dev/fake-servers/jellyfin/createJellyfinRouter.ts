import { type ErrorRequestHandler, Router } from 'express';
import { HttpError } from '../shared/HttpError';
import { createHomeRouter } from './routes/home';
import { createImagesRouter } from './routes/images';
import { createItemsRouter } from './routes/items';
import { createMusicRouter } from './routes/music';
import { createPlaybackInfoRouter } from './routes/playbackInfo';
import { createPlaylistsRouter } from './routes/playlists';
import { createProgressRouter } from './routes/progress';
import { createQuickConnectRouter } from './routes/quickConnect';
import { createShowsRouter } from './routes/shows';
import { createStreamsRouter } from './routes/streams';
import { createStartupRouter, createSystemRouter } from './routes/system';
import { createUserDataRouter } from './routes/userData';
import { createUsersRouter } from './routes/users';
import type { ServerState } from './ServerState';

// The home router precedes the items router, whose /Items/:itemId would match /Items/Latest.
const ROUTER_FACTORIES = [
    createSystemRouter,
    createUsersRouter,
    createQuickConnectRouter,
    createHomeRouter,
    createItemsRouter,
    createShowsRouter,
    createMusicRouter,
    createPlaylistsRouter,
    createImagesRouter,
    createPlaybackInfoRouter,
    createStreamsRouter,
    createProgressRouter,
    createUserDataRouter,
];

/** Jellyfin's error bodies vary and clients must not read them, so the fake's state the cause. */
const handleError: ErrorRequestHandler = (error, _request, response, next) => {
    if (error instanceof HttpError) {
        response.status(error.status).type('text').send(error.message);
    } else {
        next(error);
    }
};

export function createJellyfinRouter(state: ServerState): Router {
    return Router()
        .use(createStartupRouter(state))
        .use(
            state.basePath || '/',
            ROUTER_FACTORIES.map(createRouter => createRouter(state)),
        )
        .use(handleError);
}
