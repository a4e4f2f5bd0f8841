import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { WaitingLine } from '../shared/sign-in/WaitingLine';

const Center = styled.View`
    flex-grow: 1;
    justify-content: center;
`;

export function LoadingState({ text }: { text: string }): ReactNode {
    return (
        <Center>
            <WaitingLine text={text} />
        </Center>
    );
}
