/** A fault in what the operator gave, told in one line. */
export class BuildError extends Error {}
