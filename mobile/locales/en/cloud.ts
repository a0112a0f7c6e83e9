export const cloud = {
  keep: "Keep in the cloud",
  copy: "Copy to my cloud",
  copied: "A copy is on its way to your cloud.",
  withdraw: "Remove from the cloud",
  withdrawQuestion: "Keep it on this phone only?",
  withdrawHint: "The route stays here, and disappears from the cloud and your other phones.",
  deleteHint: "It is also deleted from the cloud and your other phones.",
  otherVersion: "(other version)",
  states: {
    local: "On this phone only",
    signedOut: "Sign in to sync",
    otherAccount: "In another account's cloud",
    synced: "Synced",
    needsPremium: "Changes need Premium to sync",
    refused: "Not synced",
    waiting: "Waiting to sync",
  },
  errors: {
    full: "Your cloud is full: it holds {{routes}} routes or {{size, bytes}}. Remove some, then try again.",
    tooLong: "A cloud route can have up to {{points}} points. This one stays on the phone.",
    changedElsewhere: "This route was changed on another phone.",
  },
};
