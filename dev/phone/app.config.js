require("tsx/cjs");
const appConfig = require("../../mobile/app.config.ts").default;

module.exports = () => ({ ...appConfig(), name: "Twotrack Dev" });
