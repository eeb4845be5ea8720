import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { KeyboardHeightProvider } from '@/context/KeyboardHeightContext';
import { ReducedMotionProvider } from '@/context/ReducedMotionContext';
import { ServicesContext } from '@/context/ServicesContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { ToastProvider } from '@/context/ToastContext';
import type { AppServices } from '@/services/appServices';
import { StoreProvider } from '@/stores/StoreProvider';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

/** Loads fonts and stored data in parallel behind the launch screen, then renders `children`. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  useEffect(() => {
    if (fontError) console.warn('Loading fonts failed; using the system font.', fontError);
  }, [fontError]);

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <ReducedMotionProvider>
            <StoreProvider>
              {(areFontsLoaded || fontError) && <AppContent>{children}</AppContent>}
            </StoreProvider>
          </ReducedMotionProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

function AppContent({ children }: PropsWithChildren): ReactElement {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <KeyboardHeightProvider>
      <ToastProvider>
        <StatusBar style="auto" />
        <ErrorBoundary>{children}</ErrorBoundary>
        <ToastHost />
      </ToastProvider>
    </KeyboardHeightProvider>
  );
}
