export const BASE_PORT = Number(process.env.CALLEGA_BASE_PORT ?? 9200);

/** A Tuesday afternoon, inside the default calling window. */
export const START_TIME = '2027-01-12T14:20:00+01:00';

/** Keeps Chromium from contacting other hosts. */
export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];
