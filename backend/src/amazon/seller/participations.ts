import { z } from 'zod';
import { MARKETPLACES, type Marketplace, type MarketplaceId } from '../../../../core/marketplaces';
import { parseResponse } from '../http';
import { callSellerApi, type SellerConnection } from './sellerApi';

export type Participation = { marketplace: Marketplace; storeName: string | null };

const participationsSchema = z.object({
  payload: z.array(
    z.object({
      marketplace: z.object({ id: z.string() }),
      storeName: z.string().nullish(),
      participation: z.object({ isParticipating: z.boolean() }),
    }),
  ),
});

/** Lists retail marketplaces only. Null on 403, which is how the wrong region answers. */
export async function fetchParticipations(
  connection: SellerConnection,
): Promise<Participation[] | null> {
  const response = await callSellerApi(connection, {
    operationName: 'getMarketplaceParticipations',
    path: '/sellers/v1/marketplaceParticipations',
  });
  if (response.status === 403) return null;

  const { payload } = parseResponse(response, participationsSchema);
  return MARKETPLACES.flatMap((marketplace) => {
    const entry = payload.find((candidate) => candidate.marketplace.id === marketplace.id);
    return entry?.participation.isParticipating
      ? { marketplace, storeName: entry.storeName ?? null }
      : [];
  });
}

/** The participation in `preferredId`, or else the first one. */
export function findHomeParticipation(
  participations: Participation[],
  preferredId: MarketplaceId,
): Participation | undefined {
  return (
    participations.find(({ marketplace }) => marketplace.id === preferredId) ?? participations[0]
  );
}
