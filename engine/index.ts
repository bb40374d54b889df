export {
  type Measure,
  type RerollAdvice,
  type RerollPlan,
  adviseAttackReroll,
  adviseReroll,
  figureIn,
  measureFor,
} from "./questions/advice";
export { strongerPhase } from "./setup/arm";
export { type Copies, copiesToWipe } from "./questions/copies";
export { ESTIMATE_ITERATIONS } from "./results/aftermath";
export { explain, type Explanation, type WeaponExplanation } from "./explain/explain";
export { CONDITION_OF } from "./explain/reasons";
export { fightBack, type Reply } from "./questions/fightBack";
export type { Circumstance, Note, SkipReason } from "./explain/notes";
export { type Entrant, type Survey, survey } from "./questions/survey";
export { bestOrder } from "./questions/order";
export { mulberry32 } from "./maths/random";
export { type PlanTarget, type TurnPlan, PLAN_LIMITS, planTurn, planTurnInSteps } from "./plan";
export { POINTS_PER_WOUND } from "./plan/worth";
export { allowsStratagem } from "./rules/mortals";
export { simulate, simulateInSteps } from "./questions/simulate";
export {
  estimate,
  solve,
  solveInSteps,
  solveRunning,
  solveTogether,
  solveTogetherInSteps,
} from "./questions/solve";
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
