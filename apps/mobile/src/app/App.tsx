import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { RuntimeProvider } from "../connected/runtime";
import type { Services } from "../platform/Services";
import { ServicesProvider } from "../platform/ServicesProvider";
import { AppThemeProvider } from "../shared/theme";
import type { AppRuntime } from "../sync/createAppRuntime";
import { CrashScreen } from "./CrashScreen";
import { LanguageProvider } from "./LanguageProvider";
import { RootNavigator } from "./navigation/RootNavigator";

interface AppProps {
  services: Services;
  /** Holds the store and the outbox outside React, so a rendering error loses nothing and sync goes on. */
  runtime: AppRuntime;
}

export function App({ services, runtime }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <RuntimeProvider runtime={runtime}>
            <LanguageProvider>
              <AppThemeProvider>
                <StatusBar style="auto" />
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={() => services.splashScreen.hide()}
                >
                  <RootNavigator />
                </ErrorBoundary>
              </AppThemeProvider>
            </LanguageProvider>
          </RuntimeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
