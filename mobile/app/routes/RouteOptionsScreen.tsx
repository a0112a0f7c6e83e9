import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { DIFFICULTIES, type Difficulty } from "@twotrack/core/routing/difficulty";
import { type ReactNode, useState } from "react";
import { Card, Dialog, Page, Row, Segmented, ToggleRow } from "../../components/ui";
import { Calendar } from "../../components/ui/Calendar";
import { VehicleRow } from "../../components/vehicles/VehicleRow";
import { useServices } from "../../contexts/ServicesContext";
import { useProfile } from "../../hooks/useProfile";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { dayText } from "../../services/base/day";

const STEPS = Object.fromEntries(DIFFICULTIES.map((step) => [step, String(step)]));

function WhoAndWhen(): ReactNode {
  const { trip, vehicles } = useServices();
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { date } = useProfile();
  const [picking, setPicking] = useState(false);
  return (
    <Card>
      <VehicleRow vehicle={useWatch(vehicles, () => vehicles.active)} onPress={() => navigation.navigate("Vehicles")} />
      <Row
        icon="calendar"
        tone="secondary"
        title={dayText(date, format)}
        description={t("planner.dateHint")}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Dialog title={t("planner.date")} onClose={() => setPicking(false)}>
          <Calendar
            value={date}
            earliest={trip.today()}
            onChange={(day) => trip.change({ date: day }).finally(() => setPicking(false))}
          />
        </Dialog>
      )}
    </Card>
  );
}

function WayChoices(): ReactNode {
  const { trip } = useServices();
  const { t } = useWords();
  const { prefer, maxDifficulty, avoidFords, avoidProtected } = useWatch(trip);
  return (
    <>
      <Card>
        <Row icon="git-branch" title={t("planner.prefer")} description={t(`planner.preferenceHints.${prefer}`)} />
        <Segmented
          label={t("planner.prefer")}
          options={t("planner.preferences", { returnObjects: true })}
          value={prefer}
          onChange={(chosen) => trip.change({ prefer: chosen })}
        />
      </Card>
      <Card>
        <Row
          icon="speedometer"
          tone="warning"
          title={`${t("planner.hardest")}: ${t("check.difficulties", { returnObjects: true })[maxDifficulty]}`}
          description={t("planner.hardestHint")}
        />
        <Segmented
          label={t("planner.hardest")}
          options={STEPS}
          value={String(maxDifficulty)}
          onChange={(step) => trip.change({ maxDifficulty: Number(step) as Difficulty })}
        />
      </Card>
      <Card>
        <ToggleRow
          icon="water"
          title={t("planner.avoidFords")}
          value={avoidFords}
          onChange={(avoid) => trip.change({ avoidFords: avoid })}
        />
        <ToggleRow
          icon="leaf"
          tone="success"
          title={t("planner.avoidProtected")}
          value={avoidProtected}
          onChange={(avoid) => trip.change({ avoidProtected: avoid })}
        />
      </Card>
    </>
  );
}

export function RouteOptionsScreen({ route }: StaticScreenProps<{ planning: boolean }>): ReactNode {
  const { t } = useWords();
  return (
    <Page title={t("planner.options")} subtitle={t("planner.optionsHint")}>
      <WhoAndWhen />
      {route.params.planning && <WayChoices />}
    </Page>
  );
}
