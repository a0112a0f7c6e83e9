export const phone = {
  cameraRefused: "The camera is turned off for Twotrack",
  scannerRefused: "Allow the camera in Settings to scan a QR code.",
  inviteQr: "Invite QR code",
  shareLink: "Share link",
  copyLink: "Copy link",
  linkCopied: "Link copied.",
  scanner: "Camera. Point it at the QR code.",
  channels: { alarm: "SOS and alarms", notice: "Reminders and notices" },
};
