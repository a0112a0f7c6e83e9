const REFRESH_MS = 2000;
const clock = new Intl.DateTimeFormat(document.documentElement.lang, { timeStyle: "short", hourCycle: "h23" });
let shown = "";

function showLocalTimes() {
  for (const time of document.querySelectorAll("time")) time.textContent = clock.format(new Date(time.dateTime));
}

async function refresh() {
  const reply = await fetch(location.href, { signal: AbortSignal.timeout(15_000) });
  const html = await reply.text();
  if (!(reply.ok || reply.status === 404) || html === shown) return;
  shown = html;
  document.body.replaceChildren(...new DOMParser().parseFromString(html, "text/html").body.childNodes);
  showLocalTimes();
}

async function keepFresh() {
  // With no signal the last standings stay.
  if (!document.hidden) await refresh().catch(() => undefined);
  setTimeout(keepFresh, REFRESH_MS);
}

showLocalTimes();
setTimeout(keepFresh, REFRESH_MS);
