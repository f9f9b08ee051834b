import { randomUUID } from 'node:crypto';
import { SALE_SOUND, type PushMessage } from '../../core/contracts/alerts';

export function createPushMessage(): PushMessage {
  return {
    id: randomUUID(),
    kind: 'sale',
    title: 'New sale',
    body: 'Türkiye · 2 units · ₺1.299,00',
    sound: SALE_SOUND,
    sellerId: 'A1BELL',
    marketplaceId: 'A33AVAJ2PDY3EV',
    orderedAtMs: Date.parse('2027-01-07T09:00:00Z'),
  };
}
