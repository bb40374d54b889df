export {
  type Measure,
  type RerollAdvice,
  type RerollPlan,
  adviseAttackReroll,
  adviseReroll,
  figureIn,
  measureFor,
} from "./advice";
export { strongerPhase } from "./arm";
export { type Copies, copiesToWipe } from "./copies";
export { ESTIMATE_ITERATIONS } from "./ending";
export { explain, type Explanation, type WeaponExplanation } from "./explain";
export { fightBack, type Reply } from "./fightBack";
export type { Circumstance, Note, SkipReason } from "./notes";
export { bestOrder } from "./order";
export { settleAttack } from "./pool";
export { mulberry32 } from "./random";
export { allowsStratagem } from "./rules/mortals";
export { RULESETS } from "./rulesets";
export { simulate, simulateInSteps } from "./simulate";
export {
  estimate,
  solve,
  solveInSteps,
  solveRunning,
  solveTogether,
  solveTogetherInSteps,
} from "./solve";
export { finish } from "./task";
export type {
  AttackerInput,
  DefenderInput,
  Figures,
  GroupLosses,
  MortalDamage,
  Played,
  SimResult,
  Solution,
  StageMeans,
  Task,
  WeaponInput,
} from "./types";
