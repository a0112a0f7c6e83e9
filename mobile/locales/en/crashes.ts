export const crashes = {
  title: "This screen has a fault",
  hint: "Nothing is lost. Recording, guidance and your convoy are still running.",
  send: "Send crash reports",
  sendHint: "They say where the app failed, never where or who you are",
};
