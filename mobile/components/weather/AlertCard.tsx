import type { Severity } from "@twotrack/core/contract/weather";
import type { LocalAlert } from "@twotrack/core/weather/outlook";
import type { ReactNode } from "react";
import type { Tone } from "../../constants/theme";
import { useWords } from "../../hooks/useWords";
import { Card, Label, Notice, Row } from "../ui";
import { momentText } from "./moments";

export const SEVERITY_TONES: Record<Severity, Tone> = {
  extreme: "danger",
  severe: "danger",
  moderate: "warning",
  minor: "primary",
  unknown: "muted",
};

export function AlertCard({ alert, now }: { alert: LocalAlert; now: number }): ReactNode {
  const wording = useWords();
  const { t } = wording;
  const { severity, where, headline, description, instruction, areaName, sender, onset, expires } = alert;
  const span = [
    onset && onset > now && t("weather.from", { time: momentText(wording, onset, now) }),
    expires ? t("weather.until", { time: momentText(wording, expires, now) }) : t("weather.openEnded"),
  ];
  return (
    <Card>
      <Row
        icon="warning"
        tone={SEVERITY_TONES[severity]}
        title={`${t(`weather.severities.${severity}`)} · ${t(`weather.where.${where}`)}`}
        description={span.filter(Boolean).join("\n")}
      />
      <Label kind="heading" role="heading">
        {headline}
      </Label>
      {description ? <Label>{description}</Label> : null}
      {instruction ? <Notice icon="hand-left" tone={SEVERITY_TONES[severity]} text={instruction} /> : null}
      <Label kind="small" tone="muted">
        {[areaName, sender].filter(Boolean).join(" · ")}
      </Label>
    </Card>
  );
}
