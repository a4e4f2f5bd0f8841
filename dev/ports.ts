/** The ports of `npm run dev`. They avoid those of a real Jellyfin or Plex on the same machine. */
export const DEV_PORTS = {
    preview: 5173,
    jellyfin: 8196,
    largeJellyfin: 8197,
    control: 8200,
    plexAccount: 8240,
    plex: 8241,
    sharedPlex: 8242,
    djRelay: 8300,
};
