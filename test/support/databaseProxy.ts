import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";
import pg from "pg";
import { sqlOn } from "./sql";

/** PostgreSQL's ErrorResponse to whoever connects before it is ready. */
function startingUp(): Buffer {
  const message = Buffer.from("E----SFATAL\0VFATAL\0C57P03\0Mthe database system is starting up\0\0");
  message.writeInt32BE(message.length - 1, 1);
  return message;
}

/** A TCP proxy in front of the test database, which gives its clients what a restart of PostgreSQL gives them. */
export async function databaseProxy(connectionString: string) {
  const { host, port } = new pg.Client({ connectionString });
  const name = `proxied ${randomUUID()}`;
  const open = new Set<Socket>();
  let isReady = true;
  const proxy = createServer({ noDelay: true }, (socket) => {
    if (!isReady) return void socket.on("error", () => undefined).once("data", () => socket.end(startingUp()));
    const database = host.startsWith("/")
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect({ port, host, noDelay: true });
    open.add(database.once("close", () => open.delete(database)));
    pipeline(socket, database, socket, () => undefined);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  const proxyPort = (proxy.address() as AddressInfo).port;
  const address = new URL(connectionString);
  address.searchParams.set("host", "127.0.0.1");
  address.searchParams.set("port", String(proxyPort));
  address.searchParams.set("application_name", name);
  async function listen(ready: boolean): Promise<void> {
    isReady = ready;
    if (!proxy.listening) await once(proxy.listen(proxyPort, "127.0.0.1"), "listening");
  }
  return {
    url: address.href,
    /** New connections are refused. PostgreSQL itself ends the proxy's open ones with 57P01, as it does on stopping. */
    async down() {
      proxy.close();
      while (open.size > 0)
        await sqlOn(connectionString)(
          "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1",
          name,
        );
    },
    /** New connections get 57P03. */
    starting: () => listen(false),
    up: () => listen(true),
  };
}
