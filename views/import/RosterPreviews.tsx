import type { ReactNode } from "react";
import { Group } from "../../components/Group";
import { ListRow } from "../../components/Rows";
import type { PickedImport } from "../../state/data";
import { useAppSelector } from "../../state/store";
import { type Suggestion, unusedName } from "../../transfer/armies/choices";
import { RosterPreview } from "./RosterPreview";

export interface RosterChoices {
  armies: Suggestion[];
  useEleventh: boolean;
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
  const ruleset = useAppSelector((state) => state.settings.ruleset);
  const { armies, useEleventh } = choices;
  const firstEleventh = file.rosters.findIndex(({ edition }) => edition === 11);

  return file.rosters.map((roster, index) => {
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
        {index === firstEleventh && ruleset !== "eleventh" && (
          <Group>
            <ListRow
              title="Use 11th-edition rules"
              subtitle="For the whole app. Settings can change it back."
              checked={useEleventh}
              onPress={() => onChange({ useEleventh: !useEleventh })}
            />
          </Group>
        )}
      </RosterPreview>
    );
  });
}
