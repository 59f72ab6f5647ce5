/** A problem that the operator can fix. Its message is written for them to read. */
export class MapError extends Error {}
