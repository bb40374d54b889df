import { useEffect } from "react";
import { useFormContext } from "react-hook-form";
import { withModels } from "../../models/army/resize";
import { type Attacker, type Defender, attackerSchema } from "../../models/profile";

/** As Models is typed, How many follows in view, for each stored weapon whose count was not typed. */
export function useCountsFollowModels(stored?: Attacker, defender?: Defender): void {
  const { watch, getValues, setValue } = useFormContext();
  useEffect(() => {
    if (!stored) return undefined;
    const { unsubscribe } = watch((_, { name }) => {
      if (name !== "models") return;
      const { data: models = stored.models } = attackerSchema.shape.models.safeParse(
        getValues("models"),
      );
      const { weapons } = withModels(stored, models, defender);
      (getValues("weapons") as { id: string; count: unknown }[]).forEach(({ id, count }, at) => {
        const scaled = weapons.find((weapon) => weapon.id === id);
        // A typed count is text.
        if (scaled && typeof count === "number") setValue(`weapons.${at}.count`, scaled.count);
      });
    });
    return unsubscribe;
  }, [stored, defender, watch, getValues, setValue]);
}
