import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";
import { type RideProps, WithRide } from "../../components/convoy/WithRide";
import { Button, Card, EmptyState, Failure, List, Loading, Page, Pending, Row, toast } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useAttempt } from "../../hooks/useAttempt";
import { useLoaded } from "../../hooks/useLoaded";
import { useWords } from "../../hooks/useWords";

function RouteChoice({ ride }: RideProps): ReactNode {
  const { routes } = useServices();
  const { t, format } = useWords();
  const navigation = useNavigation();
  const saved = useLoaded(useCallback(() => routes.list(), [routes]));
  const { run, busy, problem } = useAttempt();
  async function attach(id: string): Promise<void> {
    await ride.route.attach(id);
    toast(t("convoy.route.attached"));
    navigation.goBack();
  }
  return (
    <Page list title={t("convoy.route.attach")} subtitle={t("convoy.route.attachHint")}>
      <List
        items={saved.value ?? []}
        keyOf={({ id }) => id}
        above={problem ? <Failure problem={problem} /> : busy && <Loading />}
        empty={
          saved.value ? (
            <EmptyState icon="trail-sign" title={t("convoy.route.none")} hint={t("convoy.route.noneHint")}>
              <Button
                label={t("route.title")}
                onPress={() => navigation.navigate("Tabs", { screen: "Routes" }, { pop: true })}
              />
            </EmptyState>
          ) : (
            <Pending {...saved} />
          )
        }
        show={({ id, name, distanceM }) => (
          <Card>
            <Row
              icon="trail-sign"
              tone="secondary"
              title={name}
              description={format.distance(distanceM)}
              onPress={() => run(() => attach(id))}
            />
          </Card>
        )}
      />
    </Page>
  );
}

export function AttachRouteScreen(): ReactNode {
  return <WithRide Content={RouteChoice} />;
}
