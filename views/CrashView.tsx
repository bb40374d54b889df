import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { Header } from "../components/Header";
import { Message } from "../components/Message";
import { Page, Screen } from "../components/Page";
import { exportProfiles } from "../state/data";
import { useAppDispatch } from "../state/store";
import { messageOf } from "../utils/format";

export function CrashView({
  error,
  resetError,
}: {
  error: Error;
  resetError: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Screen header={<Header />}>
      <Page>
        <Message
          icon="TriangleAlert"
          title="Something went wrong"
          text={`Your saved profiles are safe.\n${messageOf(error)}`}
        >
          <Button kind="primary" label="Try again" onPress={resetError} />
          <Button icon="Share" label="Export profiles" onPress={() => dispatch(exportProfiles())} />
        </Message>
      </Page>
    </Screen>
  );
}
