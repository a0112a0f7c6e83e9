export { nodeCanvas } from "@twotrack/backend/services/nodeCanvas";
