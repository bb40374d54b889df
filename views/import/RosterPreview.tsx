import { type ReactNode, useState } from "react";
import { Button } from "../../components/Button";
import { Group, Section } from "../../components/Group";
import { Warning } from "../../components/Message";
import { ListRow } from "../../components/Rows";
import { TextField } from "../../components/TextField";
import { nameKey } from "../../models/names";
import { useAppSelector } from "../../state/store";
import { type Suggestion, named, storedArmy } from "../../transfer/armies/choices";
import { byUnit } from "../../transfer/armies/units";
import { describeUpdate, updateOf } from "../../transfer/armies/update";
import type { Roster } from "../../transfer/roster/types";
import { counted } from "../../utils/format";
import { formatPoints } from "../../utils/statLines";
import { InvalidRow } from "./InvalidRow";
import { RosterLeaders } from "./RosterLeaders";
import { RosterOffers } from "./RosterOffers";
import { RosterRules } from "./RosterRules";
import { RosterUnits } from "./RosterUnits";

const NO_PROFILES = { attackers: [], defenders: [] };

interface RosterPreviewProps {
  roster: Roster;
  choice: Suggestion;
  error?: string;
  /** Of several rosters, each starts with its units folded away. */
  position: number | null;
  onChange: (choice: Suggestion) => void;
  /** Asks for a name that no other army has. */
  onKeepBoth: () => void;
  /** Options that stand above the units. */
  children?: ReactNode;
}

export function RosterPreview(props: RosterPreviewProps): ReactNode {
  const { roster, choice, error, position, onChange, onKeepBoth, children } = props;
  const library = useAppSelector((state) => state.library);
  const [unfolded, setUnfolded] = useState(false);
  const offered = storedArmy(library, choice.name) ?? choice.likeArmy;
  const asUpdate = offered === null ? null : updateOf(named(roster, offered), library, choice);
  const update =
    (choice.updates && asUpdate) ||
    updateOf(roster, { ...NO_PROFILES, lessons: library.lessons }, choice);
  const listed = byUnit(roster);
  const units = counted(listed.size, "unit");
  const noted = new Set(roster.remarks.map(({ unit }) => unit)).size;
  const points = formatPoints(roster.points);

  return (
    <Section title={[points, units, `${roster.edition}th edition`].filter(Boolean).join(" · ")}>
      <TextField
        label={position === null ? "Army name" : `Name of army ${position}`}
        value={choice.name}
        error={error}
        // A player who types a name means a new army, and must not overwrite one unawares.
        onChangeText={(name) => onChange({ ...choice, name, updates: false, ticked: [] })}
      />
      {offered !== null && asUpdate && (
        <Group>
          <ListRow
            title="Add as a new army"
            subtitle={`You already have ${offered}. It stays.`}
            checked={!choice.updates}
            onPress={() => storedArmy(library, choice.name) !== null && onKeepBoth()}
          />
          <ListRow
            title={`Update ${offered}`}
            subtitle={`Units: ${describeUpdate(asUpdate)}. Only what the list changed will change.`}
            subtitleLines={4}
            checked={choice.updates}
            onPress={() => onChange({ ...choice, name: offered, updates: true, likeArmy: offered })}
          />
        </Group>
      )}
      {update.gone.length > 0 && (
        <Warning text={`Not in the list, and will be deleted: ${update.gone.join(", ")}`} />
      )}
      <RosterOffers
        offers={update.offers}
        ticked={choice.ticked}
        onChange={(ticked) => onChange({ ...choice, ticked })}
      />
      {children}
      <RosterRules rules={update.rules} updates={choice.updates} />
      <RosterLeaders
        leaders={update.leaders}
        leads={choice.leads}
        onChange={(leads) => onChange({ ...choice, leads })}
      />
      {roster.invalid.length > 0 && (
        <Group>
          {roster.invalid.map((unit, index) => (
            <InvalidRow
              key={index}
              {...unit}
              place={listed.has(nameKey(unit.name)) ? "in part" : "left out"}
            />
          ))}
        </Group>
      )}
      {unfolded || position === null ? (
        <RosterUnits update={update} updates={choice.updates} />
      ) : (
        <Button
          label={noted > 0 ? `Show ${units}, ${noted} with notes` : `Show ${units}`}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Section>
  );
}
