import { createLargeLibrary } from './createLargeLibrary';
import type { DemoLibrary } from './model';

/** A music section whose listings hold tracks and no albums, as Jellyfin's do for a flat directory. */
export function createLooseTrackLibrary(trackCount: number): DemoLibrary {
    const library = createLargeLibrary({ movieCount: 0, albumCount: trackCount, trackCount });
    for (const section of library.sections) {
        section.items = section.items.filter(item => item.type !== 'album');
    }
    return library;
}
