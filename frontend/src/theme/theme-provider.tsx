import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { toPaperTheme } from './paper-theme';
import { darkTheme, lightTheme } from './themes';
import { ThemeContext } from './use-theme';

/**
 * Follows the phone's light or dark setting. Sheets and dialogs are drawn at this level,
 * so the providers that their contents need go outside it.
 */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
