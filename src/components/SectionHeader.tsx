import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Row = styled.View`
    min-height: ${MIN_TOUCH_SIZE}px;
    padding: 0 ${SCREEN_MARGIN}px;
    flex-direction: row;
    align-items: center;
    justify-content: space-between;
    gap: ${SPACING.sm}px;
`;

const Link = styled(Touchable)`
    min-height: ${MIN_TOUCH_SIZE}px;
    flex-direction: row;
    flex-shrink: 1;
    align-items: center;
    gap: ${SPACING.xxs}px;
`;

const Title = styled(Text)`
    margin: ${SPACING.xs}px 0;
    flex-shrink: 1;
`;

interface SectionHeaderProps {
    title: string;
    onPress?(): void;
    trailing?: ReactNode;
    style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, onPress, trailing, style }: SectionHeaderProps): ReactNode {
    const heading = (
        <Title role="heading" variant="sectionTitle" numberOfLines={2}>
            {title}
        </Title>
    );

    return (
        <Row style={style}>
            {onPress ? (
                <Link aria-label={title} onPress={() => onPress()}>
                    {heading}
                    <InlineIcon icon={ChevronRight} size={18} color="textSecondary" />
                </Link>
            ) : (
                heading
            )}
            {trailing}
        </Row>
    );
}
