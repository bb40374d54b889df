import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import ErrorBoundary from "react-native-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { THEMES, ThemeContext, layout } from "./components/theme";
import { createStore, useAppSelector } from "./state/store";
import { CrashView } from "./views/CrashView";
import { Navigator } from "./views/Navigator";
import { NoticeHost } from "./views/NoticeBanner";
import { StartUp } from "./views/StartUp";
import { useOpenedFile } from "./views/useOpenedFile";

/** Mounted anew after Delete all data, so that no search, tag or failure screen outlives it. */
function Screens(): ReactNode {
  const deletions = useAppSelector((state) => state.deletions);
  const opened = useOpenedFile();
  return (
    <ErrorBoundary key={deletions} FallbackComponent={CrashView}>
      <StartUp>
        <Navigator opened={opened} />
      </StartUp>
    </ErrorBoundary>
  );
}

export default function App(): ReactNode {
  const [store] = useState(createStore);
  const theme = useColorScheme() === "dark" ? THEMES.dark : THEMES.light;
  const { page } = theme;
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: page }]}>
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <Provider store={store}>
            <StatusBar style="auto" />
            <NoticeHost>
              <Screens />
            </NoticeHost>
          </Provider>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
