import type { ReactNode } from "react";
import { IconButton } from "../../components/Button";
import type { Kind } from "../../models/profile";
import { EDITOR_OF, useAppNavigation } from "../routes";

export function AddButtons({ kind, onAdd }: { kind: Kind; onAdd: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const importFile = (): void => {
    onAdd();
    navigation.navigate("Import");
  };
  const create = (): void => {
    onAdd();
    navigation.navigate(EDITOR_OF[kind], {});
  };
  return (
    <>
      <IconButton kind="plain" icon="Download" label="Import" onPress={importFile} />
      <IconButton kind="primary" icon="Plus" label={`New ${kind}`} onPress={create} />
    </>
  );
}
