import Constants from "expo-constants";

/** The optional native parts that this build was made with. */
export const BUILT_WITH = (Constants.expoConfig?.extra ?? {}) as { crashReports?: boolean; carScreen?: boolean };
