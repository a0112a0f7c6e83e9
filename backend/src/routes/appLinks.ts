import appLinks from "@twotrack/core/contract/appLinks.json" with { type: "json" };
import { Router } from "express";
import type { Context } from "../context";

/** The two files by which iOS and Android learn that this server's links belong to the app. */
export function appLinkRoutes({ appleTeamId, androidCertificates = [] }: Context): Router {
  const components = appLinks.paths.map((path) => ({ "/": `${path}*` }));
  const apple = {
    applinks: { details: appleTeamId ? [{ appIDs: [`${appleTeamId}.${appLinks.appId}`], components }] : [] },
  };
  const android = androidCertificates.map((fingerprint) => ({
    relation: ["delegate_permission/common.handle_all_urls"],
    target: { namespace: "android_app", package_name: appLinks.appId, sha256_cert_fingerprints: [fingerprint] },
  }));
  return Router()
    .get("/.well-known/apple-app-site-association", (_request, response) => void response.json(apple))
    .get("/.well-known/assetlinks.json", (_request, response) => void response.json(android));
}
