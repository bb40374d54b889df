import { type Ability, isCounted } from "../ability";
import type { Library, Profile } from "../profile";
import { factKey } from "./held";
import { partsOf, rolesOf } from "./parts";

/**
 * Flips whether the ability at `index` starts on, with all that share its switch in either role.
 * The other options of a "pick one" go off.
 */
export function planSwitch(
  library: Library,
  id: string,
  index: number,
  now: string,
): { write: Profile[] } {
  const part = partsOf(library).byId.get(id);
  const roles = part ? rolesOf(part) : [];
  const flipped = roles.find((role) => role.id === id)?.abilities[index];
  if (!flipped) return { write: [] };
  const following = (ability: Ability): Ability => {
    const shares = factKey(ability) === factKey(flipped) && ability.switch === flipped.switch;
    const isRival = !flipped.enabled && flipped.pick !== null && ability.pick === flipped.pick;
    const enabled = shares ? !flipped.enabled : ability.enabled && !isRival;
    return enabled === ability.enabled || !isCounted(ability) ? ability : { ...ability, enabled };
  };
  const write = roles.flatMap((role) => {
    const abilities = role.abilities.map(following);
    const isSame = abilities.every((each, at) => each === role.abilities[at]);
    return isSame ? [] : { ...role, abilities, updatedAt: now };
  });
  return { write };
}
