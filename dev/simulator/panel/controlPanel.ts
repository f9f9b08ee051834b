import { readFile } from 'node:fs/promises';
import { Router, json } from 'express';
import { getTestLogin } from '../../credentials';
import { summarizeSubscription } from '../device/appStore';
import { renderSimulatorPage } from '../html';
import type { Simulator } from '../simulator';
import { PANEL_ACTIONS, panelFormSchema } from './panelActions';

const PANEL_DIRECTORY = 'dev/simulator/panel';

/** The simulator's front page. */
export function createControlPanel(simulator: Simulator): Router {
  const router = Router()
    .get('/', async (_request, response) => {
      const bodyHtml = await readFile(`${PANEL_DIRECTORY}/panel.html`, 'utf8');
      response.send(renderSimulatorPage('Control panel', bodyHtml));
    })
    .get('/panel/panel.js', (_request, response) =>
      response.sendFile('panel.js', { root: PANEL_DIRECTORY }),
    )
    .get('/panel/state', (_request, response) => {
      const accounts = [...simulator.ledger.accounts.values()];
      response.json({
        now: new Date(simulator.getNowMs()).toUTCString(),
        logins: accounts.map(({ sellerId }) => getTestLogin(sellerId)),
        storefronts: accounts.flatMap(({ sellerId, marketplaces }) =>
          marketplaces.map((marketplace) => `${sellerId} ${marketplace}`),
        ),
        subscription: summarizeSubscription(simulator),
      });
    });
  for (const [name, runAction] of Object.entries(PANEL_ACTIONS)) {
    router.post(`/panel/${name}`, json(), async (request, response) => {
      response.json({ message: await runAction(simulator, panelFormSchema.parse(request.body)) });
    });
  }
  return router;
}
