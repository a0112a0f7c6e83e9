import { appInvite, spacedCode, typedCode } from "@twotrack/core/convoy/invite";
import escapeHtml from "escape-html";
import type { RequestHandler } from "express";
import type { Context } from "../context";
import { invitedConvoy } from "../services/convoy/membership";

const WORDS = {
  en: {
    invited: "You are invited to a convoy",
    open: "Open in Twotrack",
    orType: "Or type this code under Convoy in the app. You need no account.",
    expired: "This invite is no longer valid",
    askAgain: "Ask the convoy's leader for a new one.",
  },
  de: {
    invited: "Du bist zu einem Konvoi eingeladen",
    open: "In Twotrack öffnen",
    orType: "Oder gib diesen Code in der App unter Konvoi ein. Du brauchst kein Konto.",
    expired: "Diese Einladung gilt nicht mehr",
    askAgain: "Bitte die Konvoileitung um eine neue.",
  },
};

const STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; font: 16px/1.4 system-ui, sans-serif }
  body, a { background: linear-gradient(135deg, #2563EB, #7C3AED) }
  main { margin: 20px; padding: 16px 28px; max-width: 360px; border-radius: 24px; background: #FFF; color: #111827;
    text-align: center; overflow-wrap: anywhere }
  a { display: block; padding: 18px; border-radius: 999px; color: #FFF; font-weight: 700; text-decoration: none }
  code { font-size: 28px; font-weight: 700 }
  @media (prefers-color-scheme: dark) { main { background: #1E293B; color: #F8FAFC } }`;

/** What an invite link shows in a browser. */
export function invitePage({ pool }: Context): RequestHandler {
  return async (request, response) => {
    const language = request.acceptsLanguages("en", "de") === "de" ? "de" : "en";
    const words = WORDS[language];
    const code = typedCode(String(request.params.code)) ?? "";
    const convoy = await invitedConvoy(pool, code);
    const title = convoy ? escapeHtml(convoy.name) : words.expired;
    const content = convoy
      ? `<p>${words.invited}</p><h1>${title}</h1><a href="${appInvite(code)}">${words.open}</a>
        <p>${words.orType}</p><p><code>${spacedCode(code)}</code></p>`
      : `<h1>${title}</h1><p>${words.askAgain}</p>`;
    response
      .status(convoy ? 200 : 404)
      .set({ "Cache-Control": "no-store", "X-Robots-Tag": "noindex" })
      .send(
        `<!doctype html><html lang="${language}"><meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title} · Twotrack</title><style>${STYLE}</style><main>${content}</main></html>`,
      );
  };
}
