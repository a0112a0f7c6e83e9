import type * as en from "../en/phone";

export const phone: typeof en.phone = {
  cameraRefused: "Die Kamera ist für Twotrack aus",
  scannerRefused: "Erlaube die Kamera in den Einstellungen, um einen QR-Code zu scannen.",
  inviteQr: "QR-Code der Einladung",
  shareLink: "Link teilen",
  copyLink: "Link kopieren",
  linkCopied: "Link kopiert.",
  scanner: "Kamera. Richte sie auf den QR-Code.",
  channels: { alarm: "SOS und Alarme", notice: "Erinnerungen und Hinweise" },
};
