import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '@/components/feedback/toast';
import { selectSessionStage } from '@/features/auth/sessionSlice';
import { useAppSelector } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeContext';

/** Each stage of the session can reach only its own screens. */
export function RootNavigator(): ReactNode {
  const stage = useAppSelector(selectSessionStage);
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <NavigationThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={stage === 'ready'}>
            <Stack.Screen name="(signed-in)" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'signedOut'}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'passwordChangeRequired'}>
            <Stack.Screen name="choose-password" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'profileMissing'}>
            <Stack.Screen name="account-not-set-up" />
          </Stack.Protected>
        </Stack>
        <ToastHost />
      </NavigationThemeProvider>
    </GestureHandlerRootView>
  );
}
