import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Artwork } from '@/components/Artwork';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { RADIUS, SPACING } from '@/theme/layout';
import type { Suggestion } from './suggestions';

const COVER_SIZE = 56;

const Grid = styled.View`
    flex-direction: row;
    flex-wrap: wrap;
    gap: ${SPACING.xs}px;
`;

const Cell = styled.View<{ $isFullWidth: boolean }>`
    flex-grow: 1;
    flex-basis: ${({ $isFullWidth }) => ($isFullWidth ? '100%' : '40%')};
`;

const Card = styled(Touchable)`
    flex-direction: row;
    align-items: center;
    overflow: hidden;
    border-radius: ${RADIUS.lg}px;
    background-color: ${({ theme }) => theme.colors.surface};
`;

const IconCover = styled.View`
    width: ${COVER_SIZE}px;
    height: ${COVER_SIZE}px;
    align-items: center;
    justify-content: center;
    background-color: ${({ theme }) => theme.colors.accentSubtle};
`;

const Title = styled(Text)`
    flex: 1;
    padding: ${SPACING.xxs}px ${SPACING.xxs}px ${SPACING.xxs}px 10px;
`;

interface SuggestionGridProps {
    suggestions: Suggestion[];
    onSelect(prompt: string): void;
}

export function SuggestionGrid({ suggestions, onSelect }: SuggestionGridProps): ReactNode {
    const isLargeText = useIsLargeText();

    return (
        <Grid>
            {suggestions.map(({ title, prompt, icon, coverPath }) => (
                <Cell key={title} $isFullWidth={isLargeText}>
                    <Card aria-label={title} feedback="scale" onPress={() => onSelect(prompt)}>
                        {coverPath === null ? (
                            <IconCover>
                                <Icon icon={icon} size={22} color="accent" />
                            </IconCover>
                        ) : (
                            <Artwork path={coverPath} type="album" width={COVER_SIZE} radius={0} />
                        )}
                        <Title variant="footnote" weight="medium">
                            {title}
                        </Title>
                    </Card>
                </Cell>
            ))}
        </Grid>
    );
}
