import {
    PLEX_HOME_LOGINS,
    type PlexHomeLogin,
    TEST_LOGINS,
    type TestLogin,
} from '../../../testLogins';
import type { Element } from '../responses';

export const HOME_LOGINS: PlexHomeLogin[] = Object.values(PLEX_HOME_LOGINS);

/** The accounts that can approve a PIN. A managed user has no credentials. */
export const SIGN_IN_LOGINS: TestLogin[] = [
    TEST_LOGINS.withProgress,
    TEST_LOGINS.withoutProgress,
    TEST_LOGINS.withoutTranscoding,
    PLEX_HOME_LOGINS.administrator,
];

export const ALL_LOGINS: TestLogin[] = [...new Set([...SIGN_IN_LOGINS, ...HOME_LOGINS])];

export function getUserUuid({ username }: TestLogin): string {
    return Buffer.from(username).toString('hex').padEnd(16, '0');
}

export function findHomeLogin(login: TestLogin): PlexHomeLogin | undefined {
    return HOME_LOGINS.find(homeLogin => homeLogin === login);
}

export function formatUser(login: TestLogin): Element {
    const homeLogin = findHomeLogin(login);
    const isManaged = !SIGN_IN_LOGINS.includes(login);
    return {
        id: ALL_LOGINS.indexOf(login) + 1,
        uuid: getUserUuid(login),
        username: isManaged ? '' : login.username,
        title: login.username,
        thumb: null,
        home: homeLogin !== undefined,
        admin: homeLogin !== undefined && !isManaged,
        restricted: isManaged,
        protected: Boolean(homeLogin?.pin),
    };
}
