import { distanceToM, routeOf } from "@twotrack/core/guidance/journey";
import { memo, type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useClimbAhead } from "../../hooks/useClimbAhead";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { Guidance, Guide } from "../../services/guide/guide";
import { usePanel } from "../map/Panel";
import { HeightChart } from "../routes/HeightChart";
import { Button, type ButtonProps, layout, RoundButton, Row, Stats } from "../ui";

/** A waypoint this near has been reached. */
const REACHED_M = 20;
const UNKNOWN = "—";
const HIDDEN_EVERY_M = 500;

const ClimbChart = memo(HeightChart);

function NextStops({ guidance }: { guidance: Guidance }): ReactNode {
  const { t, format } = useWords();
  const stops = useWatch(useServices().guide, (state) => state.stops);
  const { state, outlook } = routeOf(guidance);
  const { alongM } = state.progress;
  const stop = stops.find((one) => one.alongM > alongM + REACHED_M);
  const fuel = outlook?.fuel.find(({ atM }) => atM > alongM);
  const away = (routeM: number): string => format.distance(distanceToM(guidance, routeM), 10);
  return (
    <>
      {stop && (
        <Row
          icon="location"
          tone="secondary"
          title={t("guide.nextWaypoint", { distance: away(stop.alongM) })}
          description={stop.name ?? t("guide.waypoint", { number: stop.number })}
        />
      )}
      {fuel ? (
        <Row
          icon="poi-fuel"
          tone="warning"
          title={t("guide.nextFuel", { distance: away(fuel.atM) })}
          description={[fuel.name, t("guide.offRoute", { distance: format.distance(fuel.offM, 10) })]
            .filter(Boolean)
            .join(" · ")}
        />
      ) : (
        outlook && <Row icon="poi-fuel" tone="warning" title={t("guide.noFuel")} description={t("guide.noFuelHint")} />
      )}
    </>
  );
}

/** Closes the panel, so that the driver sees what the action does to the route. */
function RouteChange({ act, ...button }: ButtonProps & { act: () => Promise<void> }): ReactNode {
  const { close } = usePanel();
  function press(): Promise<void> {
    close();
    return act();
  }
  return <Button large {...button} onPress={press} />;
}

const Details = memo(function Details({ guidance, tripM }: { guidance: Guidance; tripM: number }): ReactNode {
  const { guide } = useServices();
  const { t, format } = useWords();
  const { relief, ascentM } = useClimbAhead(guidance);
  const { arrived, joinedAtM, offSince } = guidance.state;
  const detour =
    joinedAtM !== null && offSince === null ? (
      <RouteChange icon="hand-left" label={t("guide.detours.blocked")} act={() => guide.detour("blocked")} />
    ) : (
      <RouteChange icon="return-up-back" label={t("guide.detours.nearest")} act={() => guide.detour("back")} />
    );
  return (
    <>
      {!arrived && detour}
      <View style={[layout.row, { gap: 8 }]}>
        <View style={layout.fill}>
          <Stats
            stats={[
              {
                icon: "trending-up",
                tone: "success",
                label: t("guide.climbAhead"),
                value: ascentM === null ? UNKNOWN : format.height(ascentM),
              },
              { icon: "stopwatch", label: t("guide.trip"), value: format.distance(tripM, 10) },
            ]}
          />
        </View>
        <RoundButton kind="inset" large icon="refresh" label={t("guide.resetTrip")} onPress={() => guide.resetTrip()} />
      </View>
      {!arrived && (
        <>
          <ClimbChart geometry={relief} />
          <NextStops guidance={guidance} />
          <RouteChange kind="quiet" icon="flag" label={t("guide.detours.start")} act={() => guide.detour("start")} />
          <RouteChange kind="quiet" icon="swap-vertical" label={t("guide.reverse")} act={() => guide.reverse()} />
        </>
      )}
    </>
  );
});

/** Changes with the buttons, and often enough that the figures are about right as the panel comes up. */
function outline({ guidance, tripM }: Guide["state"]): string {
  const { arrived, joinedAtM, offSince } = guidance?.state ?? {};
  return [arrived, joinedAtM, offSince, Math.floor(tripM / HIDDEN_EVERY_M)].join();
}

/** Follows every fix only while the panel is open. */
export function TripDetails(): ReactNode {
  const { guide } = useServices();
  const { isOpen } = usePanel();
  useWatch(guide, (status) => (isOpen ? status : outline(status)));
  const { guidance, tripM } = useDeferredValue(guide.state);
  return guidance && <Details guidance={guidance} tripM={tripM} />;
}
