import { COUNTRIES } from "@twotrack/core/cells/countries";
import { WORLD } from "@twotrack/core/cells/sheets";
import type { Catalogue } from "@twotrack/core/contract/catalogue";
import type { Language } from "@twotrack/core/contract/settings";
import { type ReactNode, useCallback } from "react";
import { CountryCard, type ListedCountry } from "../../components/areas/CountryCard";
import { Failure, List, Loading, Notice, Page } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useLoaded } from "../../hooks/useLoaded";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

/** By name, those that the server has first. It may have some that are not in Europe. */
function listed(built: Catalogue["countries"] | undefined, language: Language): ListedCountry[] {
  const { compare } = new Intl.Collator(language);
  return [
    Object.entries(built ?? {}).map(([code, pack]) => ({ code, name: pack.name[language], pack })),
    COUNTRIES.filter(({ code }) => !built?.[code]).map(({ code, name }) => ({
      code,
      name: name[language],
      pack: built && null,
    })),
  ].flatMap((group: ListedCountry[]) => group.sort((a, b) => compare(a.name, b.name)));
}

export function CountriesScreen(): ReactNode {
  const { account, mapServer } = useServices();
  const { t, language } = useWords();
  const { isPremium } = useWatch(account);
  const {
    value: built,
    problem,
    retry,
  } = useLoaded(
    useCallback(async () => (await mapServer.catalogue(WORLD))?.countries ?? {}, [mapServer]),
    useWatch(mapServer).reachable,
  );
  const premiumNote = !isPremium && <Notice icon="sparkles" tone="secondary" text={t("areas.countriesNeedPremium")} />;
  return (
    <Page list title={t("areas.countries")} subtitle={t("areas.countriesHint")}>
      <List
        // Not while it loads, or the rows would change places under the finger.
        items={built || problem ? listed(built, language) : []}
        keyOf={({ code }) => code}
        show={(country) => <CountryCard {...country} />}
        above={problem ? <Failure problem={problem} retry={retry} /> : built && premiumNote}
        empty={<Loading />}
      />
    </Page>
  );
}
