import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { useSettings } from '@/stores/settings';
import { themes } from '@/theme/themes';

export function AppThemeProvider({ children }: { children: ReactNode }) {
  const setting = useSettings().theme;
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = themes[setting === 'system' ? systemScheme : setting];

  useEffect(() => {
    // The window shows through during rotation and behind the keyboard.
    void setBackgroundColorAsync(theme.colors.screenBackground);
  }, [theme]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
