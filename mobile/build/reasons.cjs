const REASONS = {
  NSLocationWhenInUseUsageDescription: {
    en: "Twotrack shows where you are and guides you along your route.",
    de: "Twotrack zeigt, wo du bist, und führt dich entlang deiner Route.",
  },
  NSLocationAlwaysAndWhenInUseUsageDescription: {
    en: "Twotrack keeps guiding, recording and scoring, and tells your convoy where you are, with the screen off.",
    de: "Twotrack führt, zeichnet auf, wertet und meldet deinem Konvoi deine Position auch bei ausgeschaltetem Bildschirm.",
  },
  NSCameraUsageDescription: {
    en: "Twotrack scans invites and time slips, and names the peaks that you see.",
    de: "Twotrack scannt Einladungen und Zeitkarten und benennt die Gipfel, die du siehst.",
  },
  NSMicrophoneUsageDescription: {
    en: "Twotrack records what you say to your convoy.",
    de: "Twotrack nimmt auf, was du deinem Konvoi sagst.",
  },
  NSMotionUsageDescription: {
    en: "Twotrack names the peaks that you point the phone at.",
    de: "Twotrack benennt die Gipfel, auf die du das Telefon richtest.",
  },
  NSBluetoothAlwaysUsageDescription: {
    en: "Twotrack reads your vehicle's gauges from its OBD adapter.",
    de: "Twotrack liest die Messwerte deines Fahrzeugs aus dem OBD-Adapter.",
  },
};

const CAR_REASONS = {
  NSSpeechRecognitionUsageDescription: {
    en: "CarPlay asks for this before you can talk to your convoy. Twotrack turns no speech into text.",
    de: "CarPlay verlangt das, bevor du mit deinem Konvoi sprechen kannst. Twotrack wandelt keine Sprache in Text um.",
  },
};

/** What iOS shows when it asks for each permission. */
module.exports = function reasonsIn(language, withCarScreen) {
  const reasons = Object.entries({ ...REASONS, ...(withCarScreen && CAR_REASONS) });
  return Object.fromEntries(reasons.map(([key, words]) => [key, words[language]]));
};
