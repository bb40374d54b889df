import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { SheetHost } from "../components/Sheet";
import { StrayTapShield } from "../components/StrayTapShield";
import { useTheme } from "../components/theme";
import { screenLeft } from "../state/notice";
import { useAppDispatch, useAppSelector } from "../state/store";
import { HomeView } from "./HomeView";
import { StayAwake } from "./StayAwake";
import { AttackerEditorView } from "./editor/AttackerEditorView";
import { DefenderEditorView } from "./editor/DefenderEditorView";
import { ImportView } from "./import/ImportView";
import { ProfileView } from "./profiles/ProfileView";
import { ResultView } from "./ResultView";
import type { Routes } from "./routes";

const Stack = createNativeStackNavigator<Routes>();

/** `getComponent` leaves a screen’s modules unloaded until it first opens. */
export function Navigator(): ReactNode {
  const dispatch = useAppDispatch();
  const { page, line } = useTheme();
  const tournamentMode = useAppSelector((state) => state.settings.tournamentMode);
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: page, card: page, border: line },
  };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={() => dispatch(screenLeft())}
    >
      {tournamentMode && <StayAwake />}
      <StrayTapShield>
        <SheetHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={HomeView} />
            <Stack.Screen name="Profile" getComponent={() => ProfileView} />
            <Stack.Screen name="AttackerEditor" getComponent={() => AttackerEditorView} />
            <Stack.Screen name="DefenderEditor" getComponent={() => DefenderEditorView} />
            <Stack.Screen name="Import" getComponent={() => ImportView} />
            <Stack.Screen name="Result" getComponent={() => ResultView} />
          </Stack.Navigator>
        </SheetHost>
      </StrayTapShield>
    </NavigationContainer>
  );
}
