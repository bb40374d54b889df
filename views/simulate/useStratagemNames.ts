import { RULESETS } from "../../engine";
import { selectRuleset } from "../../state/selectors";
import { useAppSelector } from "../../state/store";
import type { StratagemNames } from "../../utils/toggles";

export function useStratagemNames(): StratagemNames {
  return RULESETS[useAppSelector(selectRuleset)].names;
}
