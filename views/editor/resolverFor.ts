import { zodResolver } from "@hookform/resolvers/zod";
import type { FieldErrors, FieldValues, Resolver } from "react-hook-form";
import type { z } from "zod";
import { clashingRole } from "../../models/army";
import { type Draft, type Kind, type Library, schemaWithFreeName } from "../../models/profile";
import { takenNames } from "../../state/selectors";
import { toSchemaInput } from "./formValues";

/** Checks a form against its schema, and its name in both of the unit's roles. */
export function resolverFor(
  library: Library,
  kind: Kind,
  id?: string,
): Resolver<FieldValues, unknown, Draft> {
  return async (values, context, options) => {
    const { name, army } = values as Pick<Draft, "name" | "army">;
    const schema = schemaWithFreeName(kind, takenNames(library, kind, army, id));
    const resolve = zodResolver(schema as z.ZodType<Draft, FieldValues>);
    const result = await resolve(toSchemaInput(values), context, options);
    const clash = clashingRole(library, kind, { id, name, army: army?.trim() || null });
    if (!clash || clash === kind) return result;
    const message = `Another ${clash} has this name, and this unit is ${clash === "attacker" ? "an" : "a"} ${clash} too`;
    const errors = { ...result.errors, name: { type: "taken", message } } as FieldErrors;
    return { values: {}, errors };
  };
}
