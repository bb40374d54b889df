export { type UnitAbility, abilitiesFrom, abilitiesOf } from "./abilities";
export { resolveAttacker, survivingAttacker } from "./attacker";
export {
  type LineLeft,
  type UnitLeft,
  carrierOf,
  linesLeft,
  whatIsLeft,
  withCasualties,
  woundsLostWith,
  woundsOnHurtModel,
} from "./casualties";
export { resolveDefender } from "./defender";
export { type Part, armyKey, isCharacter, rolesOf } from "./parts";
export * from "./plans";
export {
  type Allocation,
  type Combatant,
  type Correction,
  type Overlay,
  type Unit,
  loneUnit,
  mainProfile,
} from "./unit";
export { type Army, type Units, unitsOf } from "./units";
export { weaponsLeft } from "./weapons";
