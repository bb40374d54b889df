import type { ReactNode } from "react";
import { Page } from "../../components/Page";
import { Sheet, type SheetControl } from "../../components/Sheet";
import type { Kind } from "../../models/profile";
import { selectPickedAttacker, selectPickedDefender } from "../../state/gameSelectors";
import { useAppSelector } from "../../state/store";
import { RerollPlans } from "../result/RerollPlans";
import { AttackerCasualties, DefenderCasualties } from "./Casualties";
import { LiveFigures } from "./LiveFigures";
import { Modifiers } from "./Modifiers";
import { Picker } from "./Picker";
import { QuickTarget } from "./QuickTarget";
import { useGameDetail } from "./useGameDetail";

export type SheetName = Kind | `${Kind} casualties` | "quick target" | "modifiers" | "advice";

interface GameSheetsProps {
  shown: SheetName | null;
  show: (sheet: SheetName | null) => void;
}

function Advice(): ReactNode {
  const detail = useGameDetail();
  return <Page>{detail && <RerollPlans attack={detail} onApply={detail.applyPlan} />}</Page>;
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
