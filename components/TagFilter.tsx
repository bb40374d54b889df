import { type ReactNode, useDeferredValue } from "react";
import { fold } from "../utils/search";
import { Chip, ChipStrip } from "./Chip";

const MOST_CHIPS = 60;
const DRAWN_AT_ONCE = 4;

interface TagFilterProps {
  tags: string[];
  chosen: string | null;
  onChange: (tag: string | null) => void;
  /** Only tags that match the search show, so that any of hundreds can be reached. */
  query: string;
  /** Chips before the tags. */
  children?: ReactNode;
}

interface TagChipProps extends Pick<TagFilterProps, "onChange"> {
  tag: string;
  on: boolean;
}

function TagChip({ tag, on, onChange }: TagChipProps): ReactNode {
  return <Chip label={tag} on={on} onPress={() => onChange(on ? null : tag)} />;
}

export function TagFilter({ tags, chosen, onChange, query, children }: TagFilterProps): ReactNode {
  const typed = fold(query.trim());
  const matching = typed ? tags.filter((tag) => fold(tag).includes(typed)) : tags;
  const others = matching.filter((tag) => tag !== chosen).slice(0, MOST_CHIPS);
  const shown = chosen === null ? others : [chosen, ...others];
  // Chips beyond the screen's edge wait until the list under them is drawn.
  const settled = useDeferredValue(shown, []);
  const drawn = shown.filter((tag, at) => at < DRAWN_AT_ONCE || settled.includes(tag));
  if (shown.length === 0 && !children) return null;
  return (
    // The key scrolls the strip back to its start, where the chosen tag stands.
    <ChipStrip key={chosen}>
      {children}
      {drawn.map((tag) => (
        <TagChip key={tag} tag={tag} on={tag === chosen} onChange={onChange} />
      ))}
    </ChipStrip>
  );
}
