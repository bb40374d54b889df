import { unitsOf } from "../models/army";
import { makeLeader, makeLibrary, makePart } from "../testing/army";
import { attachmentNotes } from "./armyLists";
import { attachVerb, canAttach } from "./attaching";

const INFANTRY = { defence: { keywords: ["Infantry"] } };

function offer(unit, ...others) {
  const library = makeLibrary(unit, ...others);
  const part = unitsOf(library).partOf(unit[0].id);
  return canAttach(library, part) && attachVerb(part);
}

test("an attachment is offered only where it can apply", () => {
  const squad = makePart("Squad");
  expect(offer(makeLeader("Captain"), squad)).toBe("Leads");
  expect(offer(makePart("Guard", INFANTRY), squad)).toBe("Joins");
  expect(offer(makeLeader("Captain"))).toBe(false);
  expect(offer(makePart("Tank", { defence: { keywords: ["Vehicle"] } }), squad)).toBe(false);
  expect(offer(squad, makeLeader("Captain", { leads: "Squad" }), makePart("Guns"))).toBe(false);
  expect(offer(makePart("Own", { army: null }), makePart("Other", { army: null }))).toBe(false);
});

test("a retinue joins", () => {
  const library = makeLibrary(
    makePart("Squad"),
    makePart("Guard", { ...INFANTRY, leads: "Squad" }),
  );
  expect(new Set(attachmentNotes(library).values())).toEqual(
    new Set(["Joined by Guard", "Joins Squad"]),
  );
});
