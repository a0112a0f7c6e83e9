module.exports = require("@twotrack/mobile/build/linking.cjs");
