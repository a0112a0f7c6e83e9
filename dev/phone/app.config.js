const appConfig = require("@twotrack/mobile/build/appConfig.cjs");

module.exports = () => ({ ...appConfig(), name: "Twotrack Dev" });
