import { useState } from "react";
import { type FieldValues, useFieldArray, useFormContext } from "react-hook-form";
import { undoable } from "../../state/notice";
import { useAppDispatch } from "../../state/store";
import type { Unfolded } from "./useUnfolded";

export interface Card extends Unfolded {
  /** The path of its values. */
  name: string;
  index: number;
  /** For its first field, which takes the keyboard once when the card is added. */
  focus: { autoFocus: boolean; onFocus: () => void };
  onRemove: (title: string) => void;
}

interface Cards {
  items: { id: string }[];
  cardAt: (index: number, id: string) => Card;
  /** Folds the others. */
  add: (values: FieldValues) => void;
  move: (from: number, to: number) => void;
  /** The new cards are folded. */
  replace: (values: FieldValues[]) => void;
}

/** A list of folding cards. Their state is kept here, since a drag mounts them anew. */
export function useCards(
  name: string,
  startsOpen: (index: number, count: number) => boolean,
): Cards {
  const { fields, append, insert, move, remove, replace } = useFieldArray({ name });
  const { getValues } = useFormContext();
  const dispatch = useAppDispatch();
  const ids = fields.map(({ id }) => id);
  // Cards that come later are open, unless they took the place of all the others.
  const [folded, setFolded] = useState(() => ids.filter((_, at) => !startsOpen(at, ids.length)));
  const [isReplaced, setIsReplaced] = useState(false);
  if (isReplaced) {
    setFolded(ids);
    setIsReplaced(false);
  }
  const [focusAt, setFocusAt] = useState<number>();

  const cardAt = (index: number, id: string): Card => ({
    name: `${name}.${index}`,
    index,
    open: !folded.includes(id),
    onOpen: (open) => setFolded((was) => (open ? was.filter((each) => each !== id) : [...was, id])),
    focus: { autoFocus: index === focusAt, onFocus: () => setFocusAt(undefined) },
    onRemove: (title) => {
      const values: unknown = getValues(`${name}.${index}`);
      remove(index);
      dispatch(undoable(`Removed ${title}`, () => insert(index, values, { shouldFocus: false })));
    },
  });
  const add = (values: FieldValues): void => {
    setFolded(ids);
    setFocusAt(ids.length);
    append(values, { shouldFocus: false });
  };
  const replaceAll = (values: FieldValues[]): void => {
    replace(values);
    setFocusAt(undefined);
    setIsReplaced(true);
  };
  return { items: fields, cardAt, add, move, replace: replaceAll };
}
