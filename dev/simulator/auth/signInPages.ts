import { randomUUID } from 'node:crypto';
import escapeHtml from 'escape-html';
import { Router, urlencoded } from 'express';
import { getTestLogin } from '../../credentials';
import { renderSimulatorPage } from '../html';
import { HttpError } from '../httpError';
import { defineScenarioState, type Simulator } from '../simulator';

export type ConsentRequest = {
  /** Completes "Soldbell asks for access to your …". */
  scopeDescription: string;
  getAllowedUrl: (sellerId: string) => string;
  /** Without one, cancelling closes the window, since seller consent has no cancel callback. */
  cancelledUrl?: string;
};

const getConsents = defineScenarioState(
  () => new Map<string, ConsentRequest & { sellerId?: string }>(),
);

function renderSignInForm(simulator: Simulator, consentId: string, errorText = ''): string {
  const loginItems = [...simulator.ledger.accounts.values()].map(
    ({ sellerId, marketplaces }) =>
      `<li><code>${escapeHtml(getTestLogin(sellerId))}</code> ${marketplaces.join(', ')}</li>`,
  );
  return renderSimulatorPage(
    'Seller login',
    `${errorText && `<p role="alert">${errorText}</p>`}
    <form method="post" action="/consents/${consentId}/sign-in">
      <label for="email">Email</label><input id="email" name="email" type="email" required autofocus>
      <label for="password">Password</label><input id="password" name="password" type="password" required>
      <button>Sign in</button>
    </form>
    <h2>Test logins</h2><ul>${loginItems.join('')}</ul><p>Any non-empty password works.</p>`,
  );
}

/** Returns the sign-in page that starts a consent. */
export function beginConsent(simulator: Simulator, request: ConsentRequest): string {
  const consentId = randomUUID();
  getConsents(simulator).set(consentId, request);
  return renderSignInForm(simulator, consentId);
}

export function createSignInPages(simulator: Simulator): Router {
  function getConsent(consentId: string) {
    const consent = getConsents(simulator).get(consentId);
    if (!consent) throw new HttpError(404, { error: `unknown consent ${consentId}` });
    return consent;
  }

  return Router()
    .post('/consents/:consentId/sign-in', urlencoded(), (request, response) => {
      const { consentId } = request.params;
      const consent = getConsent(consentId);
      const email = String(request.body.email).trim().toLowerCase();
      const sellerId = [...simulator.ledger.accounts.keys()].find(
        (id) => getTestLogin(id) === email,
      );
      if (!sellerId || !request.body.password) {
        response.send(renderSignInForm(simulator, consentId, 'Use one of the test logins below.'));
        return;
      }
      consent.sellerId = sellerId;
      response.send(
        renderSimulatorPage(
          'Authorize Soldbell',
          `<p>Soldbell asks for access to your ${consent.scopeDescription}.</p>
          <form method="post">
            <button formaction="/consents/${consentId}/allow">Allow</button>
            <button formaction="/consents/${consentId}/cancel">Cancel</button>
          </form>`,
        ),
      );
    })
    .post('/consents/:consentId/allow', (request, response) => {
      const { sellerId, getAllowedUrl } = getConsent(request.params.consentId);
      if (!sellerId) throw new HttpError(403, { error: 'consent has no signed-in seller' });
      response.redirect(303, getAllowedUrl(sellerId));
    })
    .post('/consents/:consentId/cancel', (request, response) => {
      const { cancelledUrl } = getConsent(request.params.consentId);
      if (cancelledUrl) return response.redirect(303, cancelledUrl);
      const bodyHtml = '<p>You can close this window.</p><script>onload = () => close()</script>';
      response.send(renderSimulatorPage('Nothing was authorized', bodyHtml));
    });
}
