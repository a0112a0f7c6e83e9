import type { Standing } from "@twotrack/core/contract/score";
import type { Language } from "@twotrack/core/contract/settings";
import { appInvite, spacedCode } from "@twotrack/core/convoy/invite";
import { appEventLink } from "@twotrack/core/scoring/links";
import escapeHtml from "escape-html";
import type { RankedEvent } from "./events/boards";

const WORDS = {
  en: {
    status: { draft: "", published: "Not started yet", running: "Live standings", finished: "Results" },
    columns: ["Place", "Driver", "Checkpoints", "Points"],
    synced: "synced",
    invited: "You are invited to an event",
    open: "Open in Twotrack",
    orType: "Or type this code under Events in the app. You need no account.",
    convoy: "You are invited to a convoy",
    convoyCode: "Or type this code under Convoy in the app. You need no account.",
    expired: "This invite is no longer valid",
    askAgain: "Ask the convoy's leader for a new one.",
    empty: "Nobody has registered yet.",
    note: "Vehicles with no signal are still scoring. Their points appear when they sync.",
    closed: "These results are not public",
    closedHint: "Ask the organiser to turn on the spectators' page.",
  },
  de: {
    status: { draft: "", published: "Noch nicht gestartet", running: "Live-Wertung", finished: "Ergebnis" },
    columns: ["Platz", "Fahrer", "Checkpoints", "Punkte"],
    synced: "abgeglichen",
    invited: "Du bist zu einem Event eingeladen",
    open: "In Twotrack öffnen",
    orType: "Oder gib diesen Code in der App unter Events ein. Du brauchst kein Konto.",
    convoy: "Du bist zu einem Konvoi eingeladen",
    convoyCode: "Oder gib diesen Code in der App unter Konvoi ein. Du brauchst kein Konto.",
    expired: "Diese Einladung gilt nicht mehr",
    askAgain: "Bitte die Konvoileitung um eine neue.",
    empty: "Noch hat sich niemand angemeldet.",
    note: "Fahrzeuge ohne Empfang punkten weiter. Ihre Punkte erscheinen beim nächsten Abgleich.",
    closed: "Diese Wertung ist nicht öffentlich",
    closedHint: "Bitte den Veranstalter, die Zuschauerseite einzuschalten.",
  },
};

const REFRESHING = `<script src="live.js" type="module"></script>`;

function page(
  language: Language,
  title: string,
  subtitle: string,
  contentHtml: string,
  headHtml: string = REFRESHING,
): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)} · Twotrack</title>
<link rel="stylesheet" href="../live/live.css">
${headHtml}
</head>
<body>
<header><h1>${escapeHtml(title)}</h1><p>${subtitle}</p></header>
<main>${contentHtml}</main>
</body>
</html>`;
}

function row(
  { rank, number, driverName, vehicleLabel, syncedAt, checkpoints, points }: Standing,
  language: Language,
): string {
  const synced =
    syncedAt === null
      ? ""
      : ` · ${WORDS[language].synced} <time datetime="${new Date(syncedAt).toISOString()}"></time>`;
  const driver = `<strong>${escapeHtml(driverName)}</strong><small>#${number} · ${escapeHtml(vehicleLabel)}${synced}</small>`;
  return `<tr><td><b>${rank}</b></td><td>${driver}</td><td>${checkpoints}</td><td>${points}</td></tr>`;
}

/** The standings for spectators: names and points, and nothing of where anyone is or has been. */
export function livePage({ event, leaderboard: { standings } }: RankedEvent, language: Language): string {
  const { status, columns, empty, note } = WORDS[language];
  const head = `<thead><tr>${columns.map((name) => `<th scope="col">${name}</th>`).join("")}</tr></thead>`;
  const tables = event.categories.map(({ id, name }) => {
    const rows = standings.filter(({ categoryId }) => categoryId === id).map((standing) => row(standing, language));
    return rows.length === 0
      ? ""
      : `<section><h2>${escapeHtml(name)}</h2><table>${head}<tbody>${rows.join("")}</tbody></table></section>`;
  });
  return page(
    language,
    event.name,
    status[event.status],
    `${tables.join("")}<p>${standings.length > 0 ? note : empty}</p>`,
  );
}

export function closedPage(language: Language): string {
  return page(language, WORDS[language].closed, "Twotrack", `<p>${WORDS[language].closedHint}</p>`);
}

/** The same for any code, so that it tells nobody which codes exist. */
export function invitationPage(code: string, language: Language): string {
  const { invited, open, orType } = WORDS[language];
  return page(language, code, invited, `<a href="${appEventLink(code)}">${open}</a><p>${orType}</p>`, "");
}

export function convoyPage(name: string, code: string, language: Language): string {
  const { convoy, open, convoyCode } = WORDS[language];
  const content = `<a href="${appInvite(code)}">${open}</a><p>${convoyCode}</p><p><code>${spacedCode(code)}</code></p>`;
  return page(language, name, convoy, content, "");
}

export function expiredInvitePage(language: Language): string {
  return page(language, WORDS[language].expired, "Twotrack", `<p>${WORDS[language].askAgain}</p>`, "");
}
