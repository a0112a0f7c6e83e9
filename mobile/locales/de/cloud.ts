import type * as en from "../en";

export const cloud: typeof en.cloud = {
  keep: "In der Cloud speichern",
  copy: "In meine Cloud kopieren",
  copied: "Eine Kopie ist auf dem Weg in deine Cloud.",
  withdraw: "Aus der Cloud entfernen",
  withdrawQuestion: "Nur auf diesem Handy behalten?",
  withdrawHint: "Die Route bleibt hier und verschwindet aus der Cloud und von deinen anderen Handys.",
  deleteHint: "Sie wird auch aus der Cloud und von deinen anderen Handys gelöscht.",
  otherVersion: "(andere Version)",
  states: {
    local: "Nur auf diesem Handy",
    signedOut: "Zum Abgleichen anmelden",
    otherAccount: "In der Cloud eines anderen Kontos",
    synced: "Abgeglichen",
    needsPremium: "Änderungen brauchen Premium zum Abgleich",
    refused: "Nicht abgeglichen",
    waiting: "Wartet auf Abgleich",
  },
  errors: {
    full: "Deine Cloud ist voll: Sie fasst {{routes}} Routen oder {{size, bytes}}. Entferne einige und versuche es erneut.",
    tooLong: "Eine Cloud-Route darf bis zu {{points}} Punkte haben. Diese bleibt auf dem Handy.",
    changedElsewhere: "Diese Route wurde auf einem anderen Handy geändert.",
  },
};
