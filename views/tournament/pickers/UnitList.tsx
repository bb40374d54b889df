import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { isHeading } from "../../../analysis/armyLists";
import { type Purpose, kindFor } from "../../../analysis/game/candidates";
import type { Move } from "../../../analysis/game/moves";
import { filterBy, rankBy } from "../../../analysis/game/moves/picks";
import { sideShown } from "../../../analysis/game/sides";
import { describeYardstick, isPriced, yardstickOf } from "../../../analysis/game/yardstick";
import { Chip } from "../../../components/Chip";
import { GroupedList } from "../../../components/GroupedList";
import { TagFilter } from "../../../components/TagFilter";
import { SearchField } from "../../../components/TextField";
import { layout } from "../../../components/theme";
import type { Fielded, Ranking } from "../../../models/game";
import { hasMeleeWeapon } from "../../../models/profile";
import { play } from "../../../state/game";
import { selectTable } from "../../../state/game/selectors";
import { useAppDispatch, useAppSelector } from "../../../state/store";
import { tagsOf } from "../../../utils/search";
import { ArmyRow } from "../../profiles/ArmyRow";
import { NO_MATCH } from "../../profiles/useProfileSearch";
import { CandidateRow } from "./CandidateRow";
import { ListHeading } from "./ListHeading";
import { useCandidates } from "./useCandidates";

interface UnitListProps {
  purpose: Purpose;
  moveFor: (unit: Fielded, charging: boolean) => Move;
  onPicked?: () => void;
}

/** One side's units, each with what it would do on the table as it stands. */
export function UnitList({ purpose, moveFor, onPicked }: UnitListProps): ReactNode {
  const dispatch = useAppDispatch();
  const table = useAppSelector(selectTable);
  const kind = kindFor(purpose);
  const [query, setQuery] = useState("");
  const [charging, setCharging] = useState(false);
  const [withSpent, setWithSpent] = useState(false);
  const listed = useCandidates({ table, purpose, charging }, query, withSpent);
  const { opening, rows, offered, recent, hasForce, tag, canRank } = listed;
  const { ranking } = table.game;
  const priced = isPriced(opening, purpose, offered);
  const yardstick = yardstickOf(ranking, priced);
  const rankings: [Ranking, string][] = [
    ["points", priced ? "Most points" : "Most wounds"],
    ["wipe", "Likeliest wipe"],
  ];
  const choose = (unit: Fielded): void => {
    dispatch(play(moveFor(unit, charging)));
    onPicked?.();
  };
  return (
    <>
      <View style={[layout.gutter, layout.stack]}>
        <View style={layout.columns}>
          <SearchField
            label={`Search ${kind}s`}
            placeholder="Name or tag"
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <TagFilter
          tags={hasForce ? [] : tagsOf(offered)}
          chosen={tag}
          query={query}
          onChange={(chosen) => dispatch(play(filterBy(kind, chosen)))}
        >
          {listed.spent.size > 0 && (
            <Chip
              label={`Has attacked (${listed.spent.size})`}
              on={withSpent}
              onPress={() => setWithSpent(!withSpent)}
            />
          )}
          {canRank && (
            <>
              {rankings.map(([each, label]) => (
                <Chip
                  key={each}
                  label={label}
                  on={each === ranking}
                  onPress={() => dispatch(play(rankBy(each === ranking ? null : each)))}
                />
              ))}
              {purpose === "focus fire" &&
                table.game.phase === "shooting" &&
                offered.some(hasMeleeWeapon) && (
                  <Chip label="Then charge" on={charging} onPress={() => setCharging(!charging)} />
                )}
            </>
          )}
        </TagFilter>
        <ListHeading
          side={sideShown(table.game, kind)}
          figure={canRank && describeYardstick(yardstick, purpose)}
        />
      </View>
      <GroupedList
        items={rows ?? []}
        scrollKey={`${ranking} ${tag} ${query}`}
        emptyText={
          offered.length === 0
            ? `No ${kind}s yet.`
            : !rows
              ? "Ranking…"
              : query || listed.spent.size === 0
                ? NO_MATCH
                : "All have attacked."
        }
        isHeading={isHeading}
        renderRow={(entry) =>
          isHeading(entry) ? (
            <ArmyRow {...entry} />
          ) : (
            <CandidateRow
              table={purpose === "focus fire" ? table : opening}
              purpose={purpose}
              charging={charging}
              profile={entry}
              yardstick={yardstick}
              isRecent={recent.includes(entry.id)}
              namesArmy={listed.namesArmy(entry.id)}
              onPress={choose}
            />
          )
        }
      />
    </>
  );
}
