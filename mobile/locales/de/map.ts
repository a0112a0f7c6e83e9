import type * as en from "../en";

export const map: typeof en.map = {
  title: "Karte",
  zoomIn: "Vergrößern",
  zoomOut: "Verkleinern",
  locate: "Meine Position zeigen",
  toHeadingUp: "In Fahrtrichtung ausrichten",
  toNorthUp: "Nach Norden ausrichten",
  you: "Deine Position",
  scale: "Maßstab: {{length}}",
  attribution: "© OpenStreetMap-Mitwirkende",
  noOfflineMap: "Hier gibt es keine Offline-Karte",
  noMap: "Für diesen Ort gibt es noch keine Karte",
  gpsLost: "Kein GPS-Signal",
  waitingForGps: "Warte auf GPS",
  locationRefused: "Standort ist aus",
  locationRefusedHint: "Erlaube Twotrack den Standortzugriff, um deine Position zu sehen und geführt zu werden.",
  lock: "Bildschirm gegen Regen sperren",
  unlock: "Zum Entsperren halten",
  plan: "Route planen",
  hint: "Halte die Karte gedrückt, um dort eine Route zu beginnen",
  running: {
    title: "Twotrack verfolgt deine Position",
    body: "Das funktioniert auch bei ausgeschaltetem Bildschirm.",
  },
  errors: {
    damaged: "Eine Kartendatei ist beschädigt. Lösche das Gebiet und lade es neu.",
    tooNew: "Diese Karte braucht eine neuere Version von Twotrack.",
    replaced: "Der Server hat diese Karte nicht mehr. Versuche es später erneut.",
  },
};
