import { test as base, expect } from "@playwright/test";
import { App } from "./app";
import { launchServer } from "./server";

export { expect };

export const test = base.extend<
  { app: App; anotherPhone: () => Promise<App> },
  { server: Awaited<ReturnType<typeof launchServer>> }
>({
  server: [
    async ({}, provide) => {
      const server = await launchServer();
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  app: async ({ page, server }, provide) => {
    const app = await new App(page).open(server.url);
    await provide(app);
    expect(app.errors).toEqual([]);
  },
  anotherPhone: async ({ browser, server }, provide) => {
    const apps: App[] = [];
    await provide(async () => {
      apps.unshift(new App(await browser.newPage()));
      return apps[0].open(server.url);
    });
    await Promise.all(apps.map(({ page }) => page.close()));
    expect(apps.flatMap(({ errors }) => errors)).toEqual([]);
  },
});
