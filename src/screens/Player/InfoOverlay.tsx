import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Text } from '@/components/Text';
import { useFontScale } from '@/components/useFontScale';
import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { useActiveServer } from '../shared/servers/ActiveServerContext';
import { Card, CARD_WIDTH } from './Card';
import { describeStream } from './describeStream';
import { usePlayer } from './PlayerContext';

const Panel = styled(Card)<{ $fontScale: number }>`
    width: ${({ $fontScale }) => CARD_WIDTH * $fontScale}px;
    margin-top: ${SPACING.xs}px;
    flex-shrink: 1;
    align-self: flex-end;
`;

const Summary = styled.View`
    margin: ${SPACING.sm}px ${SPACING.md}px 0;
    padding-bottom: 10px;
    border-bottom-width: 1px;
    border-bottom-color: ${({ theme }) => theme.colors.border};
`;

const Details = styled.View`
    padding: 10px ${SPACING.md}px ${SPACING.sm}px;
    gap: 7px;
`;

const Row = styled.View`
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xs}px;
`;

const Dot = styled.View<{ $color: ColorName }>`
    width: 8px;
    height: 8px;
    border-radius: ${RADIUS.full}px;
    background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const FlexibleText = styled(Text)`
    flex: 1;
`;

export function InfoOverlay(): ReactNode {
    const { stream, selection } = usePlayer().session;
    const server = useActiveServer();
    const fontScale = useFontScale();

    if (!stream || !selection) {
        return null;
    }

    const { title, explanation, rows } = describeStream(stream, selection, server.name);

    return (
        <Panel $fontScale={fontScale}>
            <ScrollView alwaysBounceVertical={false}>
                <Summary>
                    <Row>
                        <Dot
                            $color={stream.decision.mode === 'transcode' ? 'warning' : 'success'}
                        />
                        <FlexibleText role="heading" weight="semiBold">
                            {title}
                        </FlexibleText>
                    </Row>
                    <Text variant="footnote" color="textSecondary">
                        {explanation}
                    </Text>
                </Summary>
                <Details>
                    {rows.map(({ label, value }) => (
                        <Row key={label} accessible>
                            <Text variant="footnote" color="textSecondary">
                                {label}
                            </Text>
                            <FlexibleText variant="footnote" weight="medium" align="right">
                                {value}
                            </FlexibleText>
                        </Row>
                    ))}
                </Details>
            </ScrollView>
        </Panel>
    );
}
