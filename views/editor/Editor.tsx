import { type ReactNode, type RefObject, useEffect, useState } from "react";
import { type FieldValues, FormProvider, useForm } from "react-hook-form";
import type { View } from "react-native";
import { giftsNote } from "../../analysis/roleWording";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Page";
import { Text } from "../../components/Text";
import { SPACE, layout } from "../../components/theme";
import { otherRoleOnSave } from "../../models/army";
import { sortByRole } from "../../models/army/effectRoles";
import { type Draft, type Kind, profilesOf } from "../../models/profile";
import { saveProfile } from "../../state/profiles";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { type EditorParams, EDITOR_OF, useAppNavigation } from "../routes";
import { ErrorAnchors, Reveal } from "./ErrorAnchor";
import { FormGuard } from "./FormGuard";
import { fingerprint, withAbilities } from "./formValues";
import { resolverFor } from "./resolverFor";
import { useErrorScroll } from "./useErrorScroll";
import { useKeyboardShown } from "./useKeyboardShown";

const OTHER_ROLE = {
  attacker: { kind: "defender", label: "Save and add its defence" },
  defender: { kind: "attacker", label: "Save and add its weapons" },
} as const;

interface EditorProps {
  kind: Kind;
  params: EditorParams;
  initialValues: () => FieldValues;
  /** A view at the very top of the scrolling content. */
  contentTop: RefObject<View | null>;
  scrollTo: (offset: number) => void;
  children: ReactNode;
}

/** The form around both editors: checking, saving, and going on to the unit's other role. */
export function Editor(props: EditorProps): ReactNode {
  const { kind, params, initialValues, contentTop, scrollTo, children } = props;
  const { id, otherRoleOf, gifts = [] } = params;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const library = useAppSelector((state) => state.library);
  const [resolver] = useState(() => resolverFor(library, kind, id));
  const [defaultValues] = useState(() => withAbilities(initialValues(), kind, gifts));
  const form = useForm({ resolver, defaultValues, shouldFocusError: false });
  const { anchors, showFirst } = useErrorScroll(contentTop, scrollTo);
  const [saved, setSaved] = useState<{ next?: EditorParams }>();
  const typing = useKeyboardShown();
  const other = OTHER_ROLE[kind];

  useEffect(() => {
    if (saved?.next) navigation.replace(EDITOR_OF[other.kind], saved.next);
    else if (saved) navigation.goBack();
  }, [saved, other, navigation]);

  const save = (goesOn: boolean): Promise<unknown> => {
    const store = async (draft: Draft): Promise<void> => {
      const existing = otherRoleOnSave(library, kind, { ...draft, id });
      const stored = profilesOf(library, kind).find((each) => each.id === id);
      // Effects for a role that doesn't exist yet need its stats, so its editor opens with them.
      const sorted = sortByRole(draft.abilities, kind, stored?.abilities);
      const handsOn = !existing && sorted.other.length > 0;
      const savedId = await dispatch(
        saveProfile(handsOn ? { ...draft, abilities: sorted.own } : draft, id),
      );
      if (savedId === null) return;
      const next = existing ? { id: existing.id } : { otherRoleOf: savedId, gifts: sorted.other };
      setSaved(goesOn || handsOn ? { next } : {});
    };
    return form.handleSubmit(store, () => showFirst())();
  };

  const header = (
    <>
      <Header title={`${id ? "Edit" : "New"} ${kind}`} onBack={navigation.goBack}>
        <Button kind="primary" label="Save" disabled={!!saved} onPress={() => save(false)} />
      </Header>
      {gifts.length > 0 && !typing && (
        <Text role="alert" numberOfLines={4} style={[layout.gutter, { paddingBottom: SPACE.sm }]}>
          {giftsNote(gifts, kind)}
        </Text>
      )}
    </>
  );
  const footer = !id && !otherRoleOf && !typing && (
    <Button label={other.label} disabled={!!saved} onPress={() => save(true)} />
  );
  return (
    <Screen header={header} footer={footer}>
      <FormProvider {...form}>
        <Reveal value={(view) => showFirst(new Set([view]))}>
          <ErrorAnchors value={anchors}>{children}</ErrorAnchors>
        </Reveal>
        <FormGuard
          fingerprint={(values) => fingerprint(kind, values)}
          saved={!!saved}
          startsChanged={gifts.length > 0}
        />
      </FormProvider>
    </Screen>
  );
}
