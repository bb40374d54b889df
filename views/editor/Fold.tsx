import type { ReactNode } from "react";
import { get, useFormState } from "react-hook-form";
import { View } from "react-native";
import { Group } from "../../components/Group";
import { ListRow } from "../../components/Rows";
import { layout } from "../../components/theme";
import { type Unfolded, useOpenOnError } from "./useUnfolded";

/** The summary of a card whose values can’t be read. */
export const NEEDS_CORRECTING = "Something here needs correcting";

interface FoldProps extends Unfolded {
  /** The path of what it holds. An error there opens it. */
  name: string;
  title: string;
  /** Shown while it is folded. */
  summary?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Fold(props: FoldProps): ReactNode {
  const { name, title, summary, open, onOpen, actions, children } = props;
  useOpenOnError(!!get(useFormState().errors, name), { open, onOpen });
  return (
    <View style={layout.stack}>
      <Group>
        <ListRow
          title={title}
          subtitle={open ? undefined : summary}
          leading={open ? "ChevronDown" : "ChevronRight"}
          expanded={open}
          onPress={() => onOpen(!open)}
          actions={actions}
        />
      </Group>
      {open && children}
    </View>
  );
}
