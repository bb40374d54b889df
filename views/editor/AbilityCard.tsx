import { type ReactNode, useContext, useRef, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";
import { straysNote } from "../../analysis/roleWording";
import { Button } from "../../components/Button";
import { Text } from "../../components/Text";
import { type Ability, isCounted } from "../../models/ability";
import { type ActiveRule, activeRules, roleFor } from "../../models/activeRules";
import { strayEffects } from "../../models/army/effectRoles";
import type { Kind } from "../../models/profile";
import { describeInList } from "../../utils/abilityWording";
import { type HoldingFields, AbilityTerms } from "./AbilityTerms";
import { Reveal } from "./ErrorAnchor";
import { Fold } from "./Fold";
import { OwnWeapons } from "./OwnWeapons";
import { FormAgainst, FormFlag, FormLabels, FormText } from "./fields";
import { type WeaponLink, typable, withLinksRead } from "./formValues";
import { FormRules } from "./rules/FormRules";
import type { Terms } from "./rules/readSentence";
import type { Card } from "./useCards";

interface AbilityCardProps extends Card {
  /** The role whose form it is in. */
  kind: Kind;
  /** The editor was opened to choose its effects. */
  wanted?: boolean;
}

export function AbilityCard(props: AbilityCardProps): ReactNode {
  const { name, index, kind, open, onOpen, focus, onRemove } = props;
  const typed = useWatch({ name }) as Ability | undefined;
  const { getValues, setValue, formState } = useFormContext();
  const reveal = useContext(Reveal);
  const view = useRef<View>(null);
  const [arriving, setArriving] = useState(props.wanted);
  const inArmy = !!(useWatch({ name: "army" }) as string | null)?.trim();
  const hasChosen = useRef(false);
  if (!typed) return null;
  const title = typed.name.trim() || `Ability ${index + 1}`;
  const ability: Ability =
    kind === "attacker"
      ? withLinksRead(
          { ...typed, weapons: getValues(`${name}.weapons`) as WeaponLink[] },
          getValues("weapons") as WeaponLink[],
        )
      : { ...typed, weapons: typed.weapons.filter(Boolean) };

  const stored = (formState.defaultValues?.abilities ?? []) as Ability[];
  const strays = strayEffects(getValues("abilities") as Ability[], kind, stored)[index] ?? [];
  const movesWhole = strays.length > 0 && strays.length === activeRules(ability.effects).length;
  const role = movesWhole ? roleFor(strays[0]) : kind;
  const hasLimits = ability.weapons.length > 0 || !!ability.against;
  // An effect that is not on reads as it would once added.
  const holderOf = (rule: ActiveRule): Kind | undefined =>
    rule.key in ability.effects && !strays.some(({ key }) => key === rule.key) ? kind : undefined;
  const described = describeInList(ability, strays.length > 0 && !movesWhole ? undefined : role);
  const summary = `${ability.enabled || !isCounted(ability) ? "" : "Off · "}${described}`;

  const set = (fields: Partial<Ability>): void =>
    Object.entries(fields).forEach(
      ([key, value]) => value !== null && setValue(`${name}.${key}`, value),
    );
  const choose = (fields: HoldingFields): void => {
    hasChosen.current = true;
    set(fields);
  };
  const start = ({ weapons, kind: only, when, against, ...holding }: Terms): void => {
    set({ kind: only, when, against });
    const named = kind === "attacker" ? weapons.map((each) => ({ name: each })) : typable(weapons);
    if (weapons.length > 0) setValue(`${name}.weapons`, named);
    if (!hasChosen.current) set(holding.enabled ? { enabled: true } : holding);
  };
  const arrive = (): void => {
    if (arriving && view.current) reveal(view.current);
    setArriving(false);
  };
  return (
    <View ref={view} onLayout={arrive} role="group" aria-label={`Ability ${index + 1}`}>
      <Fold {...{ name, title, summary, open, onOpen }}>
        <FormText name={`${name}.name`} label="Ability name" selectTextOnFocus {...focus} />
        <FormRules
          name={`${name}.effects`}
          site="effect"
          text={ability.text}
          holderOf={holderOf}
          startsChoosing={arriving}
          onFirstRule={start}
        >
          {!inArmy && <FormFlag name={`${name}.enabled`} label="Starts on" />}
        </FormRules>
        {strays.length > 0 && (
          <Text role="alert" size="caption" tone="accentText">
            {straysNote(strays, hasLimits && !movesWhole)}
          </Text>
        )}
        <AbilityTerms name={name} onChoose={inArmy ? choose : undefined} />
        {kind === "attacker" && !movesWhole && <OwnWeapons name={`${name}.weapons`} />}
        {kind === "defender" && !movesWhole && (
          <FormLabels name={`${name}.weapons`} label="Only against weapons named" />
        )}
        <FormAgainst
          name={`${name}.against`}
          {...(role === "defender" && { label: "Only if this unit is" })}
        />
        <FormText name={`${name}.text`} label="Text" multiline autoCorrect />
        <Button kind="danger" label="Remove ability" onPress={() => onRemove(title)} />
      </Fold>
    </View>
  );
}
