import Info from 'lucide-react-native/icons/info';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import PictureInPicture2 from 'lucide-react-native/icons/picture-in-picture-2';
import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { VideoItem } from '@/domain/items';
import { t } from '@/localisation';
import { formatKnownRuntime } from '@/localisation/formatDuration';
import { formatItemCaption, formatItemTitle, joinParts } from '@/localisation/formatItem';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { FADE } from './layers';
import { usePlayer } from './PlayerContext';
import { CloseButton } from './CloseButton';

const CORNER_BUTTON = { variant: 'artwork', size: MIN_TOUCH_SIZE } as const;

const Row = styled.View`
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xs}px;
`;

const Titles = styled.View`
    flex: 1;
    padding: 0 ${SPACING.xxs}px;
`;

function formatCaption(item: VideoItem): string {
    const runtime = item.type === 'movie' && formatKnownRuntime(item.progress.durationMs);
    return joinParts([formatItemCaption(item), runtime]);
}

interface TopBarProps {
    isInfoVisible: boolean;
    onToggleInfo(): void;
}

export function TopBar({ isInfoVisible, onToggleInfo }: TopBarProps): ReactNode {
    const { colors } = useTheme();
    const { controller, session, viewOptions, changeViewOptions } = usePlayer();
    const { item, stream } = session;
    const { fillsScreen } = viewOptions;

    return (
        <Animated.View {...FADE}>
            <Row>
                <CloseButton />
                <Titles>
                    {item && (
                        <>
                            <Text role="heading" variant="headline" numberOfLines={1}>
                                {formatItemTitle(item)}
                            </Text>
                            <Text variant="footnote" numberOfLines={1}>
                                {formatCaption(item)}
                            </Text>
                        </>
                    )}
                </Titles>
                {stream && (
                    <>
                        <IconButton
                            {...CORNER_BUTTON}
                            icon={PictureInPicture2}
                            label={t('player.pictureInPicture')}
                            onPress={controller.enterPictureInPicture}
                        />
                        <IconButton
                            {...CORNER_BUTTON}
                            icon={fillsScreen ? Minimize : Maximize}
                            label={t(fillsScreen ? 'player.fitToScreen' : 'player.fillScreen')}
                            onPress={() => changeViewOptions({ fillsScreen: !fillsScreen })}
                        />
                        <IconButton
                            {...CORNER_BUTTON}
                            icon={Info}
                            label={t('player.info.button')}
                            isSelected={isInfoVisible}
                            color={isInfoVisible ? 'background' : undefined}
                            style={isInfoVisible && { backgroundColor: colors.onArtwork }}
                            onPress={onToggleInfo}
                        />
                    </>
                )}
            </Row>
        </Animated.View>
    );
}
