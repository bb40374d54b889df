import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Warning } from "../../components/Message";
import { Progress } from "../../components/Progress";
import { layout } from "../../components/theme";
import { LIMITS } from "../../models/limits";
import { cancelRun, selectCanRun, selectIsCurrent, startRun } from "../../state/run";
import { selectPairs } from "../../state/simulationSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { formatCount } from "../../utils/format";

export function RunBar(): ReactNode {
  const dispatch = useAppDispatch();
  const { running, progress } = useAppSelector((state) => state.run);
  const pairs = useAppSelector(selectPairs);
  const canRun = useAppSelector(selectCanRun);
  const current = useAppSelector(selectIsCurrent);

  if (progress !== null) {
    return (
      <View style={layout.row}>
        <View style={layout.fill}>
          <Progress label="Simulating" share={progress} />
        </View>
        <Button label="Cancel" onPress={() => dispatch(cancelRun())} />
      </View>
    );
  }
  return (
    <>
      {pairs > LIMITS.pairs && (
        <Warning
          text={`That is ${formatCount(pairs)} pairs, and a run takes up to ${formatCount(LIMITS.pairs)}. Remove some profiles.`}
        />
      )}
      {!current && <Warning text="Out of date: the inputs have changed." />}
      <Button
        kind="primary"
        icon="Play"
        label="Run"
        disabled={running === "asked" || !canRun}
        onPress={() => dispatch(startRun())}
      />
    </>
  );
}
