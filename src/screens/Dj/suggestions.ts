import type { LucideIcon } from 'lucide-react-native';
import Focus from 'lucide-react-native/icons/focus';
import Heart from 'lucide-react-native/icons/heart';
import MoonStar from 'lucide-react-native/icons/moon-star';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Wine from 'lucide-react-native/icons/wine';
import type { ImagePath } from '@/domain/items';
import { t } from '@/localisation';
import type { Cover } from '@/store/api/dj';

/** `genres` only selects the cover. `icon` stands in when the library has too few covers. */
const SUGGESTIONS = [
    { key: 'nightDrive', icon: MoonStar, genres: /synth|electro/i },
    { key: 'deepFocus', icon: Focus, genres: /ambient|piano|classical/i },
    { key: 'dinnerParty', icon: Wine, genres: /jazz|soul/i },
    { key: 'slowSunrise', icon: Sunrise, genres: /bossa|folk|acoustic/i },
    { key: 'feelGood', icon: PartyPopper, genres: /funk|pop|house|disco/i },
    { key: 'oldFavorites', icon: Heart, genres: /soul|blues|rock/i },
] as const;

export interface Suggestion {
    title: string;
    prompt: string;
    icon: LucideIcon;
    coverPath: ImagePath | null;
}

/** Gives each suggestion a cover of its own, from a fitting genre where the library has one. */
export function createSuggestions(covers: Cover[]): Suggestion[] {
    let unusedCovers = covers;
    return SUGGESTIONS.map(({ key, icon, genres }) => {
        const cover =
            unusedCovers.find(candidate => genres.test(candidate.genres.join())) ??
            unusedCovers.at(-1);
        unusedCovers = unusedCovers.filter(candidate => candidate !== cover);
        return {
            title: t(`dj.suggestions.${key}.title`),
            prompt: t(`dj.suggestions.${key}.prompt`),
            icon,
            coverPath: cover?.path ?? null,
        };
    });
}

export function getFanCoverPaths(suggestions: Suggestion[]): ImagePath[] {
    return suggestions.flatMap(({ coverPath }) => coverPath ?? []);
}
