import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactNode, useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { SheetHost } from "../components/Sheet";
import { Covered } from "../components/covered";
import { NoticeEdge } from "../components/noticeBar";
import { useStrayClickShield } from "../components/strayTaps";
import { useTheme } from "../components/theme";
import { screenLeft } from "../state/notice";
import { useAppDispatch, useAppSelector } from "../state/store";
import { HomeView } from "./HomeView";
import { ResultView } from "./ResultView";
import { StayAwake } from "./StayAwake";
import { AttackerEditorView } from "./editor/AttackerEditorView";
import { DefenderEditorView } from "./editor/DefenderEditorView";
import { RuleEditorView } from "./editor/armyRule/RuleEditorView";
import { ImportView } from "./import/ImportView";
import { ArmyRulesView } from "./profiles/ArmyRulesView";
import { ProfileView } from "./profiles/ProfileView";
import type { Routes } from "./routes";
import type { OpenedFile } from "./useOpenedFile";

const Stack = createNativeStackNavigator<Routes>();

/** A game's controls keep to the bottom, so its card gives way at the top. */
function Home(): ReactNode {
  const tournamentMode = useAppSelector((state) => state.settings.tournamentMode);
  return (
    <NoticeEdge value={tournamentMode ? "top" : "bottom"}>
      <HomeView />
    </NoticeEdge>
  );
}

/** `getComponent` leaves a screen’s modules unloaded until it first opens. */
export function Navigator({ opened }: { opened: OpenedFile | null }): ReactNode {
  const dispatch = useAppDispatch();
  const { page, line } = useTheme();
  const tournamentMode = useAppSelector((state) => state.settings.tournamentMode);
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: page, card: page, border: line },
  };
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  const [isImporting, setIsImporting] = useState(false);
  useStrayClickShield();

  // An opened file goes on top of whatever the player was doing, which is there again afterwards.
  useEffect(() => {
    if (!isReady || !opened) return;
    const action = navigation.getCurrentRoute()?.name === "Import" ? "replace" : "push";
    Keyboard.dismiss();
    navigation.dispatch(StackActions[action]("Import", { uri: opened.uri }));
    opened.onShown();
  }, [isReady, opened, navigation]);

  const onStateChange = (): void => {
    setIsImporting(navigation.getCurrentRoute()?.name === "Import");
    dispatch(screenLeft());
  };

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={onStateChange}
    >
      {tournamentMode && <StayAwake />}
      <Covered value={isImporting}>
        <SheetHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={Home} />
            <Stack.Screen name="Profile" getComponent={() => ProfileView} />
            <Stack.Screen name="AttackerEditor" getComponent={() => AttackerEditorView} />
            <Stack.Screen name="DefenderEditor" getComponent={() => DefenderEditorView} />
            <Stack.Screen name="ArmyRules" getComponent={() => ArmyRulesView} />
            <Stack.Screen name="RuleEditor" getComponent={() => RuleEditorView} />
            <Stack.Screen name="Import" getComponent={() => ImportView} />
            <Stack.Screen name="Result" getComponent={() => ResultView} />
          </Stack.Navigator>
        </SheetHost>
      </Covered>
    </NavigationContainer>
  );
}
