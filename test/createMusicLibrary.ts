import { MELODIES } from '../dev/demo-library/clips';
import { addTrackStates } from '../dev/demo-library/createDemoActivity';
import { describeAudioFile } from '../dev/demo-library/describeAudioFile';
import { getCyclicElement } from '../dev/demo-library/getCyclicElement';
import { LibraryBuilder } from '../dev/demo-library/LibraryBuilder';
import type { DemoActivity, DemoLibrary, DemoSection, DemoTrack } from '../dev/demo-library/model';

const TRACKS_PER_ALBUM = 10;
const AUDIO_FILE = describeAudioFile(getCyclicElement(MELODIES, 0), 'cd');

/** One artist's tracks, all with the same tags. */
export interface TrackGroup {
    trackCount: number;
    genre: string;
    artistName?: string;
    year?: number;
}

function addGroup(builder: LibraryBuilder, section: DemoSection, group: TrackGroup): DemoTrack[] {
    const { trackCount, genre, artistName = `${genre} Ensemble`, year = 2005 } = group;
    const artist = builder.addArtist(section, { title: artistName, addedAt: 0 });
    const albums = Array.from({ length: Math.ceil(trackCount / TRACKS_PER_ALBUM) }, (_, index) =>
        builder.addAlbum(artist, {
            title: `Volume ${index + 1}`,
            addedAt: 0,
            year,
            genreNames: [genre],
        }),
    );
    return Array.from({ length: trackCount }, (_, index) =>
        builder.addTrack(getCyclicElement(albums, Math.floor(index / TRACKS_PER_ALBUM)), {
            title: `${genre} ${index + 1}`,
            artist,
            discNumber: 1,
            trackNumber: (index % TRACKS_PER_ALBUM) + 1,
            audio: AUDIO_FILE,
            lyrics: null,
        }),
    );
}

/** Each argument is one music section. Every third track has been played. */
export function createMusicLibrary(...sectionGroups: TrackGroup[][]): DemoLibrary {
    const builder = new LibraryBuilder();
    const tracks = sectionGroups.flatMap((groups, index) => {
        const section = builder.addSection(`Music ${index + 1}`, 'music');
        return groups.flatMap(group => addGroup(builder, section, group));
    });
    const itemStates: DemoActivity['itemStates'] = new Map();
    addTrackStates(tracks, itemStates);
    return {
        sections: builder.sections,
        itemsById: builder.itemsById,
        activity: { itemStates, playlists: [] },
    };
}
