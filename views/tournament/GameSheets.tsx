import type { ReactNode } from "react";
import { Page } from "../../components/Page";
import { Sheet, type SheetControl } from "../../components/Sheet";
import type { Kind } from "../../models/profile";
import { situationChanged } from "../../state/game";
import { selectDuel, selectPickedAttacker, selectPickedDefender } from "../../state/gameSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { RerollPlans } from "../result/RerollPlans";
import { AttackerCasualties, DefenderCasualties } from "./Casualties";
import { LiveFigures } from "./LiveFigures";
import { Modifiers } from "./Modifiers";
import { Picker } from "./Picker";
import { QuickTarget } from "./QuickTarget";

export type SheetName = Kind | `${Kind} casualties` | "quick target" | "modifiers" | "advice";

interface GameSheetsProps {
  shown: SheetName | null;
  show: (sheet: SheetName | null) => void;
}

function Advice(): ReactNode {
  const dispatch = useAppDispatch();
  const duel = useAppSelector(selectDuel);
  return (
    <Page>
      {duel && (
        <RerollPlans duel={duel} onChoose={(choice) => dispatch(situationChanged(choice))} />
      )}
    </Page>
  );
}

export function GameSheets({ shown, show }: GameSheetsProps): ReactNode {
  const attacker = useAppSelector(selectPickedAttacker);
  const defender = useAppSelector(selectPickedDefender);
  const close = (): void => show(null);
  const control = (name: SheetName): SheetControl => ({ open: shown === name, onClose: close });
  return (
    <>
      <Sheet title="Attacker" {...control("attacker")}>
        <Picker kind="attacker" onDone={close} />
      </Sheet>
      <Sheet title="Target" {...control("defender")}>
        <Picker kind="defender" onDone={close} onQuickTarget={() => show("quick target")} />
      </Sheet>
      <Sheet title="Quick target" height={590} {...control("quick target")}>
        <LiveFigures />
        <QuickTarget onDone={close} />
      </Sheet>
      <Sheet
        title={attacker?.name ?? ""}
        height={310 + 66 * (attacker?.weapons.length ?? 0)}
        {...control("attacker casualties")}
      >
        <LiveFigures />
        {attacker && <AttackerCasualties attacker={attacker} />}
      </Sheet>
      <Sheet title={defender?.name ?? ""} height={320} {...control("defender casualties")}>
        <LiveFigures />
        {defender && <DefenderCasualties defender={defender} />}
      </Sheet>
      <Sheet title="Modifiers" {...control("modifiers")}>
        <LiveFigures />
        <Modifiers />
      </Sheet>
      <Sheet title="Command-point re-roll" height={480} {...control("advice")}>
        <Advice />
      </Sheet>
    </>
  );
}
