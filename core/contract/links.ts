const linkTo = (path: string): RegExp => new RegExp(`^(?:twotrack:///?|https?://\\S+/)${path}/([^/?#]*)`, "i");
const LINKS = { convoy: linkTo("join"), event: linkTo("event") };

/** What stands in the code's place, sound or not. Undefined for any other kind of link. */
export function codePartOf(link: string, kind: keyof typeof LINKS): string | undefined {
  // A messenger may take the sentence's last marks into the link.
  return LINKS[kind].exec(link.trim())?.[1].replace(/[.,!)]{1,3}$/, "");
}
