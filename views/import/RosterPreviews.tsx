import type { ReactNode } from "react";
import { Group } from "../../components/Group";
import { ListRow } from "../../components/Rows";
import type { Ruleset } from "../../models/rulesets";
import type { PickedImport } from "../../state/data";
import { useAppSelector } from "../../state/store";
import { type Suggestion, unusedName } from "../../transfer/armies/choices";
import { RULESET_OF } from "../../transfer/armies/editions";
import { RosterPreview } from "./RosterPreview";

export interface RosterChoices {
  armies: Suggestion[];
  ruleset: Ruleset | null;
}

interface RosterPreviewsProps {
  file: PickedImport;
  choices: RosterChoices;
  errors: (string | undefined)[];
  onChange: (choices: Partial<RosterChoices>) => void;
}

export function RosterPreviews({
  file,
  choices,
  errors,
  onChange,
}: RosterPreviewsProps): ReactNode {
  const library = useAppSelector((state) => state.library);
  const inUse = useAppSelector((state) => state.settings.ruleset);
  const { armies, ruleset } = choices;

  return file.rosters.map((roster, index) => {
    const offered = RULESET_OF[roster.edition];
    const isFirst = file.rosters.find(({ edition }) => edition === roster.edition) === roster;
    const change = (choice: Suggestion): void =>
      onChange({ armies: armies.map((old, at) => (at === index ? choice : old)) });
    const keepBoth = (): void => {
      const others = armies.map(({ name }) => name);
      const name = unusedName(roster.name, others, file, library);
      change({ ...armies[index], name, updates: false });
    };
    return (
      <RosterPreview
        key={index}
        roster={roster}
        choice={armies[index]}
        error={errors[index]}
        position={armies.length > 1 ? index + 1 : null}
        onChange={change}
        onKeepBoth={keepBoth}
      >
        {isFirst && offered !== inUse && (
          <Group>
            <ListRow
              title={`Use ${roster.edition}th-edition rules`}
              subtitle="For the whole app. Settings can change it back."
              checked={ruleset === offered}
              onPress={() => onChange({ ruleset: ruleset === offered ? null : offered })}
            />
          </Group>
        )}
      </RosterPreview>
    );
  });
}
