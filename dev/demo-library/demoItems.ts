import type { DemoItemReference } from './items';

/** The demo items that tests rely on. `findDemoItem` resolves one. */
export const DEMO_ITEMS = {
    /** 1080p H.264 and AAC in MP4 at 3.2 Mbps, like most movies. No user has started it. */
    directPlayMovie: { type: 'movie', title: 'Juniper and the Moon Thief' },
    /** At 40% for the user with progress. */
    inProgressMovie: { type: 'movie', title: 'Kindling Season' },
    watchedMovie: { type: 'movie', title: '9 Floors Down' },
    /** 1080p HEVC with the tag hvc1, and AAC, in MP4. */
    hevcMovie: { type: 'movie', title: 'Fathom Song' },
    /** 1080p H.264 and AAC in MP4 at 20 Mbps. */
    highBitrateMovie: { type: 'movie', title: 'Monsoon Protocol' },
    hdr10Movie: { type: 'movie', title: 'Zenith of Salt' },
    dolbyVisionMovie: { type: 'movie', title: 'Velocità 67' },
    /** H.264 in MKV with TrueHD and AC-3 audio, and PGS and SRT subtitles. */
    mkvMovie: { type: 'movie', title: 'Crown of Antlers' },
    /** The versions are named "4K HDR", "1080p" and "720p". */
    multiVersionMovie: { type: 'movie', title: 'Aphelion Drift' },
    /** The only item with logo artwork, `LOGO_FILE`. */
    movieWithLogo: { type: 'movie', title: 'The Keeper of Skarrow' },
    /** In the mixed library. */
    movieWithoutArtwork: { type: 'movie', title: 'Lake Weekend' },
    /** In the mixed library. */
    longTitleMovie: {
        type: 'movie',
        title: 'Grandpa Explains How the Family Crossed Three Borders with One Suitcase, Two Hens and a Borrowed Accordion',
    },
    /** English and Spanish audio; external English and Spanish, and embedded French subtitles. */
    multiTrackShow: { type: 'show', title: 'Motel Andromeda' },
    /** S1 E1 of `multiTrackShow`, and the episode after it. */
    multiTrackEpisode: { type: 'episode', title: 'Vacancy' },
    nextMultiTrackEpisode: { type: 'episode', title: 'Room Seven' },
    /** S1 E3 of `multiTrackShow`, at 62% and first in Continue Watching. */
    inProgressEpisode: { type: 'episode', title: 'Ice Machine' },
    /** S1 E3 of Outpost Tharsis, first in Next Up. */
    nextUpEpisode: { type: 'episode', title: 'Blue Sunset' },
    showWithSpecials: { type: 'show', title: 'Ninth Crossing' },
    unwatchedShow: { type: 'show', title: 'Table for Eleven' },
    /** FLAC 24/96. */
    hiResAlbum: { type: 'album', title: 'Ultrabloom' },
    /** FLAC 16/44.1. */
    cdQualityAlbum: { type: 'album', title: 'Maré Mansa' },
    mp3Album: { type: 'album', title: 'Night Bus Tapes' },
    alacAlbum: { type: 'album', title: 'Honey Static' },
    multiDiscAlbum: { type: 'album', title: 'Études for an Empty House' },
    compilationAlbum: { type: 'album', title: 'Rooftop Social, Vol. 1' },
    /** These three are on `hiResAlbum`. */
    synchronizedLyricsTrack: { type: 'track', title: 'Hands Like Petals' },
    plainLyricsTrack: { type: 'track', title: 'Greenhouse Pressure' },
    trackWithoutLyrics: { type: 'track', title: 'Doors at Eleven' },
} as const satisfies Record<string, DemoItemReference>;

export const LOGO_FILE = 'artwork/logos/the-keeper-of-skarrow.png';

export const SECTION_TITLES = {
    movies: 'Movies',
    shows: 'Shows',
    music: 'Music',
    mixed: 'Family',
};

export const PLAYLIST_TITLES = {
    morning: 'Sunday Morning',
    night: 'Night Drive',
    focus: 'Deep Focus',
    /** In the large library only. */
    large: 'Everything at Once',
};
