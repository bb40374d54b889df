import type { ReactNode } from "react";
import { Group } from "../../components/Group";
import { ListRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import type { Offer } from "../../transfer/armies/outcome";

interface RosterOffersProps {
  offers: Offer[];
  ticked?: string[];
  onChange: (ticked: string[]) => void;
}

export function RosterOffers({ offers, ticked = [], onChange }: RosterOffersProps): ReactNode {
  if (offers.length === 0) return null;
  const toggle = (id: string): void =>
    onChange(ticked.includes(id) ? ticked.filter((each) => each !== id) : [...ticked, id]);
  return (
    <>
      <Text tone="muted">Only if you tick it:</Text>
      <Group>
        {offers.map(({ id, title, reason }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={reason}
            subtitleLines={12}
            checked={ticked.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Group>
    </>
  );
}
