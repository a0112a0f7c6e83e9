import { io } from "socket.io-client";
import { expect, onTestFinished, test } from "vitest";
import { newUser } from "../support/accounts";
import { testServer } from "../support/server";

const { url, hub } = await testServer();

test("signing out ends that token's socket, and no other", async () => {
  const users = [await newUser(url), await newUser(url)];
  const sockets = users.map(({ token }) => io(url, { transports: ["websocket"], auth: { token }, forceNew: true }));
  onTestFinished(() => sockets.forEach((socket) => socket.close()));
  const connected = () => sockets.map((socket) => socket.connected);
  await expect.poll(connected).toEqual([true, true]);
  await users[0].http.delete("/api/session").expect(204);
  await hub.dropRevoked();
  await expect.poll(connected).toEqual([false, true]);
});
