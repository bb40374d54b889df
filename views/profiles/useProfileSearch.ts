import { useState } from "react";
import { unitsOf } from "../../models/army";
import { type Kind, profilesOf } from "../../models/profile";
import { useAppSelector } from "../../state/store";
import { findProfiles, tagsOf } from "../../utils/search";

export const NO_MATCH = "Nothing matches. Try another search or tag.";

export function useProfileSearch(kind: Kind, tag: string | null) {
  const all = useAppSelector((state) => profilesOf(state.library, kind));
  const hasArmies = useAppSelector((state) => unitsOf(state.library).armies.length > 0);
  const [query, setQuery] = useState("");
  const found = findProfiles(all, query, tag);
  const field = {
    label: `Search ${kind}s`,
    placeholder: hasArmies ? "Name, army or tag" : "Name or tag",
    value: query,
    onChangeText: setQuery,
  };
  return { all, found, tags: tagsOf(all), query, field };
}
