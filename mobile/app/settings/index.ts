export { AboutScreen as About } from "./AboutScreen";
export { AccountScreen as Account } from "./AccountScreen";
export { SettingsScreen as Settings } from "./SettingsScreen";
export { StorageScreen as Storage } from "./StorageScreen";
