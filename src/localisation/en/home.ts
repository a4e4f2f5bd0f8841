export const home = {
    title: 'Home',
    settings: 'Settings',
    continueWatching: 'Continue Watching',
    nothingInProgress: 'Nothing in progress yet',
    nextUp: 'Next Up',
    recentlyAdded: 'Recently Added in %{library}',
    resumeItem: 'Resume %{title}',
    noLibraries: {
        title: 'No libraries yet',
        message: 'Add a movie, show or music library to %{server}, or ask its owner to share one.',
        refresh: 'Refresh',
    },
};
