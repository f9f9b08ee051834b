import { randomUUID } from 'node:crypto';
import { defineScenarioState, type Simulator } from '../simulator';
import { DAY_MS, MINUTE_MS } from '../time';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const ADS_GRANT_LIFETIME_MS = 365 * DAY_MS;
export const ACCESS_TOKEN_SECONDS = 3600;

export type GrantKind = 'seller' | 'ads';

export type Grant = {
  kind: GrantKind;
  sellerId: string;
  refreshToken: string;
  createdAtMs: number;
  isRevoked: boolean;
};

type Credential = { grant: Grant; expiresAtMs: number };

const getState = defineScenarioState(() => ({
  grants: new Map<string, Grant>(),
  codes: new Map<string, Credential>(),
  accessTokens: new Map<string, Credential>(),
}));

function isGrantActive(simulator: Simulator, grant: Grant): boolean {
  const hasLapsed =
    grant.kind === 'ads' && simulator.getNowMs() >= grant.createdAtMs + ADS_GRANT_LIFETIME_MS;
  return !grant.isRevoked && !hasLapsed;
}

export function createGrant(simulator: Simulator, kind: GrantKind, sellerId: string): Grant {
  const refreshToken = `Atzr|${randomUUID()}`;
  const grant = {
    kind,
    sellerId,
    refreshToken,
    createdAtMs: simulator.getNowMs(),
    isRevoked: false,
  };
  getState(simulator).grants.set(refreshToken, grant);
  return grant;
}

export function issueCode(simulator: Simulator, kind: GrantKind, sellerId: string): string {
  const code = randomUUID();
  const grant = createGrant(simulator, kind, sellerId);
  getState(simulator).codes.set(code, {
    grant,
    expiresAtMs: simulator.getNowMs() + CODE_LIFETIME_MS,
  });
  return code;
}

export function consumeCode(simulator: Simulator, code: string): Grant | undefined {
  const credential = getState(simulator).codes.get(code);
  getState(simulator).codes.delete(code);
  return credential && credential.expiresAtMs > simulator.getNowMs() ? credential.grant : undefined;
}

export function findActiveGrant(simulator: Simulator, refreshToken: string): Grant | undefined {
  const grant = getState(simulator).grants.get(refreshToken);
  return grant && isGrantActive(simulator, grant) ? grant : undefined;
}

export function issueAccessToken(simulator: Simulator, grant: Grant): string {
  const accessToken = `Atza|${randomUUID()}`;
  const expiresAtMs = simulator.getNowMs() + ACCESS_TOKEN_SECONDS * 1000;
  getState(simulator).accessTokens.set(accessToken, { grant, expiresAtMs });
  return accessToken;
}

export function checkAccessToken(
  simulator: Simulator,
  kind: GrantKind,
  accessToken: string,
): Grant | 'expired' | 'invalid' {
  const credential = getState(simulator).accessTokens.get(accessToken);
  if (credential?.grant.kind !== kind || !isGrantActive(simulator, credential.grant))
    return 'invalid';
  return credential.expiresAtMs > simulator.getNowMs() ? credential.grant : 'expired';
}

export function revokeGrants(simulator: Simulator, kind: GrantKind, sellerId: string): void {
  for (const grant of getState(simulator).grants.values()) {
    if (grant.kind === kind && grant.sellerId === sellerId) grant.isRevoked = true;
  }
}

export function listGrants(simulator: Simulator): Grant[] {
  return [...getState(simulator).grants.values()];
}

/** Makes a grant from `listGrants` valid again after another scenario was loaded. */
export function restoreGrant(simulator: Simulator, grant: Grant): void {
  getState(simulator).grants.set(grant.refreshToken, grant);
}
