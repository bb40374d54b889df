import { type ReactNode, Fragment, useState } from "react";
import { NumberStrip } from "../../../components/NumberStrip";
import { Text } from "../../../components/Text";
import { whatIsLeft, woundsLostWith, woundsOnHurtModel } from "../../../models/army";
import type { Fielded } from "../../../models/game";

interface CasualtiesProps {
  fielded: Fielded;
  onChange: (woundsLost: number[]) => void;
  onDone: () => void;
}

/** For each stat line, a strip of the models left and one of the wounds left on its hurt model. */
export function Casualties({ fielded, onChange, onDone }: CasualtiesProps): ReactNode {
  const { lines } = whatIsLeft(fielded.unit, fielded.overlay);
  const [askedAt, setAskedAt] = useState<number | null>(null);

  const leave = (at: number, models: number, onHurtModel: number): void => {
    const lost = lines.map((line, other) =>
      other === at ? woundsLostWith(line, models, onHurtModel) : line.woundsLost,
    );
    onChange(lost);
  };
  const setWounds = (at: number, wounds: number): void => {
    leave(at, wounds === 0 ? 0 : Math.max(1, lines[at].modelsLeft), wounds);
    onDone();
  };
  // The hurt model may be among the dead or not, so it keeps its wounds and the player is asked.
  const setModels = (at: number, models: number): void => {
    const line = lines[at];
    const wounds = woundsOnHurtModel(line);
    leave(at, models, wounds);
    if (models > 0 && models < line.modelsLeft && wounds < line.woundsPerModel) setAskedAt(at);
    else onDone();
  };

  return lines.map((line, at) => {
    const { name, models, woundsPerModel, modelsLeft } = line;
    const titled = (what: string): string =>
      lines.length > 1 ? `${name}: ${what.toLowerCase()}` : what;
    return (
      <Fragment key={at}>
        {(models > 1 || woundsPerModel === 1) && (
          <NumberStrip
            label={titled("Models left")}
            range={{ min: 0, max: models }}
            value={modelsLeft}
            onChange={(count) => setModels(at, count)}
          />
        )}
        {woundsPerModel > 1 && (models === 1 || modelsLeft > 0) && (
          <NumberStrip
            label={titled(models > 1 ? "Wounds left on the hurt model" : "Wounds left")}
            range={{ min: models > 1 ? 1 : 0, max: woundsPerModel }}
            value={modelsLeft > 0 ? woundsOnHurtModel(line) : 0}
            onChange={(wounds) => setWounds(at, wounds)}
          />
        )}
        {askedAt === at && (
          <Text role="alert" bold tone="accentText">
            {`Is a model still hurt? If none is, tap ${woundsPerModel}.`}
          </Text>
        )}
      </Fragment>
    );
  });
}
