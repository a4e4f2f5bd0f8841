import { type ReactNode, useState } from 'react';
import { StatusBar } from 'react-native';
import styled from 'styled-components/native';
import { DarkTheme } from '@/components/DarkTheme';
import type { VideoRequest } from '@/playback/video/VideoController';
import type { ScreenProps } from '../navigation/types';
import { useHardwareBack } from '../navigation/useHardwareBack';
import { useOpenItem } from '../navigation/useOpenItem';
import { Playback } from './Playback';
import { DEFAULT_VIEW_OPTIONS } from './viewOptions';

const Container = styled.View`
    flex: 1;
    background-color: ${({ theme }) => theme.colors.artworkShade};
`;

export function PlayerScreen({ route }: ScreenProps<'Player'>): ReactNode {
    const openItem = useOpenItem();
    const [request, setRequest] = useState<VideoRequest>(route.params);
    const [viewOptions, setViewOptions] = useState(DEFAULT_VIEW_OPTIONS);

    // Movies and episodes share the Detail route.
    const closePlayer = (): void => openItem({ type: 'movie', id: request.itemId });

    useHardwareBack(closePlayer);

    return (
        <DarkTheme>
            <StatusBar hidden />
            <Container onAccessibilityEscape={closePlayer}>
                <Playback
                    key={request.itemId}
                    request={request}
                    viewOptions={viewOptions}
                    onViewOptionsChange={changes => setViewOptions({ ...viewOptions, ...changes })}
                    onPlayItem={setRequest}
                    onClose={closePlayer}
                />
            </Container>
        </DarkTheme>
    );
}
