import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ComponentProps } from 'react';
import { useTheme } from 'styled-components/native';

export function ThemedNavigationContainer(
  props: ComponentProps<typeof NavigationContainer<ReactNavigation.RootParamList>>,
) {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DarkTheme,
      dark: scheme === 'dark',
      colors: { ...DarkTheme.colors, background: colors.screenBackground },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer {...props} theme={navigationTheme} documentTitle={{ enabled: false }} />
  );
}
