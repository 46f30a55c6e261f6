import { z } from 'zod';

const MIN_KEY_LENGTH = 32;

const textSchema = z.string().trim().min(1);
const keySchema = z.string().trim().min(MIN_KEY_LENGTH);
const httpUrlSchema = z.url({ protocol: /^https?$/ });

const turnUrlsSchema = z
  .string()
  .transform((urls) => urls.split(','))
  .pipe(z.array(z.url({ protocol: /^turns?$/ })));

const secretsSchema = z.object({
  SIGN_IN_CODE_SECRET: keySchema,
  PROVISIONING_SECRET: keySchema,
  GATEWAY_SECRET: keySchema,
  SIP_CREDENTIAL_SECRET: keySchema,
  TURN_SECRET: keySchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  S3_SECRET_ACCESS_KEY: textSchema,
  SPEECH_API_KEY: textSchema,
  APNS_PRIVATE_KEY: textSchema.startsWith('-----BEGIN'),
});

const parametersSchema = z.object({
  MAIL_FROM: textSchema,
  SIP_WEBSOCKET_URL: z.url({ protocol: /^wss?$/ }),
  SIP_DOMAIN: z.hostname(),
  TURN_URLS: turnUrlsSchema,
  S3_ENDPOINT: httpUrlSchema,
  S3_BUCKET: textSchema,
  S3_REGION: textSchema,
  S3_ACCESS_KEY_ID: textSchema,
  TRANSCRIBER_URL: httpUrlSchema,
  LIVE_TRANSCRIBER_URL: httpUrlSchema,
  SYNTHESIZER_URL: httpUrlSchema,
  SYNTHESIZER_MODEL: textSchema,
  SYNTHESIZER_VOICE_EN: textSchema,
  SYNTHESIZER_VOICE_NL: textSchema,
  APNS_KEY_ID: textSchema,
  APNS_TEAM_ID: textSchema,
  APNS_BUNDLE_ID: textSchema,
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']),
});

const environmentSchema = parametersSchema.extend(secretsSchema.shape);
export type Environment = z.infer<typeof environmentSchema>;

export const SECRET_NAMES = Object.keys(secretsSchema.shape);
export const PARAMETER_NAMES = Object.keys(parametersSchema.shape);

/** Throws one error that names every missing or invalid setting, and never its value. */
export function parseEnvironment(env: NodeJS.ProcessEnv): Environment {
  const result = environmentSchema.safeParse(env, {
    error: (issue) => (issue.input ? undefined : 'Missing setting'),
  });
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
