export { default } from "./build/appConfig.cjs";
