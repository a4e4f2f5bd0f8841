import type { ReactNode } from 'react';
import { ThemeProvider } from 'styled-components/native';
import { THEMES } from '@/theme';

/** For content on artwork, which is white on a dark gradient in both themes. */
export function DarkTheme({ children }: { children: ReactNode }): ReactNode {
    return <ThemeProvider theme={THEMES.dark}>{children}</ThemeProvider>;
}
