import { useIsFocused, useNavigation } from "@react-navigation/native";
import { spacedCode } from "@twotrack/core/convoy/invite";
import { type ReactNode, useCallback } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useLoaded } from "../../hooks/useLoaded";
import { useSignInGate } from "../../hooks/useSignInGate";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button, Card, EmptyState, Failure, Label, Loading, Notice, Page, Row } from "../ui";
import { SosReminder } from "./ConvoyBar";

function OwnConvoys(): ReactNode {
  const { convoys } = useServices();
  const { t } = useWords();
  const { value: seats, problem, retry } = useLoaded(useCallback(() => convoys.seats(), [convoys]));
  if (problem) return <Failure problem={problem} retry={retry} />;
  if (!seats) return <Loading />;
  if (seats.length === 0) return <EmptyState icon="people" title={t("convoy.none")} hint={t("convoy.noneHint")} />;
  return (
    <Card>
      <Label kind="heading" role="heading">
        {t("convoy.yours")}
      </Label>
      {seats.map((seat) => (
        <Row
          key={seat.memberId}
          icon="people"
          title={seat.convoy.name}
          description={t(seat.convoy.leaderId === seat.memberId ? "convoy.youLead" : "convoy.youFollow")}
          onPress={() => convoys.askPermissions().then(() => convoys.take(seat))}
        />
      ))}
    </Card>
  );
}

export function ConvoyLobby(): ReactNode {
  const { convoys, connection } = useServices();
  const { t, explain } = useWords();
  const { navigate } = useNavigation();
  const signedIn = useSignInGate();
  const focused = useIsFocused();
  const { queued, notice } = useWatch(convoys);
  const { online } = useWatch(connection);
  return (
    <Page title={t("convoy.title")} subtitle={t("convoy.subtitle")}>
      <SosReminder />
      {notice && (
        <Notice icon="information-circle" tone="warning" text={explain(notice)}>
          <Button label={t("common.close")} onPress={() => convoys.dismiss("notice")} />
        </Notice>
      )}
      {queued && (
        <Card>
          <Row
            icon="time"
            tone="warning"
            title={t("convoy.queued")}
            description={t("convoy.queuedHint", { code: spacedCode(queued.code) })}
          />
          <Button kind="quiet" label={t("common.cancel")} onPress={() => convoys.dismiss("queued")} />
        </Card>
      )}
      <Card>
        <Row
          icon="qr-code"
          title={t("convoy.scan")}
          description={t("convoy.scanHint")}
          onPress={() => navigate("JoinConvoy", { scan: true })}
        />
        <Row
          icon="keypad"
          title={t("convoy.type")}
          description={t("convoy.typeHint")}
          onPress={() => navigate("JoinConvoy", {})}
        />
      </Card>
      <Card>
        <Row
          icon="flag"
          tone="secondary"
          title={t("convoy.create")}
          description={t("convoy.createHint")}
          onPress={() => signedIn(() => navigate("NewConvoy"))}
        />
      </Card>
      {online && focused && <OwnConvoys />}
    </Page>
  );
}
