// The defending unit: its stat lines, who takes the next wound, and what each has lost.
import type { Defending } from "../../models/profile";
import { type Rng, successes, sum } from "./dice";
import { NEVER } from "./effects";

type Group = Defending["groups"][number];

export class Line {
  readonly pool: number;
  lost = 0;

  constructor(
    readonly stats: Group,
    readonly index: number,
    readonly pointsPerModel: number,
  ) {
    this.pool = stats.models * stats.woundsPerModel;
  }

  get isAlive(): boolean {
    return this.lost < this.pool;
  }

  get isHurt(): boolean {
    return this.lost % this.stats.woundsPerModel > 0;
  }

  get slain(): number {
    return Math.floor(this.lost / this.stats.woundsPerModel);
  }

  /** Damage to one model, whose excess is lost. Gives what got past Feel No Pain. */
  harm(damage: number, grantedFnp: number, rng: Rng): number {
    const { fnp, woundsPerModel } = this.stats;
    const felt = damage - successes(damage, Math.min(fnp ?? NEVER, grantedFnp), rng);
    if (this.isAlive) this.lost += Math.min(felt, woundsPerModel - (this.lost % woundsPerModel));
    return felt;
  }
}

function linesOf(defender: Defending): Line[] {
  const groups: Group[] = [{ ...defender, character: false, points: null }, ...defender.groups];
  const rest = (defender.points ?? 0) - sum(groups.map(({ points }) => points ?? 0));
  const unpriced = sum(groups.map(({ points, models }) => (points === null ? models : 0)));
  return groups.map(
    (group, index) =>
      new Line(group, index, group.points === null ? rest / unpriced : group.points / group.models),
  );
}

const charactersLast = (a: Line, b: Line): number => +a.stats.character - +b.stats.character;

export class Unit {
  /** In list order. */
  readonly lines: Line[];
  private readonly order: Line[];
  private readonly lostAtStart: number[];

  constructor(defender: Defending, woundsLost: number | number[] = 0) {
    this.lines = linesOf(defender);
    let left = Array.isArray(woundsLost) ? 0 : woundsLost;
    for (const line of [...this.lines].sort(charactersLast)) {
      line.lost = Math.min(
        line.pool,
        Array.isArray(woundsLost) ? (woundsLost[line.index] ?? 0) : left,
      );
      left -= line.lost;
    }
    this.lostAtStart = this.lines.map((line) => line.lost);
    const isAimedAt = (line: Line) => line.stats.character && line.index === defender.precisionAt;
    const isInFront = (line: Line) => !line.stats.character && line.index === defender.hitFirst;
    this.order = [...this.lines].sort(
      (a, b) =>
        +a.isAlive - +b.isAlive ||
        charactersLast(a, b) ||
        +isAimedAt(b) - +isAimedAt(a) ||
        +b.isHurt - +a.isHurt ||
        +isInFront(b) - +isInFront(a),
    );
  }

  reset(): void {
    for (const line of this.lines) line.lost = this.lostAtStart[line.index];
  }

  /** Dice that are rolled after the unit is dead meet the last line that it started with. */
  get current(): Line {
    for (const line of this.order) if (line.isAlive) return line;
    return this.order[this.order.length - 1];
  }

  get firstCharacter(): Line | undefined {
    return this.order.find((line) => line.stats.character && line.isAlive);
  }

  get modelsAlive(): number {
    return this.lines.reduce((alive, line) => alive + line.stats.models - line.slain, 0);
  }

  /** What it has left, and had at full strength: in models, or for a lone model in wounds. */
  private get strength(): [left: number, full: number] {
    const models = this.lines.reduce((total, line) => total + line.stats.models, 0);
    const [{ pool, lost }] = this.lines;
    return models > 1 ? [this.modelsAlive, models] : [pool - lost, pool];
  }

  get isBelowStarting(): boolean {
    const [left, full] = this.strength;
    return left < full;
  }

  get isBelowHalf(): boolean {
    const [left, full] = this.strength;
    return left < full / 2;
  }

  get toughness(): number {
    return this.toughnessAt(this.current);
  }

  /** Once those before `first` are dead. */
  toughnessAt(first: Line): number {
    let squad = 0;
    let leaders = 0;
    for (const line of this.order.slice(this.order.indexOf(first))) {
      const { toughness, character, leader } = line.stats;
      if (!line.isAlive && line !== first) continue;
      if (character || leader) leaders = Math.max(leaders, toughness);
      else squad = Math.max(squad, toughness);
    }
    return squad || leaders;
  }

  /** Mortal wounds that carry over. Gives how many got past Feel No Pain. */
  sufferMortals(count: number, grantedFnp: number, rng: Rng): number {
    let felt = 0;
    for (let wound = 0; wound < count; wound++) felt += this.current.harm(1, grantedFnp, rng);
    return felt;
  }
}
