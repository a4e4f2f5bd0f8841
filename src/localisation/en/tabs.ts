export const tabs = {
    home: 'Home',
    library: 'Library',
    music: 'Music',
    dj: 'AI DJ',
    search: 'Search',
};
