export const privacy = {
    title: 'Privacy note',
    introduction: 'Foyer has no account, no ads, no analytics and no tracking.',
    servers: {
        title: 'Straight from your server',
        text: 'Browsing, search, playback and progress go between this phone and your own server.',
    },
    device: {
        title: 'Kept on this phone',
        text: 'Sign-in tokens are in the phone’s secure storage, and passwords are never saved. Settings, recent searches, the queue and a saved copy of your library are left out of backups.',
    },
    plex: {
        title: 'If you use Plex',
        text: 'Signing in, checking a PIN and finding your server’s address contact Plex. When there is no direct connection, your media passes through the Plex relay.',
    },
    djHeading: 'AI DJ',
};
