import Menu from 'lucide-react-native/icons/menu';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { Pressable, type AccessibilityActionEvent } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SharedValue } from 'react-native-reanimated';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import styled, { useTheme } from 'styled-components/native';
import { Artwork } from '@/components/Artwork';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { t } from '@/localisation';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';
import { LevelIndicator } from '../shared/music/LevelIndicator';
import { formatTrackArtist, formatTrackTitle } from '../shared/music/trackLabels';
import { useLoadedTrack, useMusicController } from '../shared/music/useMusicState';
import { useIsOnline } from '../shared/servers/ActiveServerContext';
import { REMOVE_ACTION_WIDTH, RemoveAction } from './RemoveAction';

const ACCESSIBILITY_ACTIONS = (['moveUp', 'moveDown', 'remove'] as const).map(name => ({
    name,
    label: t(`nowPlaying.queue.${name}`),
}));

const Handle = styled(Pressable)`
    width: ${MIN_TOUCH_SIZE}px;
    height: ${MIN_TOUCH_SIZE}px;
    align-items: center;
    justify-content: center;
`;

function renderRemoveAction(
    _progress: SharedValue<number>,
    translationX: SharedValue<number>,
): ReactNode {
    return <RemoveAction translationX={translationX} />;
}

interface QueueRowProps {
    trackId: string;
    index: number;
    height: number;
    isCurrent: boolean;
    onTrackMissing(index: number): void;
}

export const QueueRow = memo(function QueueRow({
    trackId,
    index,
    height,
    isCurrent,
    onTrackMissing,
}: QueueRowProps): ReactNode {
    const { colors, shadows } = useTheme();
    const controller = useMusicController();
    const track = useLoadedTrack(trackId);
    const isOnline = useIsOnline();
    const startDrag = useReorderableDrag();
    const isDragged = useIsActive();
    // A swipe that starts and ends inside the row must not count as a press.
    const hasSwipedRef = useRef(false);
    const title = track === undefined && !isOnline ? t('common.offline') : formatTrackTitle(track);

    useEffect(() => {
        if (track === undefined && isOnline) {
            onTrackMissing(index);
        }
    }, [track, isOnline, index, onTrackMissing]);

    function runAccessibilityAction({
        nativeEvent: { actionName },
    }: AccessibilityActionEvent): void {
        if (actionName === 'remove') {
            controller.removeEntry(index);
        } else {
            controller.moveEntry(index, actionName === 'moveUp' ? index - 1 : index + 1);
        }
    }

    return (
        <Swipeable
            containerStyle={{ overflow: 'visible' }}
            rightThreshold={REMOVE_ACTION_WIDTH}
            overshootRight={false}
            renderRightActions={renderRemoveAction}
            onSwipeableOpenStartDrag={() => (hasSwipedRef.current = true)}
            onSwipeableClose={() => (hasSwipedRef.current = false)}
            onSwipeableOpen={() => controller.removeEntry(index)}
        >
            <ListRow
                title={title}
                subtitle={formatTrackArtist(track)}
                titleColor={track ? undefined : 'textSecondary'}
                minHeight={height}
                isSingleLine
                isActive={isCurrent}
                leading={
                    <Artwork
                        path={track?.posterPath ?? null}
                        type="track"
                        width={44}
                        radius={RADIUS.sm}
                    />
                }
                trailing={isCurrent && <LevelIndicator />}
                action={
                    // Screen readers reorder through the row's actions.
                    <Handle
                        aria-hidden
                        focusable={false}
                        testID={`reorder-${index}`}
                        onPressIn={startDrag}
                    >
                        <Icon
                            icon={Menu}
                            size={18}
                            color={isDragged ? 'accent' : 'textSecondary'}
                        />
                    </Handle>
                }
                aria-selected={isCurrent}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={runAccessibilityAction}
                onPress={() => !hasSwipedRef.current && controller.playEntry(index)}
                onLongPress={() => !hasSwipedRef.current && startDrag()}
                style={
                    isDragged && {
                        backgroundColor: colors.surfaceElevated,
                        boxShadow: shadows.floating,
                    }
                }
            />
        </Swipeable>
    );
});
