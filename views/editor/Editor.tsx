import { zodResolver } from "@hookform/resolvers/zod";
import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, type RefObject, useEffect, useRef, useState } from "react";
import { type FieldValues, FormProvider, useForm } from "react-hook-form";
import { Keyboard, type View } from "react-native";
import type { z } from "zod";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Page";
import { type Draft, type Kind, schemaWithFreeName } from "../../models/profile";
import { saveProfile } from "../../state/profiles";
import { takenNames } from "../../state/selectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { useAppNavigation } from "../routes";
import { ErrorAnchors, offsetOfFirst } from "./ErrorAnchor";

// Long enough for folds that hold an error to open and be laid out.
const UNFOLD_MS = 120;

interface EditorProps {
  kind: Kind;
  /** Of the profile being edited; absent for a new one. */
  id?: string;
  initialValues: FieldValues;
  /** A view at the very top of the scrolling content. */
  contentTop: RefObject<View | null>;
  scrollTo: (offset: number) => void;
  children: ReactNode;
}

/** The form around both editors: checking, saving, and asking before changes are dropped. */
export function Editor({
  kind,
  id,
  initialValues,
  contentTop,
  scrollTo,
  children,
}: EditorProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const library = useAppSelector((state) => state.library);
  const [resolver] = useState(() => {
    const schema = schemaWithFreeName(kind, takenNames(library, kind, id));
    return zodResolver(schema as z.ZodType<Draft, FieldValues>);
  });
  const form = useForm({ resolver, defaultValues: initialValues, shouldFocusError: false });
  const [anchors] = useState(() => new Set<View>());
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const [saved, setSaved] = useState(false);
  const scrollTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  usePreventRemove(form.formState.isDirty && !saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (saved) navigation.goBack();
    return () => clearTimeout(scrollTimer.current);
  }, [saved, navigation]);

  const showFirstError = (): void => {
    Keyboard.dismiss();
    scrollTimer.current = setTimeout(() => {
      if (contentTop.current) void offsetOfFirst(anchors, contentTop.current).then(scrollTo);
    }, UNFOLD_MS);
  };
  const store = async (draft: Draft): Promise<void> =>
    setSaved((await dispatch(saveProfile(draft, id))) !== null);
  const save = (): Promise<unknown> => form.handleSubmit(store, showFirstError)();

  const header = (
    <Header title={`${id ? "Edit" : "New"} ${kind}`} onBack={navigation.goBack}>
      <Button kind="primary" label="Save" disabled={saved} onPress={save} />
    </Header>
  );
  return (
    <Screen header={header}>
      <FormProvider {...form}>
        <ErrorAnchors value={anchors}>{children}</ErrorAnchors>
      </FormProvider>
      {leaving && (
        <ConfirmDialog
          title="Discard your changes?"
          message="They have not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
