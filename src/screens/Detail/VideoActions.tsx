import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import type { VideoItem } from '@/domain/items';
import { isInProgress } from '@/domain/progress';
import { t } from '@/localisation';
import { RADIUS, SPACING } from '@/theme/layout';
import type { PlaybackChoice } from '../shared/playback/usePlaybackChoice';
import { useIsOnline } from '../shared/servers/ActiveServerContext';
import { usePlayVideo } from '../shared/video-items/usePlayVideo';
import { Block } from './Block';
import { PlaybackPickers } from './PlaybackPickers';
import { ResumeButton } from './ResumeButton';

const Row = styled.View`
    flex-direction: row;
    gap: ${SPACING.xs}px;
`;

const MainAction = styled.View`
    flex: 1;
`;

const RestartButton = styled(IconButton)`
    border-radius: ${RADIUS.lg}px;
`;

interface VideoActionsProps {
    item: VideoItem;
    versionCount: number;
    choice: PlaybackChoice | null;
}

/** Play or Resume, restart, and the version, audio and subtitle pickers. */
export function VideoActions({ item, versionCount, choice }: VideoActionsProps): ReactNode {
    const isOnline = useIsOnline();
    const playVideo = usePlayVideo();
    const params = { itemId: item.id, ...choice?.playerParams };
    const isPlayable = isOnline && versionCount > 0;

    return (
        <Block>
            <Row>
                <MainAction>
                    <ResumeButton
                        progress={item.progress}
                        isDisabled={!isPlayable}
                        onPress={() => playVideo(params)}
                    />
                </MainAction>
                {isPlayable && isInProgress(item.progress) && (
                    <RestartButton
                        icon={RotateCcw}
                        label={t('detail.restart')}
                        size={50}
                        color="accent"
                        onPress={() => playVideo({ ...params, startsFromBeginning: true })}
                    />
                )}
            </Row>
            {isOnline && versionCount === 0 && (
                <Banner title={t('detail.noFile.title')} message={t('detail.noFile.message')} />
            )}
            {isOnline && choice && <PlaybackPickers choice={choice} />}
        </Block>
    );
}
