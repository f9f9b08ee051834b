import { hash, randomBytes } from 'node:crypto';
import { SIGN_IN_RETURN_URL } from '../../core/appLinks';
import { OperationError } from '../../core/errors';
import { PORTS } from '../../dev/addresses';
import { getTestLogin } from '../../dev/credentials';
import { getStore } from '../../dev/simulator/stores';
import type { TestStack } from './testStack';

type ConsentOptions = {
  /** Added to the query of the backend's start URL, replacing any default. */
  startParameters?: Record<string, string>;
  /** Edits each redirect's URL before it is followed. */
  editUrl?: (url: URL) => void | Promise<void>;
};

/** Plays an install of the app, and its browser, over HTTP. */
export class TestPhone {
  userId?: string;
  idToken?: string;
  readonly sealedTokens = new Map<string, string>();
  private cookie = '';
  private readonly stack: TestStack;

  constructor(stack: TestStack) {
    this.stack = stack;
  }

  /** Follows redirects until a page answers or the browser would return to the app. */
  async navigate(
    startUrl: URL,
    init: RequestInit = {},
    editUrl?: ConsentOptions['editUrl'],
  ): Promise<{ url: URL; status?: number; html: string }> {
    const returnsToApp =
      !startUrl.protocol.startsWith('http') || startUrl.origin === this.stack.addresses.appUrl;
    if (returnsToApp) return { url: startUrl, html: '' };
    if (startUrl.hostname !== 'localhost')
      throw new Error(`redirect leaves this machine: ${startUrl}`);
    const response = await fetch(startUrl, {
      ...init,
      redirect: 'manual',
      headers: { cookie: this.cookie },
    });
    this.cookie = response.headers.get('set-cookie')?.split(';')[0] ?? this.cookie;
    const html = await response.text();
    const location = response.headers.get('location');
    if (!location) return { url: startUrl, status: response.status, html };
    const nextUrl = new URL(location, startUrl);
    await editUrl?.(nextUrl);
    return this.navigate(nextUrl, {}, editUrl);
  }

  /** Opens the backend's start URL, which leads to the simulator's sign-in form. */
  async startConsent(sellerId: string, startParameters?: ConsentOptions['startParameters']) {
    const codeVerifier = randomBytes(32).toString('base64url');
    const homeCountry = this.stack.simulator.ledger.accounts.get(sellerId)?.marketplaces[0] ?? 'US';
    const query = new URLSearchParams({
      grant: 'seller',
      marketplace_id: getStore(homeCountry).id,
      redirect_uri: SIGN_IN_RETURN_URL,
      state: randomBytes(8).toString('hex'),
      code_challenge: hash('sha256', codeVerifier, 'base64url'),
      code_challenge_method: 'S256',
      ...startParameters,
    });
    return { ...(await this.openOauthPath(`start?${query}`)), codeVerifier };
  }

  openOauthPath(pathAndQuery: string) {
    return this.navigate(new URL(`${this.stack.addresses.functionsUrl}/oauth/${pathAndQuery}`));
  }

  /** Signs in on the simulator's page and allows access. */
  async allowAccess(
    signInPage: { url: URL; html: string },
    sellerId: string,
    editUrl?: ConsentOptions['editUrl'],
  ) {
    const formPath = /action="([^"]+)"/.exec(signInPage.html)?.[1];
    if (!formPath)
      throw new Error(`expected the sign-in form at ${signInPage.url}, got: ${signInPage.html}`);

    const formUrl = new URL(formPath, signInPage.url);
    const body = new URLSearchParams({ email: getTestLogin(sellerId), password: 'any' });
    await this.navigate(formUrl, { method: 'POST', body });
    return this.navigate(new URL('allow', formUrl), { method: 'POST' }, editUrl);
  }

  async giveConsent(sellerId: string, { startParameters, editUrl }: ConsentOptions = {}) {
    const { codeVerifier, ...signInPage } = await this.startConsent(sellerId, startParameters);
    const result = await this.allowAccess(signInPage, sellerId, editUrl);
    return {
      ...result,
      code: result.url.searchParams.get('code'),
      error: result.url.searchParams.get('error'),
      codeVerifier,
    };
  }

  async openSession(customToken: string): Promise<void> {
    const response = await fetch(
      `http://127.0.0.1:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=dev`,
      {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ token: customToken, returnSecureToken: true }),
      },
    );
    const { idToken } = await response.json();
    this.idToken = idToken;
    this.userId = JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString()).sub;
  }

  async connectSeller(sellerId: string, options?: ConsentOptions) {
    const { code, codeVerifier } = await this.giveConsent(sellerId, options);
    const session = await this.callOperation('redeemSellerCode', { code, codeVerifier });
    this.sealedTokens.set(sellerId, session.sealedToken);
    await this.openSession(session.customToken);
    return session;
  }

  /** Starts a session from the stored seals, as the app does at launch. */
  async resumeSession() {
    const sealedTokens = [...this.sealedTokens.values()];
    this.idToken = undefined;
    const session = await this.callOperation('resumeSession', { sealedTokens });
    for (const { sellerId, sealedToken } of session.resealedTokens) {
      this.sealedTokens.set(sellerId, sealedToken);
    }
    await this.openSession(session.customToken);
    return session;
  }

  /** Keeps the sealed token, so that a test can try it afterwards. */
  disconnectAccount(sellerId: string) {
    return this.callOperation('disconnectAccount', {
      sealedToken: this.sealedTokens.get(sellerId),
    });
  }

  refreshAccount(sellerId: string) {
    return this.callOperation('refreshAccount', { sellerId });
  }

  /** `loginSellerId` is the login used on Amazon's page. */
  async connectAds(sellerId: string, loginSellerId = sellerId) {
    const { code, codeVerifier } = await this.giveConsent(loginSellerId, {
      startParameters: { grant: 'ads' },
    });
    return this.callOperation('redeemAdsCode', { sellerId, code, codeVerifier });
  }

  /** Rejects with an error whose `code` is the backend's error code. */
  async callOperation(name: string, data: unknown) {
    const { result, error } = await (
      await this.postOperation(name, data, 'application/json')
    ).json();
    if (error)
      throw new OperationError(error.details?.code ?? error.status, `${name}: ${error.message}`);
    return result;
  }

  async streamOperation(name: string, data: unknown) {
    const text = await (await this.postOperation(name, data, 'text/event-stream')).text();
    const events = [...text.matchAll(/^data: (.*)$/gm)].map(([, json]) => JSON.parse(json));
    const { result, error } = events.pop();
    if (error)
      throw new OperationError(error.details?.code ?? error.status, `${name}: ${error.message}`);
    return { chunks: events.map(({ message }) => message), result };
  }

  private postOperation(name: string, data: unknown, accept: string) {
    return fetch(`${this.stack.addresses.functionsUrl}/api/${name}`, {
      method: 'POST',
      headers: {
        accept,
        'content-type': 'application/json',
        ...(this.idToken && { authorization: `Bearer ${this.idToken}` }),
      },
      body: JSON.stringify({ data }),
    });
  }
}
