const { once } = require("node:events");

module.exports = async () => {
  globalThis.twotrackServer.disconnect();
  await once(globalThis.twotrackServer, "exit");
};
