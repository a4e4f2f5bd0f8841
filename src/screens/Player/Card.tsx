import styled from 'styled-components/native';
import { RADIUS } from '@/theme/layout';

export const CARD_WIDTH = 340;

/** A panel on the picture. */
export const Card = styled.View`
    width: ${CARD_WIDTH}px;
    max-width: 100%;
    max-height: 100%;
    overflow: hidden;
    border-radius: ${RADIUS.xl}px;
    background-color: ${({ theme }) => theme.colors.surfaceElevated};
`;
