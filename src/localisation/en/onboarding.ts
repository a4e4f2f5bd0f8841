export const onboarding = {
    title: 'Welcome to Foyer',
    subtitle: 'Your movies, shows and music, straight from your own Plex or Jellyfin server.',
    privacy: 'No Foyer account. No ads. No tracking.',
    notice: 'You need your own server. Foyer is independent and not affiliated with Plex or Jellyfin.',
    addServer: { title: 'Add a server', subtitle: 'Choose the kind of server that you have.' },
    addPlex: { title: 'Add Plex', subtitle: 'Sign in with your Plex account' },
    addJellyfin: { title: 'Add Jellyfin', subtitle: 'Connect with your server’s address' },
    code: { copy: 'Copy code', copied: 'Code copied', expired: 'This code has expired' },
};
