import { expect, test, vi } from 'vitest';
import { logFailure } from '../logFailure';
import { dispatchOperation } from './dispatchOperation';
import { ROUTES } from './routeTable';

vi.mock('./routeTable', () => ({ ROUTES: {} }));
vi.mock('../logFailure');

const REQUEST = { rawRequest: { path: '/streamSales' } };
const CHUNK = { ok: false, marketplaceId: 'ATVPDKIKX0DER', errorCode: 'throttled' };

test('a chunk sent to a closed connection is logged, and the operation finishes', async () => {
  const writeError = new Error('write EPIPE');
  ROUTES.streamSales = async ({ sendChunk }) => {
    sendChunk(CHUNK);
    return {};
  };

  await dispatchOperation({}, REQUEST, { sendChunk: () => Promise.reject(writeError) });

  expect(logFailure).toHaveBeenCalledWith('sendChunk', writeError);
});

test('a chunk sent after the operation has ended is dropped', async () => {
  const response = { sendChunk: vi.fn().mockResolvedValue(true) };
  ROUTES.streamSales = vi.fn().mockResolvedValue({});
  await dispatchOperation({}, REQUEST, response);

  ROUTES.streamSales.mock.lastCall[0].sendChunk(CHUNK);

  expect(response.sendChunk).not.toHaveBeenCalled();
});
