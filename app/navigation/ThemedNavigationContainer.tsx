import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, type Ref, useMemo } from 'react';
import { useTheme } from '@/styles';

interface ThemedNavigationContainerProps<Routes extends object> {
  ref?: Ref<NavigationContainerRef<Routes>>;
  onReady?(): void;
  children: ReactNode;
}

export function ThemedNavigationContainer<Routes extends object>(
  props: ThemedNavigationContainerProps<Routes>,
) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
  return <NavigationContainer theme={theme} {...props} />;
}
