/** Cloud Functions by their deployed name. */
export type FunctionMap<Name extends string> = Record<Name, CallableFunction>;
