import { Injectable } from '@nestjs/common';
import type {
    PlaylistGenerator,
    PlaylistRequest,
    TrackSummary,
} from '../src/playlist-generator/playlist-generator';
import { getMoodGenres } from './mood-genres';

const NAMED_TAG_SCORE = 10;
const PLAYED_SCORE = 2;
const FAVORITES_PATTERN = /favou?rite|played/;

function splitWords(text: string): string[] {
    return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function getScore(track: TrackSummary, promptWords: string[]): number {
    const prompt = ` ${promptWords.join(' ')} `;
    const genre = splitWords(track.genre ?? '').join(' ');
    const artist = splitWords(track.artist ?? '').join(' ');
    const isNamed = [genre, artist].some(tag => tag !== '' && prompt.includes(` ${tag} `));
    const isFavorite = FAVORITES_PATTERN.test(prompt) && track.playCount > 0;
    const moodScore = getMoodGenres(promptWords).filter(moodGenre =>
        genre.includes(moodGenre),
    ).length;
    return (isNamed ? NAMED_TAG_SCORE : 0) + (isFavorite ? PLAYED_SCORE : 0) + moodScore;
}

/** Ranks tracks by the prompt's words and moods, and fills the length with whatever is left. */
@Injectable()
export class FakeMoodPlaylistGenerator implements PlaylistGenerator {
    generatePlaylist({ prompt, playlistLength, tracks }: PlaylistRequest): Promise<string[]> {
        const promptWords = splitWords(prompt);
        // The random fraction breaks ties, so that a second build gives another playlist.
        const rankedTracks = tracks
            .map(track => ({ id: track.id, score: getScore(track, promptWords) + Math.random() }))
            .sort((first, second) => second.score - first.score);
        return Promise.resolve(rankedTracks.slice(0, playlistLength).map(track => track.id));
    }
}
