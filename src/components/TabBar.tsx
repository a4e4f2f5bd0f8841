import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { MAX_CONTENT_WIDTH, SPACING, TAB_BAR_HEIGHT } from '@/theme/layout';
import { BlurredSurface } from './BlurredSurface';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Bar = styled.View`
    align-items: center;
    border-top-width: ${StyleSheet.hairlineWidth}px;
    border-color: ${({ theme }) => theme.colors.border};
`;

const Tabs = styled.View`
    width: 100%;
    max-width: ${MAX_CONTENT_WIDTH}px;
    padding: 0 ${SPACING.xxs}px;
    flex-direction: row;
`;

const Tab = styled(Touchable)`
    flex: 1;
    height: ${TAB_BAR_HEIGHT}px;
    align-items: center;
    justify-content: center;
    gap: 2px;
`;

interface TabBarProps {
    tabs: readonly { key: string; label: string; icon: LucideIcon }[];
    activeKey: string;
    onTabPress(key: string): void;
}

export function TabBar({ tabs, activeKey, onTabPress }: TabBarProps): ReactNode {
    const insets = useSafeAreaInsets();

    return (
        <Bar style={{ paddingBottom: insets.bottom }}>
            <BlurredSurface />
            <Tabs role="tablist">
                {tabs.map(({ key, label, icon }) => {
                    const isActive = key === activeKey;
                    const color = isActive ? 'accent' : 'textSecondary';
                    return (
                        <Tab
                            key={key}
                            role="tab"
                            aria-label={label}
                            aria-selected={isActive}
                            accessibilityShowsLargeContentViewer
                            accessibilityLargeContentTitle={label}
                            onPress={() => onTabPress(key)}
                        >
                            <Icon
                                icon={icon}
                                size={23}
                                color={color}
                                strokeWidth={isActive ? 2.1 : 1.8}
                            />
                            <Text
                                variant="micro"
                                weight={isActive ? 'semiBold' : 'medium'}
                                color={color}
                                allowFontScaling={false}
                            >
                                {label}
                            </Text>
                        </Tab>
                    );
                })}
            </Tabs>
        </Bar>
    );
}
