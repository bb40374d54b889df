import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { Cell } from "../analysis/simulate/run";
import type { Ability } from "../models/ability";
import type { ArmyRule } from "../models/army/armyRule";
import type { Attack } from "../models/attack";

export type Tabs = Record<"Attackers" | "Defenders" | "Simulate" | "Settings", undefined>;

export interface EditorParams {
  /** Of the profile to edit; absent for a new one. */
  id?: string;
  /** The id of the unit's other role, which a new profile is filled in from. */
  otherRoleOf?: string;
  /** Opens on the effects of the ability at this index. */
  ability?: number;
  /** What the unit's other role was given before this one existed. */
  gifts?: Ability[];
}

export type Routes = {
  Home: NavigatorScreenParams<Tabs> | undefined;
  Profile: { id: string };
  AttackerEditor: EditorParams;
  DefenderEditor: EditorParams;
  ArmyRules: { army: string };
  /** Without a rule, it makes a new one. */
  RuleEditor: { army: string; rule?: ArmyRule };
  /** With the address of a file that another app has handed over; otherwise the picker opens. */
  Import: { uri: string } | undefined;
  /** A cell of the grid or a quick calculation. With neither, it shows Tournament Mode's result. */
  Result: { cell?: Cell; attack?: Attack };
};

export type ViewProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const EDITOR_OF = { attacker: "AttackerEditor", defender: "DefenderEditor" } as const;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
