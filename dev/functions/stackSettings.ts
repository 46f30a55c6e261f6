/** What a Functions process or the seed needs to know about the stack that it belongs to. */
export interface StackSettings {
  basePort: number;
  /** An absolute path. */
  dataDirectory: string;
  /** The address at which the app reaches this machine. */
  publicHost: string;
}

export function getStackEnv(settings: StackSettings): Record<string, string> {
  return { CALLEGA_STACK_SETTINGS: JSON.stringify(settings) };
}

export function readStackSettings(): StackSettings {
  const settingsJson = process.env.CALLEGA_STACK_SETTINGS;
  if (settingsJson === undefined) {
    throw new Error('CALLEGA_STACK_SETTINGS must be set by startBackend');
  }
  return JSON.parse(settingsJson) as StackSettings;
}
