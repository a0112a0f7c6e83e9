import type * as en from "../en";

export const vehicles: typeof en.vehicles = {
  title: "Fahrzeuge",
  subtitle: "Maße, Cockpit und Termine",
  firstName: "Mein 4x4",
  add: "Fahrzeug hinzufügen",
  whichKind: "Was für ein Fahrzeug?",
  details: "Daten",
  kind: "Art",
  kinds: { "4x4": "4x4", truck: "Lkw", atv: "Quad", enduro: "Enduro" },
  sizes: { widthM: "Breite", heightM: "Höhe", weightT: "Gewicht" },
  sizeHint: "Jede Art beginnt mit ihren üblichen Maßen. Trag deine beladen ein, mit Spiegeln und Dachzelt.",
  ownSizeQuestion: "Deine Maße behalten?",
  keepSize: "Behalten",
  usualSize: "Übliche Maße nehmen",
  range: "Gib eine Zahl von {{least}} bis {{most}} ein. Bis dahin bleibt es bei {{kept}}.",
  isActive: "Routen werden für dieses Fahrzeug geplant und geprüft.",
  use: "Für Routen verwenden",
  delete: "Fahrzeug löschen",
  deleteHint: "Seine Erinnerungen werden mit gelöscht. Deine Routen bleiben.",
  gone: "Dieses Fahrzeug wurde gelöscht",
  goneHint: "Geh zurück, um deine anderen Fahrzeuge zu sehen.",
  errors: {
    tooMany: "Du kannst höchstens {{limit}} Fahrzeuge anlegen. Lösch zuerst eines.",
    lastOne: "Routen brauchen ein Fahrzeug. Leg ein anderes an, bevor du dieses löschst.",
  },
};
