import type { Channel } from '../../../core/channels';
import { hourlyOrdersSchema, type HourlyOrders } from '../../../core/contracts/sales';
import {
  getStorageKey,
  getStoredQueryOptions,
  updateAccountValues,
  type StoragePath,
} from './accountStorage';
import { readStoredValue } from './storedValues';

const getPath = (channel: Channel): StoragePath => [
  channel.sellerId,
  'hourlyOrders',
  channel.marketplace.id,
];

function readHourlyOrders(channel: Channel): Promise<HourlyOrders | null> {
  return readStoredValue(getStorageKey(getPath(channel)), hourlyOrdersSchema);
}

export function writeHourlyOrders(
  channel: Channel,
  { day, orderCounts }: HourlyOrders,
): Promise<void> {
  const path = getPath(channel);
  return updateAccountValues(path, async () => [[getStorageKey(path), { day, orderCounts }]]);
}

export function getHourlyOrdersQueryOptions(channel: Channel) {
  return getStoredQueryOptions(getPath(channel), () => readHourlyOrders(channel));
}
