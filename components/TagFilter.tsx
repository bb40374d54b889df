import type { ReactNode } from "react";
import { fold } from "../utils/search";
import { Chip, ChipStrip } from "./Chip";

const MOST_CHIPS = 60;

interface TagFilterProps {
  tags: string[];
  chosen: string | null;
  onChange: (tag: string | null) => void;
  /** Only tags that match the search show, so that any of hundreds can be reached. */
  query: string;
  /** Chips before the tags. */
  children?: ReactNode;
}

export function TagFilter({ tags, chosen, onChange, query, children }: TagFilterProps): ReactNode {
  const typed = fold(query.trim());
  const matching = typed ? tags.filter((tag) => fold(tag).includes(typed)) : tags;
  const others = matching.filter((tag) => tag !== chosen).slice(0, MOST_CHIPS);
  const shown = chosen === null ? others : [chosen, ...others];
  if (shown.length === 0 && !children) return null;
  return (
    // The key scrolls the strip back to its start, where the chosen tag stands.
    <ChipStrip key={chosen}>
      {children}
      {shown.map((tag) => (
        <Chip
          key={tag}
          label={tag}
          on={tag === chosen}
          onPress={() => onChange(tag === chosen ? null : tag)}
        />
      ))}
    </ChipStrip>
  );
}
