/** A computation that yields after each short step, so that its caller can pause or abandon it. */
export type Steps<Result> = Generator<void, Result, void>
