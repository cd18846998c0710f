/** A fault that the operator can put right from the message alone, so it is shown with no stack. */
export class SetupError extends Error {}
