import { startDevServer } from "../../dev/server/devServer";

/** A node in a process of its own, so that a test can kill it. Its one argument is its options, as JSON. */
const { port } = await startDevServer(JSON.parse(process.argv[2]));
process.once("disconnect", () => process.exit());
process.send(`http://127.0.0.1:${port}`);
