import { join } from "node:path";
import express, { Router } from "express";
import type { Context } from "../context";

export function mapRoutes({ mapsDir }: Context): Router {
  return Router()
    .use("/maps/catalogue", express.static(join(mapsDir, "catalogue")))
    .use("/maps/files", express.static(join(mapsDir, "files"), { immutable: true, maxAge: "365d" }));
}
