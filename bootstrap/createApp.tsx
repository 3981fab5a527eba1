import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ModulesContext } from '@/features/modules/ModulesContext';
import { getDeviceLanguage, i18n } from '@/i18n';
import type { AppConfig } from '@/services/config';
import type { DeviceServices } from '@/services/device/types';
import { ServicesContext } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { ThemeProvider } from '@/theme/ThemeContext';
import { FONT_ASSETS } from '@/theme/typography';
import { MODULES } from './modules';
import { RecoveryScreen } from './RecoveryScreen';
import { startRuntime, type Runtime } from './runtime';

interface AppOptions {
  config: AppConfig;
  device: DeviceServices;
  /** `require.context` of the app/ directory. */
  routes: ComponentProps<typeof ExpoRoot>['context'];
  /** Rendered beside the navigator, with access to the store. */
  overlay?: ReactNode;
}

function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { language, theme } = useAppSelector((state) => state.preferences);
  useLayoutEffect(() => void i18n.changeLanguage(language ?? getDeviceLanguage()), [language]);
  return <ThemeProvider preference={theme}>{children}</ThemeProvider>;
}

function useRuntime({ config, device }: AppOptions): [Runtime | 'loading' | 'failed', () => void] {
  const [runtime, setRuntime] = useState<Runtime | 'loading' | 'failed'>('loading');
  const [attemptCount, setAttemptCount] = useState(0);
  useEffect(() => {
    const startup = startRuntime(config, device).catch(() => 'failed' as const);
    void startup.then(setRuntime);
    return () => void startup.then((result) => result !== 'failed' && result.stop());
  }, [config, device, attemptCount]);
  return [runtime, () => setAttemptCount(attemptCount + 1)];
}

/** Creates the root component. The entry point passes in everything that differs between a phone and a test. */
export function createApp(options: AppOptions): ComponentType {
  void preventAutoHideAsync();

  return function App() {
    const [runtime, retryStartup] = useRuntime(options);
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isLoading = runtime === 'loading' || !(areFontsLoaded || fontError);
    useEffect(() => {
      if (!isLoading) hide();
    }, [isLoading]);

    if (isLoading) return null;
    if (runtime === 'failed')
      return (
        <SafeAreaProvider>
          <ThemeProvider preference="system">
            <RecoveryScreen cause="storage" onRetry={retryStartup} />
          </ThemeProvider>
        </SafeAreaProvider>
      );
    return (
      <Provider store={runtime.store}>
        <ServicesContext value={runtime.services}>
          <ModulesContext value={MODULES}>
            <I18nextProvider i18n={i18n}>
              <PreferencesProvider>
                <ExpoRoot context={options.routes} />
                {options.overlay}
              </PreferencesProvider>
            </I18nextProvider>
          </ModulesContext>
        </ServicesContext>
      </Provider>
    );
  };
}
