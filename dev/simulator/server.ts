import cors from 'cors';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { ZodError, prettifyError } from 'zod';
import { listenOnPort } from '../stack/listenOnPort';
import { createSignInPages } from './auth/signInPages';
import { createTokenEndpoint } from './auth/tokenEndpoint';
import { createControlApi } from './control';
import { HttpError } from './httpError';
import { createInterceptionControl, interceptApiRequests } from './interception';
import { createAccessDeniedError } from './seller/authorization';
import { createSellerConsent } from './seller/consent';
import { createIdentityApi } from './seller/identity';
import { createOrderMetricsApi } from './seller/orderMetrics';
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
  );
  app.use('/lwa', intercept, createTokenEndpoint(simulator));
  app.use('/seller-api/:region', intercept, parseJson, [
    createIdentityApi(simulator),
    createOrderMetricsApi(simulator),
    rejectUnknownPath,
  ]);
  app.use(createSellerConsent(simulator), createSignInPages(simulator));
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
