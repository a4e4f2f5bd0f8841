import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
    createNativeStackNavigator,
    type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useAppSelector } from '@/store/hooks';
import { selectActiveServerId, selectServers } from '@/store/servers';
import { selectSettings } from '@/store/settings';
import type { RootState } from '@/store/types';
import { AddJellyfinScreen } from '../AddJellyfin';
import { AddPlexScreen } from '../AddPlex';
import { AddServerScreen } from '../AddServer';
import { NowPlayingScreen } from '../NowPlaying';
import { OnboardingScreen } from '../Onboarding';
import { PlayerScreen } from '../Player';
import { SelectServerScreen } from '../SelectServer';
import { TabNavigator } from './TabNavigator';
import type { RootStackParams } from './types';

/** Android's boundary between phones and tablets, on the screen's shorter side. */
const MIN_ROTATING_WIDTH = 600;

const Stack = createNativeStackNavigator<RootStackParams>();

const PLAYER_OPTIONS: NativeStackNavigationOptions = {
    presentation: 'fullScreenModal',
    animation: 'fade',
    orientation: 'landscape',
    autoHideHomeIndicator: true,
    navigationBarHidden: true,
};

/** The screen animates itself, so that it can follow a drag. */
const NOW_PLAYING_OPTIONS: NativeStackNavigationOptions = {
    presentation: 'transparentModal',
    animation: 'none',
    contentStyle: { backgroundColor: 'transparent' },
};

function getDefaultOptions(): NativeStackNavigationOptions {
    const { width, height } = Dimensions.get('screen');
    const canRotate = Math.min(width, height) >= MIN_ROTATING_WIDTH;
    return { headerShown: false, orientation: canRotate ? 'all' : 'portrait_up' };
}

function selectInitialRoute(state: RootState): keyof RootStackParams {
    if (selectActiveServerId(state) !== null) {
        return 'Tabs';
    }
    if (selectServers(state).length > 0) {
        return 'SelectServer';
    }
    return selectSettings(state).hasCompletedOnboarding ? 'AddServer' : 'Onboarding';
}

function useNavigationTheme(): Theme {
    const { scheme, colors } = useTheme();
    return useMemo(
        () => ({
            ...DefaultTheme,
            dark: scheme === 'dark',
            colors: {
                ...DefaultTheme.colors,
                background: colors.background,
                primary: colors.accent,
            },
        }),
        [scheme, colors],
    );
}

export function RootNavigator(): ReactNode {
    const activeServerId = useAppSelector(selectActiveServerId);
    const initialRoute = useAppSelector(selectInitialRoute);
    const theme = useNavigationTheme();

    // The key discards every screen of the previous server, and its history, on a switch.
    return (
        <NavigationContainer key={activeServerId ?? initialRoute} theme={theme}>
            <Stack.Navigator initialRouteName={initialRoute} screenOptions={getDefaultOptions}>
                <Stack.Screen name="Onboarding" component={OnboardingScreen} />
                <Stack.Screen name="SelectServer" component={SelectServerScreen} />
                <Stack.Screen name="AddServer" component={AddServerScreen} />
                <Stack.Screen name="AddJellyfin" component={AddJellyfinScreen} />
                <Stack.Screen name="AddPlex" component={AddPlexScreen} />
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen name="Player" component={PlayerScreen} options={PLAYER_OPTIONS} />
                <Stack.Screen
                    name="NowPlaying"
                    component={NowPlayingScreen}
                    options={NOW_PLAYING_OPTIONS}
                />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
