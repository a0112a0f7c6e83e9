import type * as en from "../en";

export const route: typeof en.route = {
  title: "Routen",
  subtitle: "Auf dem Telefon geplant, bereit ohne Empfang",
  empty: "Noch keine Routen",
  emptyHint: "Plane hier eine oder halte einen Punkt auf der Karte gedrückt.",
  distance: "Strecke",
  ascent: "Aufstieg",
  descent: "Abstieg",
  unpaved: "Unbefestigt",
  profile: "Höhenprofil von {{lowest}} bis {{highest}}",
  start: "Start",
  finish: "Ziel",
  navigate: "Navigieren",
  deleteQuestion: "{{name}} löschen?",
  deleteHint: "Das lässt sich nicht rückgängig machen.",
  errors: {
    noMap: "Dort gibt es keine Karte. Lade das Gebiet herunter oder suche Empfang.",
    beyondMap: "Innerhalb deiner Karte gibt es keine Verbindung.",
    noTrail: "In der Nähe dieses Punkts gibt es keinen Weg.",
    noConnection: "Zwischen diesen Wegen gibt es keine Verbindung.",
    closed: "Der Weg dorthin ist für dein Fahrzeug gesperrt.",
    avoided: "Dorthin führt nur ein Weg, den du meiden möchtest.",
    tooFar: "Diese Punkte liegen zu weit auseinander. Setze einen Wegpunkt dazwischen.",
    gone: "Diese Route wurde gelöscht.",
  },
};
