import {
  BottomTabBar,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "../components/Icon";
import { BAR_TEXT_SCALE, Text, type Tone } from "../components/Text";
import { STRAY_TAP_SHIELD } from "../components/strayTaps";
import { useAppSelector } from "../state/store";
import { SettingsView } from "./SettingsView";
import { ProfileListView } from "./profiles/ProfileListView";
import type { Tabs } from "./routes";
import { SimulateView } from "./simulate/SimulateView";
import { TournamentView } from "./tournament/TournamentView";

const Tab = createBottomTabNavigator<Tabs>();
const TAB_BAR_HEIGHT = 58;

function tabOptions(name: string, icon: IconName): BottomTabNavigationOptions {
  const tone = (focused: boolean): Tone => (focused ? "accentText" : "muted");
  return {
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={22} tone={tone(focused)} />,
    tabBarLabel: ({ focused }) => (
      <Text
        size="caption"
        bold={focused}
        tone={tone(focused)}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {name}
      </Text>
    ),
  };
}

const AttackerList = (): ReactNode => <ProfileListView kind="attacker" />;
const DefenderList = (): ReactNode => <ProfileListView kind="defender" />;

export function HomeView(): ReactNode {
  const tournamentMode = useAppSelector((state) => state.settings.tournamentMode);
  const { bottom } = useSafeAreaInsets();
  if (tournamentMode) return <TournamentView />;
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <View {...STRAY_TAP_SHIELD}>
          <BottomTabBar {...props} />
        </View>
      )}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, elevation: 0 },
      }}
    >
      <Tab.Screen
        name="Attackers"
        component={AttackerList}
        options={tabOptions("Attackers", "Swords")}
      />
      <Tab.Screen
        name="Defenders"
        component={DefenderList}
        options={tabOptions("Defenders", "Shield")}
      />
      <Tab.Screen
        name="Simulate"
        getComponent={() => SimulateView}
        options={tabOptions("Simulate", "Dices")}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => SettingsView}
        options={tabOptions("Settings", "Settings")}
      />
    </Tab.Navigator>
  );
}
