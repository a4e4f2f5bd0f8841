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
