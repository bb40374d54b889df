import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { missingKeywordsNote } from "../../analysis/missingKeywords";
import { Text } from "../../components/Text";
import { useAppSelector } from "../../state/store";

/** No error, since the profile with the keyword may come later. */
export function KeywordNote({ tests }: { tests: string[] }): ReactNode {
  const unsaved = useWatch({ name: "keywords" }) as string[] | undefined;
  const note = useAppSelector(({ library }) => missingKeywordsNote(tests, library, unsaved));
  return (
    note !== "" && (
      <Text size="caption" tone="accentText">
        {note}
      </Text>
    )
  );
}
