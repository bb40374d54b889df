import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useState } from "react";
import ErrorBoundary from "react-native-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { layout, useTheme } from "./components/theme";
import { createStore } from "./state/store";
import { CrashView } from "./views/CrashView";
import { Navigator } from "./views/Navigator";
import { NoticeBanner } from "./views/NoticeBanner";
import { StartUp } from "./views/StartUp";

export default function App(): ReactNode {
  const [store] = useState(createStore);
  const { page } = useTheme();
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: page }]}>
      <SafeAreaProvider>
        <Provider store={store}>
          <StatusBar style="auto" />
          <ErrorBoundary FallbackComponent={CrashView}>
            <StartUp>
              <Navigator />
            </StartUp>
          </ErrorBoundary>
          <NoticeBanner />
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
