export { adviseReroll, type RerollAdvice, type RerollPlan } from "./advice";

export { explain, type Explanation, type WeaponExplanation } from "./explain";
export type { Note, RuleName, SkipReason } from "./notes";
export { mulberry32 } from "./random";
export { simulate, simulateInSteps } from "./simulate";
export { ESTIMATE_ITERATIONS, solve, solveInSteps } from "./solve";
export { finish } from "./task";
export type { Figures, SimResult, Solution, StageMeans, Task } from "./types";
