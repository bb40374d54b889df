import type { ReactNode } from "react";
import { ROLE_NAMES, WHOSE, rerollNames, roleTitle } from "../../analysis/game/sides";
import { type Table, pickedAs } from "../../analysis/game/table";
import type { ApplyPlan } from "../../analysis/result/detail";
import { Page } from "../../components/Page";
import { type SheetControl, Sheet } from "../../components/Sheet";
import { whatIsLeft } from "../../models/army";
import type { Kind } from "../../models/profile";
import { selectTable } from "../../state/game/selectors";
import { followPlanInGame } from "../../state/game/taps";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { useLatest } from "../../state/useLatest";
import { RerollPlans } from "../result/RerollPlans";
import { Modifiers } from "./chips/Modifiers";
import { FocusPicker, Picker } from "./pickers/Picker";
import { PlanSheet } from "./plan/PlanSheet";
import { Leaders } from "./unit/Leaders";
import { QuickUnitForm } from "./unit/QuickUnitForm";
import { SplitFire } from "./unit/SplitFire";
import { UnitSheet } from "./unit/UnitSheet";
import { useGameDetail } from "./useCard";

type RoleSheet = "picker" | "casualties" | "leaders" | "quick" | "stats";
export type SheetName =
  `${Kind} ${RoleSheet}` | "focus fire" | "modifiers" | "advice" | "weapons" | "plan" | "new game";

interface GameSheetsProps {
  shown: SheetName | null;
  show: (sheet: SheetName | null) => void;
}

function Advice(): ReactNode {
  const dispatch = useAppDispatch();
  const apply: ApplyPlan = (change, { id }) => dispatch(followPlanInGame(id, change));
  const detail = useLatest(useGameDetail());
  const names = rerollNames(useAppSelector((state) => state.game.attacking));
  return <Page>{detail && <RerollPlans attack={detail} onApply={apply} names={names} />}</Page>;
}

/** Roughly what the strips need, so that the first one lies under the thumb. */
function unitSheetHeight(table: Table, kind: Kind): number {
  const fielded = pickedAs(table, kind);
  const lines = fielded ? whatIsLeft(fielded.unit).lines : [];
  const strips = lines.flatMap(({ models, woundsPerModel }) =>
    models > 1 && woundsPerModel > 1 ? [models + 1, woundsPerModel] : models * woundsPerModel + 1,
  );
  const rest = kind === "attacker" ? 440 : 330;
  return strips.reduce((height, cells) => height + 42 + 48 * Math.ceil(cells / 7), rest);
}

function RoleSheets({ kind, shown, show }: GameSheetsProps & { kind: Kind }): ReactNode {
  const role = useAppSelector((state) => roleTitle(state.game, kind));
  const name = useAppSelector((state) => pickedAs(selectTable(state), kind)?.unit.name ?? "");
  const height = useAppSelector((state) => unitSheetHeight(selectTable(state), kind));
  const close = (): void => show(null);
  const control = (sheet: RoleSheet): SheetControl => ({
    open: shown === `${kind} ${sheet}`,
    onClose: close,
  });
  return (
    <>
      <Sheet title={role} {...control("picker")}>
        <Picker kind={kind} onDone={close} onQuickUnit={() => show(`${kind} quick`)} />
      </Sheet>
      <Sheet title={name} height={height} {...control("casualties")}>
        <UnitSheet
          kind={kind}
          onDone={close}
          onLeaders={() => show(`${kind} leaders`)}
          onEdit={() => show(`${kind} stats`)}
        />
      </Sheet>
      <Sheet title="Leaders for this game" {...control("leaders")}>
        <Leaders kind={kind} onDone={close} />
      </Sheet>
      {(["quick", "stats"] as const).map((sheet) => (
        <Sheet
          key={sheet}
          title={sheet === "stats" ? name : `Quick ${ROLE_NAMES[kind]}`}
          height={kind === "attacker" ? 560 : 500}
          {...control(sheet)}
        >
          <QuickUnitForm role={kind} editing={sheet === "stats"} onDone={close} />
        </Sheet>
      ))}
    </>
  );
}

export function GameSheets({ shown, show }: GameSheetsProps): ReactNode {
  const close = (): void => show(null);
  const whose = useAppSelector((state) => WHOSE[state.game.attacking]);
  const control = (name: SheetName): SheetControl => ({ open: shown === name, onClose: close });
  return (
    <>
      <RoleSheets kind="attacker" shown={shown} show={show} />
      <RoleSheets kind="defender" shown={shown} show={show} />
      <Sheet title="Focus fire" {...control("focus fire")}>
        <FocusPicker onDone={close} />
      </Sheet>
      <Sheet title="Weapons at this target" height={560} {...control("weapons")}>
        <SplitFire onDone={close} />
      </Sheet>
      <Sheet title={`${whose} plan`} {...control("plan")}>
        <PlanSheet onDone={close} />
      </Sheet>
      <Sheet title="Modifiers" {...control("modifiers")}>
        <Modifiers />
      </Sheet>
      <Sheet title="Command-point re-roll" height={620} {...control("advice")}>
        <Advice />
      </Sheet>
    </>
  );
}
