// Reads the fields that stand beside Result, or beside a stratagem's Effect.
import { asSentence, framed, isEligibility, takerIn } from "./framing";
import { testsOf } from "./keywords";
import type { Statement } from "./outline";
import { whole } from "./pattern";
import { OPEN, type Scope, doubted } from "./scope";

const TAKERS = whole("(?:UNIT |THAT )?(KEYWORD)(?: BODY)?");
const HEAD_ORDER = ["restriction", "limits", "timing", "condition", "select", "target", "duration"];

/** What the fields beside Result say, which governs all of it. */
export function headScope(statements: Statement[]): Scope {
  let scope = OPEN;
  const isStratagem = statements.some(({ field }) => field === "target");
  for (const statement of HEAD_ORDER.flatMap((field) =>
    statements.filter((each) => each.field === field),
  )) {
    const { field } = statement;
    const terms = asSentence(statement);
    const takers = field === "restriction" ? TAKERS.exec(terms) : null;
    if (takers) scope = { ...scope, units: testsOf(takers[1]) };
    // "Second effect only: …" governs a part of the rule, and it is not known which.
    else if (terms.startsWith(" FIRST ") && field !== "duration") scope = doubted(scope);
    else if (field === "limits") scope = framed(scope, " LIMIT ");
    else if (field === "duration") {
      const isLong = / (?:TURN|BATTLE|STEP|NEXT|START) /.test(terms);
      const isLimiting = / (?:IF|\d|KILLS|FIRST) /.test(terms) && scope.group !== "aura";
      scope = framed(scope, isLimiting ? terms : isLong ? " LASTING " : " ");
    } else if (field === "restriction" && isEligibility(statement)) {
      scope = takerIn(scope, terms);
    } else if (field !== "restriction" || !(isStratagem || terms.includes(" DETACHMENT ")))
      scope = framed(scope, terms);
    if (field === "condition" && scope.models.length > 0) scope = doubted({ ...scope, models: [] });
  }
  if (!isStratagem) return scope;
  return {
    ...OPEN,
    phases: scope.phases,
    units: scope.units,
    notes: ["STRATAGEM"],
    waits: [{ switch: "unit", fact: null }],
  };
}
