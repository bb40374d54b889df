import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, type RefObject, useEffect, useRef, useState } from "react";
import { type FieldValues, FormProvider, type Resolver, useForm } from "react-hook-form";
import { Keyboard, type View } from "react-native";
import type { z } from "zod";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Page";
import { byProfileKey, profileKey } from "../../models/names";
import {
  type Draft,
  type Kind,
  type Library,
  schemaWithFreeName,
  profilesOf,
} from "../../models/profile";
import { saveProfile } from "../../state/profiles";
import { takenNames } from "../../state/selectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { EDITOR_OF, type EditorParams, useAppNavigation } from "../routes";
import { ErrorAnchors, Reveal, offsetOfFirst } from "./ErrorAnchor";
import { FormGuard } from "./FormGuard";
import { toSchemaInput } from "./formValues";
import { useKeyboardShown } from "./useKeyboardShown";

// Long enough for folds that hold an error to open and be laid out.
const UNFOLD_MS = 120;

const OTHER_ROLE = {
  attacker: { kind: "defender", label: "Save and add its defence" },
  defender: { kind: "attacker", label: "Save and add its weapons" },
} as const;

function resolverFor(
  library: Library,
  kind: Kind,
  id?: string,
): Resolver<FieldValues, unknown, Draft> {
  return (values, context, options) => {
    const schema = schemaWithFreeName(
      kind,
      takenNames(library, kind, values.army as string | null, id),
    );
    const resolve = zodResolver(schema as z.ZodType<Draft, FieldValues>);
    return resolve(toSchemaInput(values), context, options);
  };
}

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
  const { id, otherRoleOf } = params;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const library = useAppSelector((state) => state.library);
  const [resolver] = useState(() => resolverFor(library, kind, id));
  const [defaultValues] = useState(initialValues);
  const form = useForm({ resolver, defaultValues, shouldFocusError: false });
  const [anchors] = useState(() => new Set<View>());
  const [saved, setSaved] = useState<{ next?: EditorParams }>();
  const scrollTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const typing = useKeyboardShown();
  const other = OTHER_ROLE[kind];

  useEffect(() => {
    if (saved?.next) navigation.replace(EDITOR_OF[other.kind], saved.next);
    else if (saved) navigation.goBack();
    return () => clearTimeout(scrollTimer.current);
  }, [saved, other, navigation]);

  const showFirst = (views: Set<View>): void => {
    Keyboard.dismiss();
    scrollTimer.current = setTimeout(() => {
      if (contentTop.current) void offsetOfFirst(views, contentTop.current).then(scrollTo);
    }, UNFOLD_MS);
  };
  const save = (goesOn: boolean): Promise<unknown> => {
    const store = async (draft: Draft): Promise<void> => {
      const savedId = await dispatch(saveProfile(draft, id));
      if (savedId === null) return;
      const existing = byProfileKey(profilesOf(library, other.kind)).get(profileKey(draft));
      const next = existing ? { id: existing.id } : { otherRoleOf: savedId };
      setSaved(goesOn ? { next } : {});
    };
    return form.handleSubmit(store, () => showFirst(anchors))();
  };

  const header = (
    <Header title={`${id ? "Edit" : "New"} ${kind}`} onBack={navigation.goBack}>
      <Button kind="primary" label="Save" disabled={!!saved} onPress={() => save(false)} />
    </Header>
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
        <FormGuard kind={kind} saved={!!saved} />
      </FormProvider>
    </Screen>
  );
}
