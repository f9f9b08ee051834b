import { Router } from 'express';
import { z } from 'zod';
import { renderSimulatorPage } from '../html';
import { HttpError } from '../httpError';
import type { Simulator } from '../simulator';
import {
  STORE_MODES,
  cancelSubscription,
  findSubscription,
  getStoreMode,
  getTrialDayCount,
  refundSubscription,
  setStoreMode,
  startSubscription,
  summarizeSubscription,
} from './appStore';

const MONTHLY_PRICE = '$9.99';

const modeSchema = z.object({ mode: z.enum(STORE_MODES) });
const proofSchema = z.object({ proof: z.string() });

function getStoreEntitlement(simulator: Simulator) {
  const subscription = findSubscription(simulator);
  return {
    pro: subscription?.isActive ?? false,
    expiresAt: subscription?.expiresAtMs ?? null,
    proof: subscription?.proof ?? null,
  };
}

function renderManagementPage(simulator: Simulator): string {
  const cancelForm = findSubscription(simulator)?.willRenew
    ? '<form method="post"><button>Cancel subscription</button></form>'
    : '';
  const summary = `<p>Soldbell Pro: ${summarizeSubscription(simulator)}</p>`;
  return renderSimulatorPage('Subscriptions', `${summary}${cancelForm}`);
}

/** What the local BillingService and PurchaseVerifier call. */
function createStoreApi(simulator: Simulator): Router {
  return Router()
    .use((_request, _response, next) => {
      if (getStoreMode(simulator) !== 'unreachable') return next();
      throw new HttpError(503, { error: 'the store is in unreachable mode' });
    })
    .post('/plan', (_request, response) => {
      response.json({
        monthlyPrice: MONTHLY_PRICE,
        trialDayCount: getTrialDayCount(simulator),
        managementUrl: `${simulator.url}/control/store/manage`,
      });
    })
    .post('/purchase', (_request, response) => {
      const mode = getStoreMode(simulator);
      if (mode !== 'available') {
        response.json({ error: mode === 'declining' ? 'declined' : 'cancelled' });
        return;
      }
      startSubscription(simulator);
      response.json(getStoreEntitlement(simulator));
    })
    .post('/entitlement', (_request, response) => {
      response.json(getStoreEntitlement(simulator));
    })
    .post('/verify', (request, response) => {
      response.json(findSubscription(simulator, proofSchema.parse(request.body).proof));
    })
    .get('/manage', (_request, response) => {
      response.send(renderManagementPage(simulator));
    })
    .post('/manage', (request, response) => {
      cancelSubscription(simulator);
      response.redirect(303, request.originalUrl);
    });
}

export function createBillingControl(simulator: Simulator): Router {
  return Router()
    .use('/store', createStoreApi(simulator))
    .post('/billing/mode', (request, response) => {
      setStoreMode(simulator, modeSchema.parse(request.body).mode);
      response.json({});
    })
    .post('/billing/cancel', (_request, response) => {
      cancelSubscription(simulator);
      response.json({});
    })
    .post('/billing/refund', (_request, response) => {
      refundSubscription(simulator);
      response.json({});
    });
}
