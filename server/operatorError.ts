/** A mistake that whoever runs a command can fix: the command prints its message, with no stack. */
export class OperatorError extends Error {}
