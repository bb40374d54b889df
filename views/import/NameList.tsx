import { type ReactNode, useState } from "react";
import { Button } from "../../components/Button";
import { Group } from "../../components/Group";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { formatCount } from "../../utils/format";

const SHOWN_AT_FIRST = 5;
const SHOWN_BY_A_TAP = 100;

interface NameListProps<T> {
  /** The words above the names. */
  lead: string;
  items: readonly T[];
  renderName: (item: T) => ReactNode;
}

/** The first few of what may be thousands of names, and more on request. */
export function NameList<T>({ lead, items, renderName }: NameListProps<T>): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const next = Math.min(items.length - shown, SHOWN_BY_A_TAP);
  return (
    <>
      <Text tone="muted">{lead}</Text>
      <Group>
        {items.slice(0, shown).map((item, index) => (
          <Text key={index} style={layout.padded}>
            {renderName(item)}
          </Text>
        ))}
      </Group>
      {next > 0 && (
        <Button label={`Show ${formatCount(next)} more`} onPress={() => setShown(shown + next)} />
      )}
    </>
  );
}
