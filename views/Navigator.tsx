import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { SheetHost } from "../components/Sheet";
import { StrayTapShield } from "../components/StrayTapShield";
import { useTheme } from "../components/theme";
import { useAppSelector } from "../state/store";
import { HomeView } from "./HomeView";
import { StayAwake } from "./StayAwake";
import { AttackerEditorView } from "./editor/AttackerEditorView";
import { DefenderEditorView } from "./editor/DefenderEditorView";
import { ImportView } from "./import/ImportView";
import { ProfileView } from "./profiles/ProfileView";
import { ResultView } from "./result/ResultView";
import type { Routes } from "./routes";

const Stack = createNativeStackNavigator<Routes>();

export function Navigator(): ReactNode {
  const { page, line } = useTheme();
  const tournamentMode = useAppSelector((state) => state.settings.tournamentMode);
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: page, card: page, border: line },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {tournamentMode && <StayAwake />}
      <StrayTapShield>
        <SheetHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={HomeView} />
            <Stack.Screen name="Profile" component={ProfileView} />
            <Stack.Screen name="AttackerEditor" component={AttackerEditorView} />
            <Stack.Screen name="DefenderEditor" component={DefenderEditorView} />
            <Stack.Screen name="Import" component={ImportView} />
            <Stack.Screen name="Result" component={ResultView} />
          </Stack.Navigator>
        </SheetHost>
      </StrayTapShield>
    </NavigationContainer>
  );
}
