import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

/** One heading and its row. */
export const Section = styled.View`
    padding-bottom: ${SPACING.sm}px;
`;

export const sectionStyles = StyleSheet.create({
    banner: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.xxs, marginBottom: SPACING.xs },
});
