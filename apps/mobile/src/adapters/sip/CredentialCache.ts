import type { SipCredentials } from '@callega/core/api';
import type { Clock } from '@callega/core/dates';

const RENEWAL_MARGIN_MS = 5 * 60_000;
/** Half the credentials' lifetime. It renews them in time on a phone whose clock runs behind. */
const MAX_AGE_MS = 30 * 60_000;

/** Checks the expiry on each use, because timers do not run while the phone sleeps. */
export class CredentialCache {
  private entry: { credentials: SipCredentials; renewAtMs: number } | null = null;

  constructor(
    private readonly fetchCredentials: () => Promise<SipCredentials>,
    private readonly clock: Clock,
  ) {}

  async getCredentials(): Promise<SipCredentials> {
    const nowMs = this.clock.now().getTime();
    if (this.entry !== null && nowMs < this.entry.renewAtMs) return this.entry.credentials;
    const credentials = await this.fetchCredentials();
    const renewAtMs = Math.min(
      Date.parse(credentials.expiresAt) - RENEWAL_MARGIN_MS,
      nowMs + MAX_AGE_MS,
    );
    this.entry = { credentials, renewAtMs };
    return credentials;
  }

  clear(): void {
    this.entry = null;
  }
}
