import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type Tabs = Record<"Attackers" | "Defenders" | "Simulate" | "Settings", undefined>;

/** A cell of the results grid. A null attacker is the combined cell. */
export interface Cell {
  attackerId: string | null;
  defenderId: string;
}

export type Routes = {
  Home: NavigatorScreenParams<Tabs> | undefined;
  Profile: { id: string };
  AttackerEditor: { id?: string };
  DefenderEditor: { id?: string };
  Import: undefined;
  /** Without a cell, it shows Tournament Mode's result. */
  Result: { cell?: Cell };
};

export type ViewProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const EDITOR_OF = { attacker: "AttackerEditor", defender: "DefenderEditor" } as const;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
