export const launch = {
    readFailure: {
        title: 'Couldn’t open your saved data',
        message: 'Nothing has been erased. Try again, or restart this phone first.',
    },
    reset: {
        action: 'Reset Foyer',
        title: 'Reset Foyer?',
        message:
            'This deletes your saved servers and settings from this phone. Your servers are not changed.',
        confirm: 'Reset',
    },
    writeFailure: 'Couldn’t save your changes. Free up some space on this phone.',
    crash: {
        title: 'Something went wrong',
        message: 'Your servers and progress are safe.',
        action: 'Start over',
    },
};
