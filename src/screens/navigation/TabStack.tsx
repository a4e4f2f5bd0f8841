import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AlbumScreen } from '../Album';
import { ArtistScreen } from '../Artist';
import { DetailScreen } from '../Detail';
import { DjScreen } from '../Dj';
import { FavoritesScreen } from '../Favorites';
import { HomeScreen } from '../Home';
import { LibraryScreen } from '../Library';
import { LicensesScreen } from '../Licenses';
import { MusicScreen } from '../Music';
import { PlaylistScreen } from '../Playlist';
import { PrivacyScreen } from '../Privacy';
import { SearchScreen } from '../Search';
import { ServerAddressesScreen } from '../ServerAddresses';
import { SettingsScreen } from '../Settings';
import type { TabStackParams } from './types';

const Stack = createNativeStackNavigator<TabStackParams>();

export function TabStack({ initialRoute }: { initialRoute: keyof TabStackParams }): ReactNode {
    return (
        <Stack.Navigator initialRouteName={initialRoute} screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Library" component={LibraryScreen} />
            <Stack.Screen name="Music" component={MusicScreen} />
            <Stack.Screen name="Dj" component={DjScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Detail" component={DetailScreen} />
            <Stack.Screen name="Artist" component={ArtistScreen} />
            <Stack.Screen name="Album" component={AlbumScreen} />
            <Stack.Screen name="Playlist" component={PlaylistScreen} />
            <Stack.Screen name="Favorites" component={FavoritesScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="ServerAddresses" component={ServerAddressesScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Navigator>
    );
}
