import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Text } from '@/components/Text';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

export const COVER_SIZE = 224;

const Cover = styled.View`
    margin: ${SPACING.xxs}px 0 ${SPACING.lg}px;
    align-items: center;
`;

const Lines = styled.View`
    margin: 0 ${SCREEN_MARGIN}px ${SPACING.md}px;
    align-items: flex-start;
    gap: ${SPACING.xxs}px;
`;

interface CollectionHeaderProps {
    /** A square of `COVER_SIZE`. */
    cover: ReactNode;
    /** A string, or a skeleton. */
    title: ReactNode;
    /** The lines under the title. */
    children: ReactNode;
}

export function CollectionHeader({ cover, title, children }: CollectionHeaderProps): ReactNode {
    return (
        <>
            <Cover>{cover}</Cover>
            <Lines>
                {typeof title === 'string' ? (
                    <Text role="heading" variant="title" numberOfLines={3}>
                        {title}
                    </Text>
                ) : (
                    title
                )}
                {children}
            </Lines>
        </>
    );
}
