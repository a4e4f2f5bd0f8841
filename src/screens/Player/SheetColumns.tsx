import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

const Row = styled.View`
    flex-direction: row;
`;

const Column = styled.View`
    flex: 1;
`;

const Divider = styled.View`
    width: 1px;
    background-color: ${({ theme }) => theme.colors.border};
`;

const Heading = styled.View`
    padding: ${SPACING.xxs}px ${SCREEN_MARGIN}px ${SPACING.xs}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xs}px;
`;

export function SheetHeading({ icon, title }: { icon: LucideIcon; title: string }): ReactNode {
    return (
        <Heading>
            <Icon icon={icon} size={16} color="textSecondary" />
            <Text role="heading" variant="label" color="textSecondary">
                {title}
            </Text>
        </Heading>
    );
}

/** Two columns of a sheet, which stack at large text sizes. */
export function SheetColumns({
    first,
    second,
}: {
    first: ReactNode;
    second: ReactNode;
}): ReactNode {
    if (useIsLargeText()) {
        return (
            <>
                {first}
                {second}
            </>
        );
    }

    return (
        <Row>
            <Column>{first}</Column>
            <Divider />
            <Column>{second}</Column>
        </Row>
    );
}
