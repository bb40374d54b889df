// What is left of a unit. One count of casualties serves both of its roles.
import type { Weapon } from "../weapon";
import type { Part } from "./parts";
import { type Overlay, type Unit, sum } from "./unit";

export interface LineLeft {
  /** It outlives attaching and detaching. */
  key: string;
  part: Part;
  name: string;
  /** At full strength. */
  models: number;
  /** 1 for a part without a defender, whose casualties are models. */
  woundsPerModel: number;
  woundsLost: number;
  modelsLeft: number;
  woundsLeft: number;
}

export interface UnitLeft {
  lines: LineLeft[];
  modelsLeft: number;
  woundsLeft: number;
  destroyed: boolean;
}

export function linesLeft(part: Part, { casualties }: Overlay): LineLeft[] {
  const { attacker, defender } = part;
  const lines = defender
    ? [defender, ...defender.groups]
    : [{ name: part.name, models: attacker?.models ?? 0, woundsPerModel: 1 }];
  return lines.map(({ name, models, woundsPerModel }, at) => {
    const wounds = models * woundsPerModel;
    const woundsLost = Math.max(0, Math.min(casualties?.[part.id]?.[at] ?? 0, wounds));
    const woundsLeft = wounds - woundsLost;
    const modelsLeft = Math.ceil(woundsLeft / woundsPerModel);
    const key = `${part.id}/${at}`;
    return { key, part, name, models, woundsPerModel, woundsLost, modelsLeft, woundsLeft };
  });
}

export function whatIsLeft({ parts }: Unit, overlay: Overlay = {}): UnitLeft {
  const lines = parts.flatMap((part) => linesLeft(part, overlay));
  const woundsLeft = sum(lines.map((line) => line.woundsLeft));
  const modelsLeft = sum(lines.map((line) => line.modelsLeft));
  return { lines, modelsLeft, woundsLeft, destroyed: woundsLeft === 0 };
}

export function isAlive(part: Part, overlay: Overlay): boolean {
  return linesLeft(part, overlay).some(({ woundsLeft }) => woundsLeft > 0);
}

export function livingParts({ parts }: Unit, overlay: Overlay): Part[] {
  return parts.filter((part) => isAlive(part, overlay));
}

/** What is left of its models, or of its wounds if it is one model, as a share of what it began with. */
export function strengthLeft(unit: Unit, overlay: Overlay): number {
  const { lines, modelsLeft, woundsLeft } = whatIsLeft(unit, overlay);
  const models = sum(lines.map((line) => line.models));
  return models > 1 ? modelsLeft / models : woundsLeft / lines[0].woundsPerModel;
}

/** Where the two roles differ in size, the attacker keeps the defender's share of its models. */
export function attackingModels(part: Part, overlay: Overlay): number {
  const lines = linesLeft(part, overlay);
  const left = sum(lines.map((line) => line.modelsLeft));
  return Math.ceil(((part.attacker?.models ?? 0) * left) / sum(lines.map((line) => line.models)));
}

/** The stat line that carries the weapon, if it names one of several. */
export function carrierOf(part: Part, { line }: Weapon, overlay: Overlay): LineLeft | undefined {
  return line === null || !part.defender?.groups.length
    ? undefined
    : linesLeft(part, overlay)[line];
}

/** The models that could carry the weapon, at full strength and now. */
export function carriersOf(
  part: Part,
  weapon: Weapon,
  overlay: Overlay,
): [all: number, left: number] {
  const line = carrierOf(part, weapon, overlay);
  return line
    ? [line.models, line.modelsLeft]
    : [part.attacker?.models ?? 0, attackingModels(part, overlay)];
}

/** Sets the wounds lost on each of `whatIsLeft`'s lines. Models that come back undo corrections. */
export function withCasualties<T extends Overlay>(
  { parts }: Unit,
  overlay: T,
  woundsLost: readonly number[],
): T {
  const casualties = { ...overlay.casualties };
  const corrections = { ...overlay.corrections };
  let next = 0;
  for (const part of parts) {
    casualties[part.id] = linesLeft(part, overlay).map(
      (line) => woundsLost[next++] ?? line.woundsLost,
    );
    for (const weapon of part.attacker?.weapons.filter(({ id }) => id in corrections) ?? []) {
      const [, left] = carriersOf(part, weapon, { casualties });
      if (corrections[weapon.id].models < left) delete corrections[weapon.id];
    }
  }
  return { ...overlay, casualties, corrections };
}

export function woundsOnHurtModel({ woundsLost, woundsPerModel }: LineLeft): number {
  return woundsPerModel - (woundsLost % woundsPerModel);
}

export function woundsLostWith(line: LineLeft, models: number, onHurtModel: number): number {
  const { woundsPerModel } = line;
  return (line.models - models) * woundsPerModel + (models > 0 ? woundsPerModel - onHurtModel : 0);
}
