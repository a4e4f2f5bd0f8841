import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '@/components/IconButton';
import { SheetMenuRow } from '@/components/SheetMenuRow';
import { Text } from '@/components/Text';
import { useSheet } from '@/components/useSheet';
import type { Track } from '@/domain/items';
import { t } from '@/localisation';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { LARGE_FONT_SCALE } from '@/theme/typography';
import { TrackMenu } from '../shared/music/TrackMenu';
import { DismissArea } from './DismissArea';
import { SleepTimerSheet } from './SleepTimerSheet';
import { useSleepTimerLabel } from './useSleepTimerLabel';
import type { SlideControls } from './useSlideTransition';

const Row = styled(DismissArea)`
    padding: ${SPACING.xxs}px ${SPACING.md}px;
    flex-direction: row;
    align-items: center;
`;

// Both sides have the width of two buttons, which centers the title.
const Side = styled.View<{ $justify: 'flex-start' | 'flex-end' }>`
    width: ${MIN_TOUCH_SIZE * 2}px;
    flex-direction: row;
    align-items: center;
    justify-content: ${({ $justify }) => $justify};
`;

const Titles = styled.View`
    flex: 1;
    align-items: center;
`;

interface NowPlayingHeaderProps {
    queueTitle: string;
    track: Track | null | undefined;
    slide: SlideControls;
}

export function NowPlayingHeader({ queueTitle, track, slide }: NowPlayingHeaderProps): ReactNode {
    const timerSheet = useSheet();
    const timerLabel = useSleepTimerLabel();
    const [menuTrack, setMenuTrack] = useState<Track | null>(null);

    return (
        <>
            <Row slide={slide}>
                <Side $justify="flex-start">
                    <IconButton
                        icon={ChevronDown}
                        label={t('nowPlaying.close')}
                        variant="plain"
                        size={MIN_TOUCH_SIZE}
                        iconSize={26}
                        onPress={slide.dismiss}
                    />
                </Side>
                <Titles accessible>
                    <Text
                        variant="caption"
                        color="textSecondary"
                        numberOfLines={1}
                        maxFontSizeMultiplier={LARGE_FONT_SCALE}
                    >
                        {t('nowPlaying.playingFrom')}
                    </Text>
                    <Text
                        variant="footnote"
                        weight="semiBold"
                        numberOfLines={1}
                        maxFontSizeMultiplier={LARGE_FONT_SCALE}
                    >
                        {queueTitle}
                    </Text>
                </Titles>
                <Side $justify="flex-end">
                    {timerLabel !== null && (
                        <IconButton
                            icon={Moon}
                            label={t('nowPlaying.sleepTimer.status', { remaining: timerLabel })}
                            variant="selected"
                            iconSize={18}
                            isFilled
                            onPress={timerSheet.open}
                        />
                    )}
                    <IconButton
                        icon={Ellipsis}
                        label={t('common.more')}
                        variant="plain"
                        size={MIN_TOUCH_SIZE}
                        iconSize={22}
                        isDisabled={!track}
                        onPress={() => setMenuTrack(track ?? null)}
                    />
                </Side>
            </Row>
            <TrackMenu
                track={menuTrack}
                renderExtraRows={menu => (
                    <SheetMenuRow
                        icon={Moon}
                        label={t('nowPlaying.sleepTimer.title')}
                        value={timerLabel ?? t('common.off')}
                        onPress={() => menu.close(timerSheet.open)}
                    />
                )}
                onClose={() => setMenuTrack(null)}
            />
            <SleepTimerSheet sheet={timerSheet} />
        </>
    );
}
