import type * as en from "../en";

export const planner: typeof en.planner = {
  title: "Routenplaner",
  tapStart: "Tippe auf die Karte, um den Start zu setzen",
  tapNext: "Tippe auf die Karte für den nächsten Wegpunkt",
  dragHint: "Etappen folgen den Wegen. Wegpunkte lassen sich ziehen.",
  routing: "Weg wird gesucht",
  waypoints: "Wegpunkte",
  waypoint: "Wegpunkt {{number}}",
  earlier: "Wegpunkt {{number}} nach oben",
  later: "Wegpunkt {{number}} nach unten",
  remove: "Wegpunkt {{number}} löschen",
  clear: "Alle entfernen",
  legFailed: "Keine Route von {{from}} nach {{to}}",
  useStraight: "Luftlinie verwenden",
  straight: "Luftlinie",
  unknownAccess:
    "Auf {{metres, distance}} sagt die Karte nicht, ob du fahren darfst. Es gelten örtliches Recht und Schilder.",
  lawDecides: "Wo du fahren darfst, bestimmen örtliches Recht und Schilder.",
  save: "Route speichern",
  nameIt: "Route benennen",
  defaultName: "Route vom {{date}}",
  unsaved: "Ungespeicherter Plan",
  unsavedHint: "Du hast einen Plan, der noch nicht gespeichert ist.",
  keepPlan: "Plan fortsetzen",
  discardPlan: "Verwerfen und neu beginnen",
  errors: {
    tooManyWaypoints: "Eine Route kann höchstens {{limit}} Wegpunkte haben.",
  },
};
