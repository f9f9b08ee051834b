import cors from 'cors';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { ZodError, prettifyError } from 'zod';
import { listenOnPort } from '../stack/listenOnPort';
import { createBudgetUsageApi } from './ads/budgetUsage';
import { createCampaignControl } from './ads/campaignControl';
import { createCampaignsApi } from './ads/campaigns';
import { createAdsConsent } from './ads/consent';
import { createProfilesApi } from './ads/profiles';
import { createAdsReportFiles } from './ads/reportFiles';
import { createAdsReportsApi } from './ads/reports';
import { createSignInPages } from './auth/signInPages';
import { createTokenEndpoint } from './auth/tokenEndpoint';
import { createControlApi } from './control';
import { createBillingControl } from './device/billingControl';
import { createPushControl } from './device/pushControl';
import { createWidgetControl } from './device/widgetControl';
import { HttpError } from './httpError';
import { createInterceptionControl, interceptApiRequests } from './interception';
import { createControlPanel } from './panel/controlPanel';
import { createAccessDeniedError } from './seller/authorization';
import { createCatalogApi } from './seller/catalog';
import { createSellerConsent } from './seller/consent';
import { createIdentityApi } from './seller/identity';
import { createOrderMetricsApi } from './seller/orderMetrics';
import { createOrderSearchApi } from './seller/orderSearch';
import { createProductImages } from './seller/productImages';
import { createReportFileControl } from './seller/reportFileControl';
import { createSellerReportFiles } from './seller/reportFiles';
import { createSellerReportsApi } from './seller/reports';
import { Simulator } from './simulator';

type SimulatorOptions = {
  port: number;
  functionsUrl: string;
  bindAddress?: string;
  publicHost?: string;
};

const handleError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof HttpError) response.status(error.status).json(error.body);
  else if (error instanceof ZodError) response.status(400).json({ error: prettifyError(error) });
  else next(error);
};

function mountRoutes(app: Express, simulator: Simulator): void {
  const parseJson = express.json({ limit: '500mb', type: () => true });
  const intercept = interceptApiRequests(simulator);
  const rejectUnknownPath = () => {
    throw createAccessDeniedError();
  };

  app.use(
    '/control',
    cors(),
    parseJson,
    createControlApi(simulator),
    createInterceptionControl(simulator),
    createReportFileControl(simulator),
    createCampaignControl(simulator),
    createPushControl(simulator),
    createBillingControl(simulator),
    createWidgetControl(simulator),
  );
  app.use('/lwa', intercept, createTokenEndpoint(simulator));
  app.use('/seller-api/:region', intercept, parseJson, [
    createIdentityApi(simulator),
    createOrderMetricsApi(simulator),
    createOrderSearchApi(simulator),
    createSellerReportsApi(simulator),
    createCatalogApi(simulator),
    rejectUnknownPath,
  ]);
  app.use('/ads-api/:region', intercept, parseJson, [
    createProfilesApi(simulator),
    createAdsReportsApi(simulator),
    createBudgetUsageApi(simulator),
    createCampaignsApi(simulator),
    rejectUnknownPath,
  ]);
  app.use('/files', intercept, [
    createSellerReportFiles(simulator),
    createAdsReportFiles(simulator),
  ]);
  app.use(
    createControlPanel(simulator),
    createProductImages(simulator),
    createSellerConsent(simulator),
    createAdsConsent(simulator),
    createSignInPages(simulator),
  );
  app.use(handleError);
}

export async function startSimulator({
  port,
  functionsUrl,
  bindAddress,
  publicHost = 'localhost',
}: SimulatorOptions) {
  const app = express();
  const server = await listenOnPort(app, port, bindAddress);
  const simulator = new Simulator(`http://${publicHost}:${server.port}`, functionsUrl);
  mountRoutes(app, simulator);
  return { simulator, close: server.close };
}
