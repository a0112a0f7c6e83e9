const { fork } = require("node:child_process");
const { once } = require("node:events");

/** The real server on the demo island, for all of the run. */
module.exports = async () => {
  const server = fork(require.resolve("../../e2e/support/serve.ts"), { execArgv: ["--import", "tsx"] });
  const [started] = await Promise.race([once(server, "message"), once(server, "exit")]);
  if (!started?.url) throw new Error("The server did not start");
  globalThis.twotrackServer = server;
  process.env.TEST_SERVER = JSON.stringify(started);
};
