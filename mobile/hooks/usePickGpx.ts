import { useAsk } from "../contexts/AskContext";
import { useServices } from "../contexts/ServicesContext";
import type { NamedGpx } from "../services/gpx/files";
import { useWords } from "./useWords";

/** Lets the driver pick a GPX file for `take`, and offers to convert one of another version. */
export function usePickGpx(): (take: (document: NamedGpx) => unknown) => Promise<void> {
  const { gpx } = useServices();
  const { t, explain } = useWords();
  const ask = useAsk();
  return async (take) => {
    const document = await gpx.pick((refusal, convert) => {
      const choices = [{ label: t("gpx.convert"), act: () => convert().then(take) }];
      ask.choice({ title: t("gpx.import"), body: explain(refusal), choices });
    });
    if (document) await take(document);
  };
}
