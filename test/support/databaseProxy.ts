import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";
import pg from "pg";

/** A TCP proxy in front of the test database, which can go down and come back as a restarting PostgreSQL does. */
export async function databaseProxy(connectionString: string) {
  const { host, port } = new pg.Client({ connectionString });
  const sockets: Socket[] = [];
  const proxy = createServer((socket) => {
    sockets.push(socket);
    const database = host.startsWith("/") ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    pipeline(socket, database, socket, () => undefined);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  const address = Object.assign(new URL(connectionString), {
    host: `127.0.0.1:${(proxy.address() as AddressInfo).port}`,
  });
  return {
    url: address.href,
    down() {
      proxy.close();
      for (const socket of sockets.splice(0)) socket.destroy();
    },
    up: () => once(proxy.listen(Number(address.port), "127.0.0.1"), "listening"),
  };
}
