function plain(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Those whose name holds every typed word, whatever the case and the accents. */
export function namedLike<Item extends { name: string }>(items: readonly Item[], typed: string): Item[] {
  const words = plain(typed).split(/\s+/).filter(Boolean);
  return items.filter(({ name }) => words.every((word) => plain(name).includes(word)));
}
