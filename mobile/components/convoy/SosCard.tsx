import { placeOf } from "@twotrack/core/convoy/presence";
import { bearing, distanceM, type LatLon } from "@twotrack/core/geo/point";
import { type ComponentProps, type ReactNode, useState } from "react";
import { Platform, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useAttempt } from "../../hooks/useAttempt";
import { useRide } from "../../hooks/useRide";
import { useRouteToThem } from "../../hooks/useRouteToThem";
import { useWatch, useWatchIfAny } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { ageText } from "../../services/base/age";
import type { Wording } from "../../services/base/words";
import type { Alert } from "../../services/convoy/sos";
import { compassPoint } from "../../services/guide/phrases";
import { Button, Card, Failure, Label, Notice } from "../ui";
import { Columns } from "../ui/Columns";

export function deliveryOf(
  { t, explain }: Wording,
  { refusal, delivered, seenBy }: Alert,
): ComponentProps<typeof Notice> {
  if (refusal) return { icon: "alert-circle", tone: "danger", title: t("convoy.sos.refused"), text: explain(refusal) };
  if (!delivered)
    return { icon: "cloud-offline", tone: "warning", title: t("convoy.sos.unsent"), text: t("convoy.sos.unsentHint") };
  return seenBy === 0
    ? { icon: "cloud-done", title: t("convoy.sos.delivered"), text: t("convoy.sos.deliveredHint") }
    : {
        icon: "eye",
        tone: "success",
        title: t("convoy.sos.seenBy", { count: seenBy }),
        text: t("convoy.sos.seenHint"),
      };
}

/** Asks in place, because the app's dialogs lie under the alarm. */
function Resolve({ onResolve }: { onResolve: () => unknown }): ReactNode {
  const { t } = useWords();
  const [asking, setAsking] = useState(false);
  if (!asking)
    return (
      <Button kind="quiet" icon="checkmark-done" label={t("convoy.sos.resolve")} onPress={() => setAsking(true)} />
    );
  return (
    <>
      <Label centred>{t("convoy.sos.resolveHint")}</Label>
      <Button label={t("convoy.sos.resolveYes")} onPress={onResolve} />
      <Button kind="quiet" label={t("common.cancel")} onPress={() => setAsking(false)} />
    </>
  );
}

/** Any nearer, and the direction is only the receivers' error. */
const BESIDE_M = 15;

function Whereabouts({ place }: { place: LatLon }): ReactNode {
  const wording = useWords();
  const { fix } = useWatch(useServices().locator);
  if (!fix) return null;
  const metres = distanceM(fix, place);
  const distance = wording.format.distance(metres, 10);
  return (
    <Label kind="heading" centred>
      {metres < BESIDE_M
        ? wording.t("convoy.sos.beside")
        : wording.t("convoy.sos.away", { distance, direction: compassPoint(wording, bearing(fix, place)) })}
    </Label>
  );
}

export function SosCard({ alert }: { alert: Alert }): ReactNode {
  const { sos, device } = useServices();
  const wording = useWords();
  const ride = useRide();
  const routeToThem = useRouteToThem();
  const { run, busy, problem } = useAttempt();

  const { t, format } = wording;
  const { senderName: name, mine } = alert;
  const place = placeOf(alert.lat, alert.lon);
  const position = place ? format.coordinates(place) : t("convoy.sos.noPosition");
  const ageAt = (now: number): string => ageText(wording, now - alert.sentAt + alert.positionAgeS * 1000);
  const age = useWatchIfAny(ride?.roster, ({ now }) => ageAt(now)) ?? ageAt(device.clock.now());
  const convoy = useWatchIfAny(ride?.roster, (state) => state.convoy);
  const number = convoy?.emergencyNumber ?? alert.emergencyNumber ?? "";
  const sms = `sms:${number}${Platform.OS === "ios" ? "&" : "?"}body=${encodeURIComponent(t("convoy.sos.smsText", { name, position, age }))}`;

  const facts = (
    <>
      <Label kind="title" tone="danger" role="heading" centred>
        {mine ? t("convoy.sos.mine") : t("convoy.sos.from", { name })}
      </Label>
      {mine && <Notice {...deliveryOf(wording, alert)} />}
      <View>
        <Label kind={place ? "figure" : "heading"} centred selectable>
          {position}
        </Label>
        {place && (
          <Label tone="muted" centred>
            {t("convoy.sos.position", { age })}
          </Label>
        )}
      </View>
      {!mine && place && <Whereabouts place={place} />}
    </>
  );
  return (
    <Card>
      <Columns first={facts}>
        {problem && <Failure problem={problem} />}
        {!mine && place && (
          <Button
            large
            icon="navigate"
            label={t("convoy.routeTo")}
            busy={busy}
            onPress={() => run(() => routeToThem(name, place).then(() => sos.putAside()))}
          />
        )}
        <Button
          large={mine}
          kind={mine ? "danger" : "quiet"}
          icon="call"
          label={t("convoy.sos.call")}
          onPress={() => device.links.open("tel:112")}
        />
        {mine && (
          <Button
            large
            icon="chatbubble"
            label={t("convoy.sos.sms")}
            onPress={() => run(() => device.links.open(sms))}
          />
        )}
        {(mine || ride?.roster.leads) && <Resolve onResolve={() => run(() => sos.resolve(alert))} />}
      </Columns>
    </Card>
  );
}
