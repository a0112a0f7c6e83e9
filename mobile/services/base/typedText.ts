/** As `HH:mm`. A number pad has no colon, so a point, a comma or nothing will do for it. */
export function readTime(text: string): string | undefined {
  const [, hours, minutes = "00"] = /^([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))?$/.exec(text.trim()) ?? [];
  return hours && `${hours.padStart(2, "0")}:${minutes}`;
}

/** Without what people write between the digits. Null for nothing at all. */
export function readPhoneNumber(text: string): string | null {
  return text.replace(/\(0\)|[\s()./-]/g, "") || null;
}
