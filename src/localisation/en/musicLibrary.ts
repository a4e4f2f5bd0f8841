export const musicLibrary = {
    shuffleAll: 'Shuffle all',
    sectionsLabel: 'Browse by',
    sections: { artists: 'Artists', albums: 'Albums', playlists: 'Playlists' },
    favoritesSubtitle: 'Tracks with a heart',
    looseTracks: 'This library has no albums · %{size}',
    noLibraries: {
        title: 'No music',
        message: 'Add a Music library on %{serverName}, or ask its owner to share one.',
    },
    noPlaylists: {
        title: 'No playlists yet',
        message: 'Open the menu of a track or an album and choose “Add to playlist”.',
    },
};
