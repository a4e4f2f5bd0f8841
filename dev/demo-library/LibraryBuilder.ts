import { CREDITS_MARKER, INTRO_MARKER } from './clips';
import type {
    DemoAlbum,
    DemoArtist,
    DemoCredits,
    DemoEpisode,
    DemoGenre,
    DemoItem,
    DemoMovie,
    DemoSeason,
    DemoSection,
    DemoShow,
    DemoTrack,
    DemoVersion,
    DemoVideo,
} from './model';
import type { VersionTemplate, VersionTemplates } from './versions';

export interface ItemFields {
    title: string;
    addedAt: number;
    year?: number | null;
    overview?: string;
    genreNames?: string[];
    posterFile?: string;
    backdropFile?: string;
    logoFile?: string;
}

type CreditedFields = ItemFields & { credits?: DemoCredits };

type TrackFields = Pick<
    DemoTrack,
    'title' | 'artist' | 'discNumber' | 'trackNumber' | 'audio' | 'lyrics'
>;

const NO_CREDITS: DemoCredits = {
    contentRating: null,
    communityRating: null,
    directors: [],
    cast: [],
};

/** Assigns ids, and links each item to its parent and its section. */
export class LibraryBuilder {
    readonly sections: DemoSection[] = [];
    readonly itemsById = new Map<number, DemoItem>();
    private readonly genresByName = new Map<string, DemoGenre>();
    private lastId = 100;

    addSection(title: string, type: DemoSection['type']): DemoSection {
        const section = { id: this.sections.length + 1, title, type, items: [] };
        this.sections.push(section);
        return section;
    }

    addMovie(section: DemoSection, fields: CreditedFields, versions: VersionTemplates): DemoMovie {
        return this.addItem({
            ...this.createVideo(section.id, fields, versions),
            type: 'movie',
            markers: [CREDITS_MARKER],
        });
    }

    addShow(section: DemoSection, fields: CreditedFields): DemoShow {
        return this.addItem({
            ...this.createBase(section.id, fields),
            ...(fields.credits ?? NO_CREDITS),
            type: 'show',
            seasons: [],
        });
    }

    addSeason(show: DemoShow, seasonNumber: number, year: number | null): DemoSeason {
        const title = seasonNumber === 0 ? 'Specials' : `Season ${seasonNumber}`;
        const season = this.addItem<DemoSeason>({
            ...this.createBase(show.sectionId, { title, year, addedAt: show.addedAt }),
            type: 'season',
            show,
            seasonNumber,
            episodes: [],
        });
        show.seasons.push(season);
        show.seasons.sort((first, second) => first.seasonNumber - second.seasonNumber);
        return season;
    }

    addEpisode(
        season: DemoSeason,
        fields: Pick<ItemFields, 'title' | 'overview' | 'posterFile'>,
        version: VersionTemplate,
    ): DemoEpisode {
        const { show, year, addedAt } = season;
        const { contentRating, communityRating, directors, cast } = show;
        const credits = { contentRating, communityRating, directors, cast };
        const episode = this.addItem<DemoEpisode>({
            ...this.createVideo(show.sectionId, { ...fields, year, addedAt, credits }, [version]),
            type: 'episode',
            markers: [INTRO_MARKER, CREDITS_MARKER],
            show,
            season,
            episodeNumber: season.episodes.length + 1,
            airsBefore: null,
        });
        season.episodes.push(episode);
        return episode;
    }

    addArtist(section: DemoSection, fields: ItemFields): DemoArtist {
        return this.addItem({ ...this.createBase(section.id, fields), type: 'artist', albums: [] });
    }

    addAlbum(artist: DemoArtist, fields: ItemFields): DemoAlbum {
        const album = this.addItem<DemoAlbum>({
            ...this.createBase(artist.sectionId, fields),
            type: 'album',
            artist,
            tracks: [],
        });
        artist.albums.push(album);
        return album;
    }

    addTrack(album: DemoAlbum, fields: TrackFields): DemoTrack {
        const track = this.addItem<DemoTrack>({
            type: 'track',
            id: this.createId(),
            sectionId: album.sectionId,
            year: album.year,
            addedAt: album.addedAt,
            genres: album.genres,
            overview: null,
            posterFile: null,
            backdropFile: null,
            logoFile: null,
            album,
            durationMs: fields.audio.durationMs,
            ...fields,
        });
        album.tracks.push(track);
        return track;
    }

    private createId(): number {
        this.lastId += 1;
        return this.lastId;
    }

    private getGenre(name: string): DemoGenre {
        const genre = this.genresByName.get(name) ?? { id: this.createId(), name };
        this.genresByName.set(name, genre);
        return genre;
    }

    private createBase(sectionId: number, fields: ItemFields) {
        return {
            id: this.createId(),
            sectionId,
            title: fields.title,
            year: fields.year ?? null,
            addedAt: fields.addedAt,
            overview: fields.overview ?? null,
            genres: (fields.genreNames ?? []).map(name => this.getGenre(name)),
            posterFile: fields.posterFile ?? null,
            backdropFile: fields.backdropFile ?? null,
            logoFile: fields.logoFile ?? null,
        };
    }

    private createVideo(sectionId: number, fields: CreditedFields, templates: VersionTemplates) {
        const base = this.createBase(sectionId, fields);
        const [first, ...others] = templates;
        const versions: DemoVideo['versions'] = [
            createVersion(base.id, first),
            ...others.map(template => createVersion(this.createId(), template)),
        ];
        const { durationMs } = first.clip;
        return { ...base, ...(fields.credits ?? NO_CREDITS), versions, durationMs };
    }

    private addItem<Item extends DemoItem>(item: Item): Item {
        this.itemsById.set(item.id, item);
        this.sections.find(section => section.id === item.sectionId)?.items.push(item);
        return item;
    }
}

function createVersion(id: number, template: VersionTemplate): DemoVersion {
    return { ...template, id, sizeBytes: (template.bitrateKbps * template.clip.durationMs) / 8 };
}
