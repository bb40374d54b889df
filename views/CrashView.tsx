import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { Header } from "../components/Header";
import { Message } from "../components/Message";
import { Page, Screen } from "../components/Page";
import { preferencesReset } from "../state/events";
import { useAppDispatch } from "../state/store";
import { messageOf } from "../utils/format";
import { ConfirmedButton } from "./data/ConfirmedButton";
import { DeleteAllButton, ExportButton } from "./data/DataButtons";

export function CrashView({
  error,
  resetError,
}: {
  error: Error;
  resetError: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const reset = (): void => {
    dispatch(preferencesReset());
    resetError();
  };
  return (
    <Screen header={<Header />}>
      <Page>
        <Message
          icon="TriangleAlert"
          title="Something went wrong"
          text={`Your saved profiles are safe.\n${messageOf(error)}`}
        >
          <Button kind="primary" label="Try again" onPress={resetError} />
          <ExportButton label="Export profiles" />
          <ConfirmedButton
            icon="RotateCcw"
            label="Reset game and settings"
            message="This clears the current game, the simulation’s set-up and your settings. Your profiles stay."
            confirmLabel="Reset"
            onConfirm={reset}
          />
          <DeleteAllButton />
        </Message>
      </Page>
    </Screen>
  );
}
