import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import House from 'lucide-react-native/icons/house';
import Music from 'lucide-react-native/icons/music';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { BottomInsetContext } from '@/components/BottomInsetContext';
import { TabBar } from '@/components/TabBar';
import { t } from '@/localisation';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';
import { TAB_BAR_HEIGHT } from '@/theme/layout';
import { useAppServices } from '../shared/AppServicesContext';
import { MiniPlayer } from '../shared/music/MiniPlayer';
import { useMiniPlayerInset } from '../shared/music/useMiniPlayerInset';
import { TabStack } from './TabStack';
import type { TabsParams } from './types';

const TABS = [
    { key: 'HomeTab', initialRoute: 'Home', label: t('tabs.home'), icon: House },
    { key: 'LibraryTab', initialRoute: 'Library', label: t('tabs.library'), icon: Clapperboard },
    { key: 'MusicTab', initialRoute: 'Music', label: t('tabs.music'), icon: Music },
    { key: 'DjTab', initialRoute: 'Dj', label: t('tabs.dj'), icon: Sparkles },
    { key: 'SearchTab', initialRoute: 'Search', label: t('tabs.search'), icon: Search },
] as const;

const Tab = createBottomTabNavigator<TabsParams>();

const FloatingBars = styled.View`
    position: absolute;
    left: 0;
    right: 0;
    bottom: 0;
    pointer-events: box-none;
`;

function renderBars({ state, navigation }: BottomTabBarProps): ReactNode {
    function handleTabPress(name: string): void {
        const target = state.routes.find(route => route.name === name)?.key;
        // On the active tab this event scrolls to the top, or pops the stack to its root.
        navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
        navigation.navigate(name);
    }

    return (
        <FloatingBars>
            <MiniPlayer />
            <TabBar
                tabs={TABS.filter(({ key }) => state.routeNames.includes(key))}
                activeKey={state.routes[state.index]?.name ?? ''}
                onTabPress={handleTabPress}
            />
        </FloatingBars>
    );
}

export function TabNavigator(): ReactNode {
    const { djRelayUrl } = useAppServices().config;
    const isDjEnabled = useAppSelector(state => selectSettings(state).isDjEnabled);
    const hasDjTab = isDjEnabled && djRelayUrl !== null;
    const bottomInset = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + useMiniPlayerInset();

    return (
        <BottomInsetContext value={bottomInset}>
            <Tab.Navigator tabBar={renderBars} screenOptions={{ headerShown: false }}>
                {TABS.filter(({ key }) => key !== 'DjTab' || hasDjTab).map(
                    ({ key, initialRoute }) => (
                        <Tab.Screen key={key} name={key}>
                            {() => <TabStack initialRoute={initialRoute} />}
                        </Tab.Screen>
                    ),
                )}
            </Tab.Navigator>
        </BottomInsetContext>
    );
}
