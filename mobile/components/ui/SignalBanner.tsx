import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Banner } from "./Banner";

export function SignalBanner(): ReactNode {
  const { t } = useWords();
  return useWatch(useServices().connection).online ? null : <Banner icon="cloud-offline" text={t("common.noSignal")} />;
}
