import styled from 'styled-components/native';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/theme/layout';

const MAX_WIDTH = MAX_CONTENT_WIDTH + 2 * SCREEN_MARGIN;

/** Buttons or text within the screen margins, at a readable width on a tablet. */
export const Block = styled.View`
    max-width: ${MAX_WIDTH}px;
    padding: 0 ${SCREEN_MARGIN}px ${SPACING.md}px;
    gap: ${SPACING.xs}px;
`;
