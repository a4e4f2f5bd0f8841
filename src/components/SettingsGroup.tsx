import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { RADIUS, SPACING } from '@/theme/layout';
import { Text } from './Text';

const Container = styled.View`
    gap: ${SPACING.xs}px;
`;

const Caption = styled(Text)`
    padding: 0 ${SPACING.xxs}px;
`;

const Rows = styled.View`
    border-radius: ${RADIUS.xl}px;
    overflow: hidden;
    background-color: ${({ theme }) => theme.colors.surface};
`;

const Divider = styled.View<{ $inset: number }>`
    height: ${StyleSheet.hairlineWidth}px;
    margin-left: ${({ $inset }) => $inset}px;
    background-color: ${({ theme }) => theme.colors.border};
`;

interface SettingsGroupProps {
    title?: string;
    footer?: string;
    /** The default lines up with the text of a row that has an icon. */
    dividerInset?: number;
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

export function SettingsGroup({
    title,
    footer,
    dividerInset = 48,
    children,
    style,
}: SettingsGroupProps): ReactNode {
    const rows = Children.toArray(children).filter(isValidElement);

    return (
        <Container style={style}>
            {title ? (
                <Caption role="heading" variant="footnote" weight="medium" color="textSecondary">
                    {title}
                </Caption>
            ) : null}
            <Rows>
                {rows.map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <Divider $inset={dividerInset} />}
                        {row}
                    </Fragment>
                ))}
            </Rows>
            {footer ? (
                <Caption variant="footnote" color="textSecondary">
                    {footer}
                </Caption>
            ) : null}
        </Container>
    );
}
