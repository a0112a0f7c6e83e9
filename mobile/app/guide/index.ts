export { NavigationScreen as Navigation } from "./NavigationScreen";
