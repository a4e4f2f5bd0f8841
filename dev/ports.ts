/** The ports of `npm run dev`. They avoid those of a real Jellyfin or Plex on the same machine. */
export const DEV_PORTS = {
    preview: 5173,
    metro: 8081,
    jellyfin: 8196,
    plexAccount: 8240,
    plex: 8241,
    plexShared: 8242,
    largeJellyfin: 8197,
    faultControl: 8200,
    djRelay: 8300,
};
