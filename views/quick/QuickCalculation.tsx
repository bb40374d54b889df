import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { factsFor, quickAttack, usualUnit } from "../../analysis/quick/calculation";
import { Button, IconButton } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { Page } from "../../components/Page";
import { Sheet } from "../../components/Sheet";
import { afterTap } from "../../models/modifiers";
import { useAppSelector } from "../../state/store";
import { QuickFields } from "../editor/QuickFields";
import { QuickCard } from "./QuickCard";
import { useTypedUnit } from "./useTypedUnit";

/** Holds the calculation, so that it is still there when the sheet opens again. */
function Calculation({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  const ruleset = useAppSelector((state) => state.settings.ruleset);
  const attacker = useTypedUnit(() => usualUnit("attacker", "Quick attacker"));
  const defender = useTypedUnit(() => usualUnit("defender", "Quick target"));
  const [facts, setFacts] = useState<string[]>([]);
  const attack = quickAttack({ attacker: attacker.unit, defender: defender.unit }, facts, ruleset);
  // The sheet waits while the full result lies over its screen.
  const isFocused = useIsFocused();
  return (
    <Sheet title="Quick calculation" height={640} open={open && isFocused} onClose={onClose}>
      <QuickCard attack={attacker.isClear && defender.isClear ? attack : null} />
      <Page>
        <QuickFields unit={attacker.unit} onChange={attacker.onChange}>
          {factsFor(attacker.unit).map((fact) => (
            <Chip
              key={fact.id}
              label={fact.label}
              on={facts.includes(fact.id)}
              onPress={() => setFacts(afterTap(facts, fact))}
            />
          ))}
        </QuickFields>
        <QuickFields unit={defender.unit} onChange={defender.onChange} />
      </Page>
    </Sheet>
  );
}

/** The button, and the sheet that it opens: an attack and a target that need no profiles. */
export function QuickCalculation({ inHeader }: { inHeader?: boolean }): ReactNode {
  const [open, setOpen] = useState<boolean>();
  const Opener = inHeader ? IconButton : Button;
  return (
    <>
      <Opener icon="Calculator" label="Quick calculation" onPress={() => setOpen(true)} />
      {open !== undefined && <Calculation open={open} onClose={() => setOpen(false)} />}
    </>
  );
}
