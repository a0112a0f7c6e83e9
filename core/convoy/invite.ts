import { codePartOf } from "../contract/links";

/** Without 0, O, Q, 1, I, L, 2, Z, 5, S, 8, B, U and V, which are mistaken for one another. */
export const INVITE_ALPHABET = "34679ACDEFGHJKMNPRTWXY";
export const INVITE_LENGTH = 8;

const CODE = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_LENGTH}}$`);

/** The code in an invite link, or null for any other link. */
export function codeInLink(link: string): string | null {
  return typedCode(codePartOf(link, "convoy") ?? "");
}

export function typedCode(text: string): string | null {
  const code = text.replace(/[\s-]/g, "").toUpperCase();
  return CODE.test(code) ? code : null;
}

export function webInvite(serverUrl: string, code: string): string {
  return `${serverUrl.replace(/\/$/, "")}/join/${code}`;
}

export function appInvite(code: string): string {
  return `twotrack://join/${code}`;
}

export function spacedCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
