import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';
import type { AdProduct, CampaignFailure } from '../../../../core/contracts/campaigns';
import { getErrorCode } from '../../../../core/errors';
import { splitIntoBatches } from '../../../../core/lists';
import { logFailure } from '../../logFailure';
import { callAdsApi, parseAdsResponse, type AdsConnection } from './adsApi';
import { ENTITY_LIMITS, type EntityType } from './entityQueries';

// CONFLICT is left out: it signals a concurrent edit, which a resend would overwrite.
const RETRYABLE_ERROR_CODES = ['TOO_MANY_REQUESTS', 'INTERNAL_ERROR'];
const RETRY_DELAYS_MS = [250, 1000];
const MAX_MESSAGE_LENGTH = 300;

export type EntityUpdate = {
  /** One item of the request body. It holds absolute values, so resending it is safe. */
  item: object;
  /** Whether the entity that Amazon returned has the value that was sent. */
  isApplied: (entity: unknown) => boolean;
};

type UpdateScope = { profileId: string; adProduct: AdProduct; entityType: EntityType };

type UpdateFailure = CampaignFailure & { isRetryable?: boolean };

const entriesSchema = z
  .array(
    z.object({
      index: z.int(),
      campaign: z.unknown().optional(),
      adGroup: z.unknown().optional(),
      target: z.unknown().optional(),
      errors: z
        .array(z.object({ code: z.string().nullish(), message: z.string().nullish() }))
        .nullish(),
    }),
  )
  .nullish()
  .transform((entries) => entries ?? []);

const multiStatusSchema = z.object({
  success: entriesSchema,
  partialSuccess: entriesSchema,
  error: entriesSchema,
});

type ResponseEntry = z.infer<typeof entriesSchema>[number];

function findFailure(update: EntityUpdate, entry: ResponseEntry | undefined): UpdateFailure | null {
  const entity = entry?.campaign ?? entry?.adGroup ?? entry?.target;
  if (update.isApplied(entity)) return null;
  const [error] = entry?.errors ?? [];
  if (!error) return { reason: entity ? 'not_applied' : 'unconfirmed' };
  return {
    reason: 'refused',
    amazonMessage: error.message?.slice(0, MAX_MESSAGE_LENGTH),
    isRetryable: RETRYABLE_ERROR_CODES.includes(error.code ?? ''),
  };
}

async function sendBatch(
  connection: AdsConnection,
  { profileId, entityType }: UpdateScope,
  updates: EntityUpdate[],
): Promise<(UpdateFailure | null)[]> {
  const operationName = `update ${entityType}`;
  try {
    const response = await callAdsApi(connection, {
      operationName,
      path: `/adsApi/v1/update/${entityType}`,
      profileId,
      json: { [entityType]: updates.map(({ item }) => item) },
    });
    if (response.status === 401) return updates.map(() => ({ reason: 'view_only' }));
    const { success, partialSuccess, error } = parseAdsResponse(response, multiStatusSchema);
    // Errors carry no id, only the item's index in this request.
    const entriesByIndex = new Map(
      [...success, ...partialSuccess, ...error].map((entry) => [entry.index, entry]),
    );
    return updates.map((update, index) => findFailure(update, entriesByIndex.get(index)));
  } catch (error) {
    logFailure(operationName, error);
    const code = getErrorCode(error);
    const isRefusal = code === 'throttled' || code === 'amazon_rejected' || code === 'ads_revoked';
    return updates.map(() => ({ reason: isRefusal ? code : 'unconfirmed' }));
  }
}

/** Returns one failure per update, in order, with null for each confirmed write. Never rejects. */
export async function updateEntities(
  connection: AdsConnection,
  scope: UpdateScope,
  updates: EntityUpdate[],
  onBatchHandled: (handledCount: number) => void,
): Promise<(CampaignFailure | null)[]> {
  const failures = new Map<EntityUpdate, UpdateFailure | null | undefined>();
  async function sendAndRecord(batch: EntityUpdate[]): Promise<void> {
    const batchFailures = await sendBatch(connection, scope, batch);
    batch.forEach((update, index) => failures.set(update, batchFailures[index]));
  }

  const { updateSize } = ENTITY_LIMITS[scope.adProduct][scope.entityType];
  for (const batch of splitIntoBatches(updates, updateSize)) {
    await sendAndRecord(batch);
    for (const delayMs of RETRY_DELAYS_MS) {
      const retryableUpdates = batch.filter((update) => failures.get(update)?.isRetryable);
      if (retryableUpdates.length === 0) break;
      await delay(delayMs);
      await sendAndRecord(retryableUpdates);
    }
    onBatchHandled(batch.length);
  }
  return updates.map((update) => failures.get(update) ?? null);
}
