export interface TestLogin {
    username: string;
    password: string;
    description: string;
    /** Starts with the demo library's progress, play counts, favorites and playlists. */
    hasActivity: boolean;
    isDisabled: boolean;
    canTranscode: boolean;
}

const DEFAULTS = { hasActivity: false, isDisabled: false, canTranscode: true };

/** The accounts of the fake servers. */
export const TEST_LOGINS = {
    withProgress: {
        ...DEFAULTS,
        username: 'ana',
        password: 'ana-password',
        description: 'Has progress, favorites and playlists',
        hasActivity: true,
    },
    withoutProgress: {
        ...DEFAULTS,
        username: 'ben',
        password: 'ben-password',
        description: 'Has played nothing',
    },
    withoutPassword: {
        ...DEFAULTS,
        username: 'guest',
        password: '',
        description: 'Has no password',
    },
    disabled: {
        ...DEFAULTS,
        username: 'dana',
        password: 'dana-password',
        description: 'Is disabled',
        isDisabled: true,
    },
    withoutTranscoding: {
        ...DEFAULTS,
        username: 'eli',
        password: 'eli-password',
        description: 'May not transcode or remux',
        canTranscode: false,
    },
} satisfies Record<string, TestLogin>;

export interface PlexHomeLogin extends TestLogin {
    /** The four digits that switching to this user requires. */
    pin: string | null;
}

/** The members of one Plex Home. Only the administrator can approve a sign-in. */
export const PLEX_HOME_LOGINS = {
    administrator: {
        ...DEFAULTS,
        username: 'maya',
        password: '',
        description: 'Administers a Plex Home',
        pin: null,
    },
    managed: {
        ...DEFAULTS,
        username: 'Kids',
        password: '',
        description: 'Is a managed user',
        pin: null,
    },
    withPin: {
        ...DEFAULTS,
        username: 'Robin',
        password: '',
        description: 'Is a managed user with a PIN',
        pin: '2468',
    },
} satisfies Record<string, PlexHomeLogin>;
