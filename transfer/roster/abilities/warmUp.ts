import type { Steps } from "../../steps";
import { outlineOf } from "./outline";
import { passagesOf } from "./passages";
import { readRule } from "./read";
import { sentenceOf } from "./sentence";
import { spelled } from "./spelling";

const SAMPLE =
  "Each time this unit makes a ranged attack against a MONSTER, add 1 to the Hit roll.";

/** The first text compiles some hundred patterns. Taken stage by stage, that blocks no screen. */
export function* warmUp(): Steps<void> {
  spelled(SAMPLE);
  yield 0;
  const statements = outlineOf(SAMPLE);
  yield 0;
  sentenceOf(statements[0].terms);
  yield 0;
  passagesOf(statements);
  yield 0;
  readRule({ name: "", text: SAMPLE });
}
