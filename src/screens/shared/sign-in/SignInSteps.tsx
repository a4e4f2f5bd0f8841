import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/theme/layout';

const NUMBER_SIZE = 26;
const EMPHASIS_MARK = '**';

const Card = styled.View`
    padding: ${SPACING.lg}px ${SPACING.md}px;
    gap: 18px;
    border-radius: ${RADIUS.xl}px;
    background-color: ${({ theme }) => theme.colors.surface};
`;

const Step = styled.View`
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
`;

const NumberCircle = styled.View`
    width: ${NUMBER_SIZE}px;
    height: ${NUMBER_SIZE}px;
    align-items: center;
    justify-content: center;
    border-radius: ${RADIUS.full}px;
    background-color: ${({ theme }) => theme.colors.background};
`;

const Instruction = styled(Text)`
    flex: 1;
`;

function renderEmphasis(text: string): ReactNode {
    return text.split(EMPHASIS_MARK).map((part, index) =>
        index % 2 === 0 ? (
            part
        ) : (
            <Text key={index} weight="semiBold">
                {part}
            </Text>
        ),
    );
}

/** Numbered instructions. Text between `**` marks is emphasized. */
export function SignInSteps({ steps }: { steps: string[] }): ReactNode {
    return (
        <Card>
            {steps.map((step, index) => (
                <Step key={step} accessible>
                    <NumberCircle>
                        <Text
                            variant="footnote"
                            weight="semiBold"
                            color="accent"
                            allowFontScaling={false}
                        >
                            {index + 1}
                        </Text>
                    </NumberCircle>
                    <Instruction>{renderEmphasis(step)}</Instruction>
                </Step>
            ))}
        </Card>
    );
}
