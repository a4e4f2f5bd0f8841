import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { t } from '@/localisation';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { useIsOnline } from '../servers/ActiveServerContext';

const Row = styled(ButtonRow)`
    margin: 0 ${SCREEN_MARGIN}px ${SPACING.xs}px;
`;

interface PlayButtonsProps {
    isEmpty: boolean;
    /** The pressed button shows a spinner until a returned promise settles. */
    onPlay(options: { isShuffled: boolean }): Promise<void> | void;
}

export function PlayButtons({ isEmpty, onPlay }: PlayButtonsProps): ReactNode {
    const isDisabled = !useIsOnline() || isEmpty;
    const [pendingButton, setPendingButton] = useState<'play' | 'shuffle' | null>(null);

    async function startPlayback(button: 'play' | 'shuffle'): Promise<void> {
        setPendingButton(button);
        await onPlay({ isShuffled: button === 'shuffle' });
        setPendingButton(null);
    }

    return (
        <Row>
            <Button
                variant="secondary"
                icon={Play}
                isIconFilled
                label={t('common.play')}
                isLoading={pendingButton === 'play'}
                isDisabled={isDisabled}
                onPress={() => startPlayback('play')}
            />
            <Button
                variant="secondary"
                icon={Shuffle}
                label={t('common.shuffle')}
                isLoading={pendingButton === 'shuffle'}
                isDisabled={isDisabled}
                onPress={() => startPlayback('shuffle')}
            />
        </Row>
    );
}
