import { type ReactNode, useContext, useRef, useState } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { Labelled } from "../../components/TextField";
import { layout } from "../../components/theme";
import { type Ability, isCounted } from "../../models/ability";
import { nameKey } from "../../models/names";
import type { Kind } from "../../models/profile";
import type { WeaponKind } from "../../models/weapon";
import { CONDITION_NAMES, describeAbility } from "../../utils/abilityWording";
import { Reveal } from "./ErrorAnchor";
import { Fold } from "./Fold";
import { FormAgainst, FormFlag, FormLabels, FormOption, FormText } from "./fields";
import { type WeaponLink, linkedName } from "./formValues";
import { FormRules } from "./rules/FormRules";
import type { Card } from "./useCards";

const KINDS: Record<WeaponKind, string> = { ranged: "ranged attacks", melee: "melee attacks" };

function OwnWeapons({ name }: { name: string }): ReactNode {
  const { field, fieldState } = useController({ name });
  const weapons = useWatch({ name: "weapons" }) as WeaponLink[];
  const links = (field.value ?? []) as WeaponLink[];
  const keyOf = (link: WeaponLink): string => nameKey(linkedName(link, weapons));
  // A name that no weapon has any more is offered too, so that it can be taken off.
  const offered = new Map([...weapons, ...links].map((link) => [keyOf(link), link]));
  return (
    <Labelled label="Only with these weapons" error={fieldState.error?.message}>
      <View style={layout.wrap}>
        {[...offered].map(([key, link]) => {
          const label = linkedName(link, weapons);
          const others = links.filter((each) => keyOf(each) !== key);
          const on = others.length < links.length;
          const toggle = (): void =>
            field.onChange(on ? others : [...links, { id: link.id, name: label }]);
          return <Chip key={key} label={label} on={on} onPress={toggle} />;
        })}
      </View>
    </Labelled>
  );
}

interface AbilityCardProps extends Card {
  kind: Kind;
  /** The editor was opened to choose its effects. */
  wanted: boolean;
}

export function AbilityCard(props: AbilityCardProps): ReactNode {
  const { name, index, kind, open, onOpen, focus, onRemove } = props;
  const ability = useWatch({ name }) as Ability | undefined;
  const { getValues, setValue } = useFormContext();
  const reveal = useContext(Reveal);
  const view = useRef<View>(null);
  const [arriving, setArriving] = useState(props.wanted);
  if (!ability) return null;
  const title = ability.name.trim() || `Ability ${index + 1}`;
  const weapons = (ability.weapons as (string | WeaponLink)[])
    .map((each) =>
      typeof each === "string" ? each : linkedName(each, getValues("weapons") as WeaponLink[]),
    )
    .filter(Boolean);
  const summary = `${ability.enabled || !isCounted(ability) ? "" : "Off · "}${describeAbility({ ...ability, weapons })}`;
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
          startsChoosing={arriving}
          onFirstRule={() => setValue(`${name}.enabled`, true)}
        >
          <FormFlag name={`${name}.enabled`} label="Starts on" />
        </FormRules>
        <FormOption name={`${name}.kind`} label="Only for" options={KINDS} />
        <FormOption name={`${name}.when`} label="Only" options={CONDITION_NAMES} />
        {kind === "attacker" ? (
          <OwnWeapons name={`${name}.weapons`} />
        ) : (
          <FormLabels name={`${name}.weapons`} label="Only against weapons named" />
        )}
        <FormAgainst
          name={`${name}.against`}
          {...(kind === "defender" && { label: "Only if this unit is" })}
        />
        <FormText name={`${name}.text`} label="Text" multiline autoCorrect />
        <Button kind="danger" label="Remove ability" onPress={() => onRemove(title)} />
      </Fold>
    </View>
  );
}
