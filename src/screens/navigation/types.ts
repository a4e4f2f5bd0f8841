import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
    NativeStackNavigationProp,
    NativeStackScreenProps,
} from '@react-navigation/native-stack';

export interface PlayerParams {
    itemId: string;
    /** When omitted, the version that needs the least conversion. */
    versionId?: string;
    startsFromBeginning?: boolean;
}

/** Every tab's stack has all of these routes and starts at its own. */
export type TabStackParams = {
    Home: undefined;
    Library: { libraryId: string } | undefined;
    Music: { libraryId: string } | undefined;
    Dj: undefined;
    Search: undefined;
    Detail: { itemId: string };
    Artist: { artistId: string };
    Album: { albumId: string };
    Playlist: { playlistId: string };
    Favorites: { libraryId: string };
    Settings: undefined;
    Privacy: undefined;
    Licenses: undefined;
    ServerAddresses: { serverId: string };
};

type TabParams = NavigatorScreenParams<TabStackParams> | undefined;

export type TabsParams = {
    HomeTab: TabParams;
    LibraryTab: TabParams;
    MusicTab: TabParams;
    DjTab: TabParams;
    SearchTab: TabParams;
};

export type RootStackParams = {
    Onboarding: undefined;
    SelectServer: undefined;
    AddServer: undefined;
    /** `serverId` makes the screen "Sign in again" for that saved server. */
    AddJellyfin: { serverId: string } | undefined;
    AddPlex: { serverId: string } | undefined;
    Tabs: NavigatorScreenParams<TabsParams> | undefined;
    Player: PlayerParams;
    NowPlaying: undefined;
};

type AllRoutes = RootStackParams & TabsParams & TabStackParams;

/** For `useNavigation`. An action bubbles up to the navigator that has the route. */
export type RootNavigation = NativeStackNavigationProp<AllRoutes>;

export type ScreenProps<Name extends keyof AllRoutes> = NativeStackScreenProps<AllRoutes, Name>;
