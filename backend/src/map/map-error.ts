/** A problem that the operator can put right, worded for them. */
export class MapError extends Error {}
