export { SettingsScreen as Settings } from "./SettingsScreen";
