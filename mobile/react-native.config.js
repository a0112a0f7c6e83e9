export { default } from "./build/linking.cjs";
