import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { ScrollView, StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useSteps } from "../../hooks/useSteps";
import { useWords } from "../../hooks/useWords";
import { Button, EmptyState } from "../ui";

function WayBack({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.middle}>
      <EmptyState icon="construct" title={t("crashes.title")} hint={t("crashes.hint")}>
        {navigation.canGoBack() && (
          <Button large icon="arrow-back" label={t("common.back")} onPress={navigation.goBack} />
        )}
        <Button large kind="quiet" icon="refresh" label={t("common.retry")} onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollView>
  );
}

function ScreenGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={WayBack} onError={useServices().reportCrash}>
      {useSteps(1) ? children : <View aria-busy />}
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`: a screen opens in a task of its own, and takes down only itself if it throws. */
export function guarded({ children }: { children: ReactNode }): ReactElement {
  return <ScreenGuard>{children}</ScreenGuard>;
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: "center" } });
