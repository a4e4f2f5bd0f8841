import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { formatNumber } from '@/localisation/formatNumber';
import { RADIUS, SPACING } from '@/theme/layout';
import { DarkTheme } from './DarkTheme';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import type { WatchState } from './watchState';

const Corner = styled.View`
    position: absolute;
    top: 6px;
    right: 6px;
    min-width: 22px;
    height: 22px;
    padding: 0 ${SPACING.xxs}px;
    border-radius: ${RADIUS.full}px;
    align-items: center;
    justify-content: center;
    background-color: ${({ theme }) => theme.colors.barBackground};
`;

const Bar = styled(ProgressBar)`
    position: absolute;
    left: ${SPACING.xs}px;
    right: ${SPACING.xs}px;
    bottom: 7px;
`;

/** The progress bar, check or unwatched count over an `Artwork`. */
export function WatchMark({ state }: { state: WatchState }): ReactNode {
    if (state.kind === 'none') {
        return null;
    }

    return (
        <DarkTheme>
            {state.kind === 'inProgress' && (
                <Bar ratio={state.ratio} height={3} trackColor="iconMuted" />
            )}
            {state.kind === 'watched' && (
                <Corner>
                    <Icon icon={Check} size={13} strokeWidth={3} />
                </Corner>
            )}
            {state.kind === 'unwatchedEpisodes' && (
                <Corner>
                    <Text variant="micro" allowFontScaling={false}>
                        {formatNumber(state.unwatchedCount)}
                    </Text>
                </Corner>
            )}
        </DarkTheme>
    );
}
