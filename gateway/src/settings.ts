import { z } from 'zod';

export const MAX_NOTICE_DURATION_MS = 10_000;

// Values end up in configuration files with three different syntaxes, so each pattern admits only
// characters that need no escaping.
const secretSchema = z
  .string()
  .regex(/^[\w+/=-]{32,}$/, 'Expected at least 32 hexadecimal or Base64 characters');
const pathSchema = z.string().regex(/^\/[\w./-]+$/, 'Expected an absolute path without spaces');
const trunkCredentialSchema = z
  .string()
  .regex(/^[^"\\\r\n]+$/, 'Expected text without quotes, backslashes or line breaks');
const portSchema = z.coerce.number().int().min(1).max(65_535);

/** A single address becomes a /32 network. */
const networkSchema = z.union([z.cidrv4(), z.ipv4().transform((address) => `${address}/32`)], {
  error: 'Expected an IPv4 address or a CIDR network',
});

const settingsSchema = z.object({
  SIP_DOMAIN: z.hostname(),
  LISTEN_ADDRESS: z.ipv4(),
  PUBLIC_ADDRESS: z.ipv4(),
  TLS_CERTIFICATE_FILE: pathSchema,
  TLS_PRIVATE_KEY_FILE: pathSchema,

  TRUNK_HOST: z.hostname(),
  TRUNK_PORT: portSchema.default(5060),
  TRUNK_NETWORKS: z
    .string()
    .transform((networks) => networks.split(/\s*,\s*/))
    .pipe(z.array(networkSchema)),
  TRUNK_USERNAME: trunkCredentialSchema,
  TRUNK_PASSWORD: trunkCredentialSchema,

  NOTICE_FILE_EN: pathSchema,
  NOTICE_FILE_NL: pathSchema,
  RECORDING_DIRECTORY: pathSchema.default('/var/spool/rtpengine'),

  GATEWAY_EVENT_URL: z.url({ protocol: /^https$/, normalize: true }),
  CA_CERTIFICATES_FILE: pathSchema.default('/etc/ssl/certs/ca-certificates.crt'),
  GATEWAY_SECRET: secretSchema,
  SIP_CREDENTIAL_SECRET: secretSchema,
  TURN_SECRET: secretSchema,

  SIP_PORT: portSchema.default(5060),
  WEBSOCKET_PORT: portSchema.default(443),
  KAMAILIO_WEBSOCKET_PORT: portSchema.default(5080),
  TURN_PORT: portSchema.default(3478),
  TURN_TLS_PORT: portSchema.default(5349),
  RTPENGINE_CONTROL_PORT: portSchema.default(2223),
  RTP_PORT_MIN: portSchema.default(10_000),
  RTP_PORT_MAX: portSchema.default(19_999),
  TURN_RELAY_PORT_MIN: portSchema.default(20_000),
  TURN_RELAY_PORT_MAX: portSchema.default(29_999),
});
export type GatewaySettings = z.infer<typeof settingsSchema>;

/** Throws one error that names every missing or invalid setting. An empty value is missing. */
export function parseSettings(env: NodeJS.ProcessEnv): GatewaySettings {
  const values = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(values), {
    error: (issue) => (issue.input === undefined ? 'Missing setting' : undefined),
  });
  if (error) throw new Error(`Invalid gateway settings:\n${z.prettifyError(error)}`);
  return data;
}
