import { randomUUID } from 'node:crypto';
import type { Clock } from '../../../apps/server/src/services/services.ts';
import { FakeOrganisation } from './fake-organisation.ts';
import { addMinutes, MINUTES_PER_DAY } from '@trade-service/domain';

export const FAKE_XERO_CREDENTIALS = { clientId: 'fake-xero-client', clientSecret: 'fake-xero-secret' };

const ACCESS_TOKEN_MINUTES = 30;
const REFRESH_TOKEN_MINUTES = 60 * MINUTES_PER_DAY;
/** How long a refresh token still works after it has been replaced. */
const ROTATION_GRACE_MINUTES = 30;
const CODE_MINUTES = 5;

/** What one consent allows. */
export interface FakeGrant {
  organisations: FakeOrganisation[];
  scopes: string[];
  redirectUrl: string;
  isRevoked: boolean;
  refreshCount: number;
}

interface FakeToken {
  kind: 'code' | 'access' | 'refresh';
  grant: FakeGrant;
  expiresAt: string;
}

/** Xero's identity service, and the organisations that a consent can cover. */
export class FakeXero {
  url = '';
  readonly clock: Clock;
  readonly organisations: FakeOrganisation[] = [];
  readonly grants: FakeGrant[] = [];
  readonly tokens = new Map<string, FakeToken>();

  constructor(clock: Clock) {
    this.clock = clock;
  }

  addOrganisation(name: string): FakeOrganisation {
    const organisation = new FakeOrganisation(name, this.clock);
    this.organisations.push(organisation);
    return organisation;
  }

  /** Returns an authorization code. */
  grantAccess(fields: Pick<FakeGrant, 'organisations' | 'scopes' | 'redirectUrl'>): string {
    const grant = { ...fields, isRevoked: false, refreshCount: 0 };
    this.grants.push(grant);
    return this.issueToken('code', grant, CODE_MINUTES);
  }

  /** Returns null if the token is unknown, expired or revoked. */
  findGrant(kind: FakeToken['kind'], value: string): FakeGrant | null {
    const token = this.tokens.get(value);
    return token?.kind === kind && token.expiresAt > this.clock.now() && !token.grant.isRevoked ? token.grant : null;
  }

  /** Returns the body of a token response, or null for `invalid_grant`. */
  exchangeCode(code: string, redirectUrl: string): object | null {
    const grant = this.findGrant('code', code);
    this.tokens.delete(code);
    return grant?.redirectUrl === redirectUrl ? this.issueTokenPair(grant) : null;
  }

  refreshTokens(refreshToken: string): object | null {
    const grant = this.findGrant('refresh', refreshToken);
    const token = this.tokens.get(refreshToken);
    if (!grant || !token) return null;
    const graceEndsAt = addMinutes(this.clock.now(), ROTATION_GRACE_MINUTES);
    if (graceEndsAt < token.expiresAt) token.expiresAt = graceEndsAt;
    grant.refreshCount += 1;
    return this.issueTokenPair(grant);
  }

  private issueTokenPair(grant: FakeGrant): object {
    return {
      access_token: this.issueToken('access', grant, ACCESS_TOKEN_MINUTES),
      refresh_token: this.issueToken('refresh', grant, REFRESH_TOKEN_MINUTES),
      expires_in: ACCESS_TOKEN_MINUTES * 60,
      token_type: 'Bearer',
    };
  }

  private issueToken(kind: FakeToken['kind'], grant: FakeGrant, lifetimeMinutes: number): string {
    const value = `fake-${kind}-${randomUUID()}`;
    this.tokens.set(value, { kind, grant, expiresAt: addMinutes(this.clock.now(), lifetimeMinutes) });
    return value;
  }
}
