import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import styled, { ThemeProvider } from 'styled-components/native';
import type { Appearance } from '@/store/settings';
import { THEMES } from '@/theme';

const Background = styled.View`
    flex: 1;
    background-color: ${({ theme }) => theme.colors.background};
`;

interface AppThemeProps {
    appearance: Appearance;
    children: ReactNode;
}

export function AppTheme({ appearance, children }: AppThemeProps): ReactNode {
    const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = appearance === 'system' ? deviceScheme : appearance;

    return (
        <ThemeProvider theme={THEMES[scheme]}>
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            <Background>{children}</Background>
        </ThemeProvider>
    );
}
