import { getOrMake } from "@twotrack/core/work/collections";

function split(path: string): [folder: string, name: string] {
  const slash = path.lastIndexOf("/");
  return [path.slice(0, Math.max(0, slash)), path.slice(slash + 1)];
}

/** The names in each folder, so that listing one costs what it holds, as on a real disk. An empty folder is none. */
export class Folders {
  private readonly names = new Map<string, Set<string>>();

  add(path: string): void {
    const [folder, name] = split(path);
    if (folder && !this.names.has(folder)) this.add(folder);
    getOrMake(this.names, folder, () => new Set()).add(name);
  }

  remove(path: string): void {
    const [folder, name] = split(path);
    const names = this.names.get(folder);
    if (!names?.delete(name) || names.size > 0) return;
    this.names.delete(folder);
    if (folder) this.remove(folder);
  }

  list(folder: string): string[] {
    return [...(this.names.get(folder) ?? [])];
  }

  /** At any depth. */
  filesIn(folder: string): string[] {
    return this.list(folder)
      .map((name) => `${folder}/${name}`)
      .flatMap((path) => (this.names.has(path) ? this.filesIn(path) : path));
  }
}
