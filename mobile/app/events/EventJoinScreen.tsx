import { CommonActions, StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { Problem } from "@twotrack/core/contract/error";
import { eventCodeSchema, type EventInvitation } from "@twotrack/core/contract/event";
import { eventCodeIn } from "@twotrack/core/scoring/links";
import { type ReactNode, useCallback, useState } from "react";
import { MODE_ICONS } from "../../components/events/icons";
import { UnfoldingList } from "../../components/events/Unfolding";
import { QrScanner } from "../../components/camera/QrScanner";
import { CategoryChips } from "../../components/events/CategoryChips";
import { Button, Card, Failure, Label, Loading, Notice, Page, Row, toast } from "../../components/ui";
import { Columns } from "../../components/ui/Columns";
import { useServices } from "../../contexts/ServicesContext";
import { useAskBeforeLeaving } from "../../hooks/useAskBeforeLeaving";
import { useInputs } from "../../hooks/useInputs";
import { useAttempt } from "../../hooks/useAttempt";
import { useForm } from "../../hooks/useForm";
import { useLoaded } from "../../hooks/useLoaded";
import { useWords } from "../../hooks/useWords";
import { eventTimes } from "../../services/events/phrases";

function CodeCard({
  initial,
  problem,
  onCode,
}: {
  initial: string;
  problem?: Problem;
  onCode: (code: string) => void;
}): ReactNode {
  const { t } = useWords();
  const [scanning, setScanning] = useState(false);
  const form = useForm({
    code: {
      label: t("events.join.code"),
      initial,
      autoCapitalize: "characters",
      autoCorrect: false,
      error: t("events.join.codeNeeded"),
      read: (text) => eventCodeIn(text) ?? eventCodeSchema.safeParse(text.replace(/[\s-]/g, "")).data,
    },
  });
  useAskBeforeLeaving(form.changed);
  const take = (code?: string | null): void => void (code && onCode(code));
  function scanned(text: string): void {
    if (!eventCodeIn(text)) toast(t("events.join.otherCode"), "error");
    take(eventCodeIn(text));
  }
  const typing = (
    <>
      {form.fields.code}
      {problem && <Failure problem={problem} />}
      <Button label={t("events.join.find")} onPress={() => take(form.values()?.code)} />
    </>
  );
  return (
    <Card>
      {scanning ? <Columns first={<QrScanner onCode={scanned} />}>{typing}</Columns> : typing}
      {!scanning && (
        <Button kind="quiet" icon="qr-code" label={t("events.join.scan")} onPress={() => setScanning(true)} />
      )}
    </Card>
  );
}

function RegistrationCard({ code, invitation }: { code: string; invitation: EventInvitation }): ReactNode {
  const { events, account, vehicles, device, faults } = useServices();
  const wording = useWords();
  const { t } = wording;
  const navigation = useNavigation();
  const inputs = useInputs();
  const { run, busy, problem } = useAttempt();
  const [vehicle, setVehicle] = useState(vehicles.active);
  const [categoryId, setCategoryId] = useState(invitation.categories[0].id);
  const form = useForm({
    driverName: inputs.name(account.state.user?.displayName ?? "", t("events.join.driver")),
    vehicleLabel: inputs.name(vehicle.name, t("events.columns.vehicle")),
  });
  useAskBeforeLeaving(form.changed);

  async function register(): Promise<void> {
    const typed = form.values();
    if (!typed) return;
    const id = await events.sync.register(code, { ...typed, categoryId });
    navigation.dispatch(StackActions.popTo("Event", { id }));
    device.notifications.ask().catch(faults.report);
  }

  return (
    <Card>
      <Row icon={MODE_ICONS[invitation.mode]} title={invitation.name} description={eventTimes(wording, invitation)} />
      {form.fields.driverName}
      {vehicles.state.vehicles.length > 1 && (
        <UnfoldingList
          icon="car-sport"
          title={t("events.join.ownVehicles")}
          value={vehicle.name}
          items={vehicles.state.vehicles}
          onPick={setVehicle}
        />
      )}
      {form.fields.vehicleLabel}
      <Label kind="small" tone="muted">
        {t("events.columns.category")}
      </Label>
      <CategoryChips categories={invitation.categories} value={categoryId} onChange={setCategoryId} />
      <Notice icon="lock-closed" text={t("events.join.privacy")} />
      {problem && <Failure problem={problem} />}
      <Button label={t("events.join.register")} busy={busy} onPress={() => run(register)} />
    </Card>
  );
}

export function EventJoinScreen({ route: { params } }: StaticScreenProps<{ code?: string }>): ReactNode {
  const { sync } = useServices().events;
  const { t } = useWords();
  const navigation = useNavigation();
  const { code } = params;
  const {
    value: invitation,
    problem,
    retry,
  } = useLoaded(useCallback(async () => (code ? sync.invitation(code) : null), [sync, code]));
  function look(typed: string): void {
    navigation.dispatch(CommonActions.setParams({ code: typed }));
    if (typed === code) retry();
  }
  return (
    <Page title={t("events.join.title")}>
      {code && invitation ? (
        <RegistrationCard code={code} invitation={invitation} />
      ) : (
        <CodeCard initial={code ?? ""} problem={problem} onCode={look} />
      )}
      {code && !invitation && !problem ? <Loading /> : null}
    </Page>
  );
}
