import type * as en from "../en";

export const crashes: typeof en.crashes = {
  title: "Diese Ansicht hat einen Fehler",
  hint: "Nichts ist verloren. Aufzeichnung, Navigation und dein Konvoi laufen weiter.",
  send: "Absturzberichte senden",
  sendHint: "Sie nennen die Fehlerstelle, nie wo oder wer du bist",
};
