import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { Chip } from "../../components/Chip";
import { Labelled } from "../../components/TextField";
import { layout } from "../../components/theme";

/** Asks which stat line carries a weapon, where there are `carriers` to choose from. */
export function CarriedBy({ name, carriers }: { name: string; carriers: string[] }): ReactNode {
  const { field } = useController({ name });
  if (carriers.length === 0) return null;
  const value = field.value as number | null;
  const chosen = value !== null && value < carriers.length ? value : null;
  return (
    <Labelled label="Carried by">
      <View style={layout.wrap}>
        <Chip label="Any model" on={chosen === null} onPress={() => field.onChange(null)} />
        {carriers.map((carrier, line) => (
          <Chip
            key={line}
            label={carrier}
            on={chosen === line}
            onPress={() => field.onChange(line)}
          />
        ))}
      </View>
    </Labelled>
  );
}
