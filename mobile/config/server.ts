import Constants from "expo-constants";

/** From `TWOTRACK_SERVER_URL`, by way of the app config. */
export const SERVER_URL = Constants.expoConfig?.extra?.serverUrl as string;
