import type { ReactNode } from "react";
import { LeaveCard } from "../../components/account/LeaveCard";
import { PremiumCard } from "../../components/account/PremiumCard";
import { ProfileCard } from "../../components/account/ProfileCard";
import { Page } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

export function AccountScreen(): ReactNode {
  const { account } = useServices();
  const { t } = useWords();
  const hasAccount = useWatch(account, () => account.accountId !== null);
  return (
    <Page title={t("account.title")} subtitle={t("account.subtitle")}>
      <ProfileCard />
      <PremiumCard />
      {hasAccount && <LeaveCard />}
    </Page>
  );
}
