interface Mood {
    words: string[];
    genres: string[];
}

const MOODS: Mood[] = [
    {
        words: ['night', 'drive', 'driving', 'neon', 'city'],
        genres: ['synthwave', 'electronic', 'lo fi'],
    },
    {
        words: ['focus', 'study', 'work', 'reading', 'instrumental'],
        genres: ['ambient', 'piano', 'classical', 'lo fi'],
    },
    {
        words: ['dinner', 'cooking', 'wine', 'warm', 'romantic'],
        genres: ['jazz', 'bossa nova', 'soul'],
    },
    {
        words: ['sunrise', 'morning', 'sunday', 'slow', 'gentle'],
        genres: ['folk', 'bossa nova', 'piano'],
    },
    {
        words: ['happy', 'upbeat', 'dance', 'sunny', 'good'],
        genres: ['funk', 'house', 'soul', 'indie rock'],
    },
    {
        words: ['workout', 'running', 'gym', 'loud', 'energy'],
        genres: ['punk', 'hip hop', 'house', 'indie rock'],
    },
    { words: ['rainy', 'sad', 'wistful', 'quiet'], genres: ['folk', 'jazz', 'country'] },
    { words: ['sleep', 'calm', 'chill', 'relax'], genres: ['ambient', 'piano', 'lo fi'] },
];

/** Lists a genre once for each mood that `words` evoke. */
export function getMoodGenres(words: string[]): string[] {
    return MOODS.filter(mood => mood.words.some(word => words.includes(word))).flatMap(
        mood => mood.genres,
    );
}
