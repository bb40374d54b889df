import { type ReactNode, useEffect, useState } from "react";
import { ActivityIndicator, Platform } from "react-native";
import { Button } from "../components/Button";
import { Header } from "../components/Header";
import { Message } from "../components/Message";
import { Page, Screen } from "../components/Page";
import { layout } from "../components/theme";
import { reasonOf } from "../state/notice";
import { loadStoredData } from "../state/persistence";
import { useAppDispatch } from "../state/store";
import { DeleteAllButton, ExportButton } from "./data/DataButtons";

const IN_BROWSER = Platform.OS === "web";
const SECOND_TAB = "If the app is open in another tab, close that one and reload.\n";

/** Shows its children once the stored data is loaded. */
export function StartUp({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<"loading" | "ready" | { problem: string }>("loading");

  useEffect(() => {
    if (status !== "loading") return;
    dispatch(loadStoredData()).then(
      () => setStatus("ready"),
      (error: unknown) => setStatus({ problem: reasonOf(error) }),
    );
  }, [status, dispatch]);

  if (status === "ready") return children;
  if (status === "loading") return <ActivityIndicator aria-label="Loading" style={layout.fill} />;
  return (
    <Screen header={<Header />}>
      <Page>
        <Message
          icon="TriangleAlert"
          title="Your data could not be opened"
          text={`It has been left as it was.\n${IN_BROWSER ? SECOND_TAB : ""}\n${status.problem}`}
        >
          <Button
            kind="primary"
            label={IN_BROWSER ? "Reload" : "Try again"}
            onPress={() => (IN_BROWSER ? location.reload() : setStatus("loading"))}
          />
          <ExportButton label="Export profiles" />
          <DeleteAllButton />
        </Message>
      </Page>
    </Screen>
  );
}
