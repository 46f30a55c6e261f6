/** A failure that the developer can fix. The dev scripts print its message without a stack. */
export class StartupError extends Error {}
