import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { useScreenInsets } from './ScreenContext';

const Body = styled.View`
    flex: 1;
    overflow: hidden;
`;

interface ScreenBodyProps {
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** Content that does not scroll, between the header and the bottom bars. */
export function ScreenBody({ children, style }: ScreenBodyProps): ReactNode {
    const { top, bottom } = useScreenInsets();

    return <Body style={[{ paddingTop: top, paddingBottom: bottom }, style]}>{children}</Body>;
}
