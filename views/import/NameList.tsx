import { type ReactNode, useState } from "react";
import { Button } from "../../components/Button";
import { Text } from "../../components/Text";
import { formatCount } from "../../utils/format";

const SHOWN_AT_FIRST = 8;
const SHOWN_BY_A_TAP = 200;

interface NameListProps<T> {
  /** The words before the names. */
  lead: string;
  items: readonly T[];
  nameOf: (item: T) => string;
}

/** A sentence of names, which may be thousands. */
export function NameList<T>({ lead, items, nameOf }: NameListProps<T>): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const unlisted = items.length - shown;
  return (
    <>
      <Text tone="muted">
        {`${lead} ${items.slice(0, shown).map(nameOf).join(", ")}`}
        {unlisted > 0 && ` and ${formatCount(unlisted)} more`}
      </Text>
      {unlisted > 0 && (
        <Button label="Show more names" onPress={() => setShown(shown + SHOWN_BY_A_TAP)} />
      )}
    </>
  );
}
