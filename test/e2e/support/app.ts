import { expect, type Page } from "@playwright/test";

type Place = { lat: number; lon: number };

/** Runs in the page. To reach a control that is still sliding in, Playwright also scrolls views that no finger can. */
function scrollBack(click: Event) {
  for (const view of click.composedPath())
    if (view instanceof Element && getComputedStyle(view).overflowY === "hidden") view.scrollTop = 0;
}

/** The app in a browser, handled as a driver would. `window.simulator` in the page is the world round it. */
export class App {
  readonly errors: string[] = [];

  constructor(readonly page: Page) {
    page.on("pageerror", (error) => this.errors.push(error.stack ?? error.message));
  }

  /** A fresh install. `demo` adds the samples and the simulator's panel. */
  async open(serverUrl: string, { demo = false } = {}) {
    await this.page.addInitScript(`addEventListener("click", ${scrollBack}, true)`);
    await this.page.goto(`${process.env.APP_URL}/?server=${serverUrl}${demo ? "" : "&bare"}`, { timeout: 180_000 });
    await this.started();
    return this;
  }

  /** A reload drops the writes that IndexedDB has queued. They land in order, so this waits for one more. */
  async relaunch() {
    await this.page.evaluate(() => window.simulator.phone.disk.secrets.remove("nothing"));
    await this.page.reload();
    await this.started();
  }

  button(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true }).last();
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  tab(name: string) {
    return this.page.getByRole("tab", { name, exact: true }).click();
  }

  async answerName(name: string, action = "Save") {
    await this.page.getByRole("textbox", { name: "Name" }).fill(name);
    await this.tap(action);
    await expect(this.page.getByRole("dialog")).toHaveCount(0);
  }

  signal(on: boolean) {
    return this.page.evaluate((on) => window.simulator.phone.signal.set(on), on);
  }

  place(place: Place) {
    return this.page.evaluate((place) => window.simulator.phone.vehicle.place(place), place);
  }

  pass(seconds: number) {
    return this.page.evaluate((seconds) => window.simulator.phone.vehicle.pass(seconds), seconds);
  }

  driveGuidedRoute() {
    return this.page.evaluate(() => {
      const { phone, services } = window.simulator;
      const { course, state } = services.guide.state.guidance;
      return phone.vehicle.drive(course.geometry, undefined, state.progress.alongM);
    });
  }

  stray(metres: number) {
    return this.page.evaluate((metres) => window.simulator.phone.vehicle.stray(metres), metres);
  }

  heard(): Promise<string[]> {
    return this.page.evaluate(() => window.simulator.phone.log.current());
  }

  get map() {
    return this.page.getByTestId("map").filter({ visible: true }).last();
  }

  panTo(place: Place, zoom: number) {
    return this.map.evaluate((host, [place, zoom]) => host.map.panTo(place, zoom), [place, zoom]);
  }

  async pixelOf(place: Place): Promise<[number, number]> {
    const find = () => this.map.evaluate((host, place) => host.map.pixelOf(place), place);
    await expect.poll(find).not.toBeNull();
    const [[x, y], corner] = await Promise.all([find(), this.map.boundingBox()]);
    return [corner.x + x, corner.y + y];
  }

  async tapMap(place: Place) {
    await this.page.mouse.click(...(await this.pixelOf(place)));
  }

  async dragMarker(name: string, to: Place) {
    const target = await this.pixelOf(to);
    await this.map.getByAltText(name).hover();
    await this.page.mouse.down();
    await this.page.mouse.move(...target, { steps: 3 });
    await this.page.mouse.up();
  }

  painted() {
    return expect(this.map.locator("[data-missing-tiles]")).toHaveAttribute("data-missing-tiles", "0");
  }

  /** Downloads what the home map shows, and returns to it. */
  async downloadView(name: string) {
    await this.tab("More");
    await this.tap(/^Offline Areas/);
    await this.tap("Draw an area");
    await expect(this.text(/Download size: [\d.]+\s[kM]B/)).toBeVisible();
    await this.tap("Download");
    await this.answerName(name, "Download");
    await expect(this.text(/Ready offline/)).toBeVisible();
    await this.tap("Back");
    await this.tab("Map");
  }

  /** Plans through places that the home map shows, and leaves the planner open. */
  async plan([start, ...rest]: Place[]) {
    await this.page.mouse.move(...(await this.pixelOf(start)));
    await this.page.mouse.down();
    await expect(this.text("Route Planner")).toBeVisible();
    await this.page.mouse.up();
    await expect(this.map.getByAltText("Waypoint 1")).toBeVisible();
    for (const place of rest) await this.tapMap(place);
    await expect(this.button("Save route")).toBeVisible();
  }

  async saveRoute(name: string) {
    await this.tap("Save route");
    await this.answerName(name);
    await expect(this.button("Navigate")).toBeVisible();
  }

  async figure(label: string) {
    const stat = this.page.getByRole("group", { name: new RegExp(`^${label}:`) }).last();
    return (await stat.getAttribute("aria-label")).slice(label.length + 2);
  }

  /** Saves a screenshot when `SHOTS_DIR` is set. */
  async shot(name: string) {
    if (!process.env.SHOTS_DIR) return;
    await this.page.waitForTimeout(700);
    await this.page.screenshot({ path: `${process.env.SHOTS_DIR}/${name}.png` });
  }

  private async started() {
    await expect
      .poll(
        async () =>
          this.errors[0] ??
          (await this.page.evaluate(() => {
            const state = window.simulator?.services?.locator.state;
            return Boolean(state?.fix || state?.foreground === "refused");
          })),
        {
          timeout: 90_000,
        },
      )
      .toBe(true);
  }
}
