import type { LucideIcon } from 'lucide-react-native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { t } from '@/localisation';
import { RADIUS, SPACING } from '@/theme/layout';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconTile } from './IconTile';
import { ModalLayer, type ModalControlProps } from './ModalLayer';
import { Text } from './Text';

const Card = styled.View`
    width: 318px;
    max-width: 92%;
    max-height: 86%;
    margin: auto;
    padding: ${SPACING.xl}px ${SPACING.lg}px ${SPACING.lg}px;
    gap: ${SPACING.lg}px;
    border-radius: ${RADIUS.sheet}px;
    background-color: ${({ theme }) => theme.colors.surfaceElevated};
`;

const Message = styled.View`
    align-items: center;
    gap: ${SPACING.xs}px;
`;

const Title = styled(Text)`
    margin-top: ${SPACING.xs}px;
`;

interface DialogProps extends ModalControlProps {
    icon?: LucideIcon;
    title: string;
    message: string;
    confirmLabel: string;
    onConfirm(): void;
}

/** Confirms a destructive action. */
export function Dialog({
    icon = Trash,
    title,
    message,
    confirmLabel,
    onConfirm,
    ...modalProps
}: DialogProps): ReactNode {
    return (
        <ModalLayer hasFade {...modalProps}>
            <Card role="alertdialog" aria-modal aria-label={title}>
                <ScrollView alwaysBounceVertical={false}>
                    <Message>
                        <IconTile icon={icon} size={52} color="danger" background="dangerSubtle" />
                        <Title role="heading" variant="sectionTitle" align="center">
                            {title}
                        </Title>
                        <Text variant="label" weight="regular" color="textSecondary" align="center">
                            {message}
                        </Text>
                    </Message>
                </ScrollView>
                <ButtonRow>
                    <Button
                        variant="neutral"
                        label={t('common.cancel')}
                        onPress={modalProps.onClose}
                    />
                    <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
                </ButtonRow>
            </Card>
        </ModalLayer>
    );
}
