export const dj = {
    title: 'AI DJ',
    consent: {
        title: 'Before you use AI DJ',
        message: 'It sends details of your music off this phone and your own network.',
        accept: 'Accept and continue',
        decline: 'Not now',
    },
    privacy: {
        open: 'Privacy note',
        sent: {
            title: 'What is sent',
            text: 'Your description, the playlist length and up to 2,000 track summaries: a temporary number, title, artist, album, genre, year and play count.',
        },
        neverSent: { title: 'What is never sent', text: 'Your server URL, token or username.' },
        destination: {
            title: 'Where it goes and what is kept',
            text: 'Through Foyer’s relay to an AI provider, whose own policy applies. The relay keeps only a daily request count, under a keyed hash of your IP address. This phone keeps your last description and playlist.',
        },
    },
    prompt: {
        introduction: 'Describe a mood. Get a playlist from your library.',
        label: 'Description',
        placeholder: 'A mood, a genre or an artist',
        counter: '%{length} / %{limit}',
        counterLabel: '%{length} of %{limit} characters',
        length: 'Length',
        note: 'Sends your description and track summaries.',
        build: 'Build',
        lastPlaylist: 'Last playlist',
    },
    suggestions: {
        heading: 'Try one',
        nightDrive: { title: 'Night drive', prompt: 'Night drive, empty roads and city lights' },
        deepFocus: { title: 'Deep focus', prompt: 'Deep focus, calm and instrumental' },
        dinnerParty: { title: 'Dinner party', prompt: 'Dinner party, warm and easy to talk over' },
        slowSunrise: {
            title: 'Slow sunrise',
            prompt: 'Slow sunrise, a gentle start to the morning',
        },
        feelGood: { title: 'Feel-good', prompt: 'Feel-good songs, sunny and upbeat' },
        oldFavorites: {
            title: 'Old favorites',
            prompt: 'Old favorites, the songs I’ve played most',
        },
    },
    building: {
        title: 'Building your playlist',
        quote: '“%{prompt}”',
        reading: 'Reading your library',
        choosing: 'Choosing %{length} of %{tracks}',
    },
    preview: {
        rebuild: 'Build again',
        save: 'Save to server',
        saveSummary: '%{tracks} to %{serverName}',
        saved: 'Saved to %{serverName}',
        open: 'Open',
    },
    failure: {
        title: "Couldn't build a playlist, try another description",
        noInternet: 'AI DJ needs an internet connection.',
        serverOffline: 'AI DJ can’t read your library right now.',
        dailyLimit: 'The daily limit is used up. Try again tomorrow.',
        libraryTooSmall: 'AI DJ needs at least %{minimum} tracks in your library.',
    },
    empty: {
        title: 'Add music to your server first',
        message:
            'AI DJ builds playlists from your own library, and %{serverName} has no music yet.',
    },
};
