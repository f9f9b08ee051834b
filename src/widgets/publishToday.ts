import pLimit from 'p-limit';
import { listChannels, type Channel } from '../../core/channels';
import { getTrailingRange, listYears } from '../../core/days';
import { ACTIVITY_WINDOW_DAYS, type ChannelSales } from '../../core/salesSummary';
import { buildTodayTimeline } from '../../core/todayTimeline';
import { getDeviceServices, getNowMs } from '../services/deviceServices';
import { salesTable } from '../services/figures/salesTable';
import { getAccounts } from '../stores/accountsStore';
import { restoreStores } from '../stores/restoreStores';
import { formatWidgetSnapshot } from './widgetContent';

// One run at a time, so that an older snapshot never replaces a newer one.
const runExclusively = pLimit(1);
let queuedRun: Promise<void> | undefined;

async function readChannelSales(channel: Channel): Promise<ChannelSales> {
  const years = listYears(getTrailingRange(channel.today, ACTIVITY_WINDOW_DAYS));
  return { channel, ...(await salesTable.readSeries(channel, years)) };
}

async function publishStoredFigures(): Promise<void> {
  const nowMs = getNowMs();
  const channelSales = await Promise.all(listChannels(getAccounts(), nowMs).map(readChannelSales));
  const timeline = buildTodayTimeline(channelSales, nowMs);
  const { push, widgetPublisher } = getDeviceServices();
  await Promise.all([
    // Zero hides the badge, which is also right for an unknown count.
    push?.setBadge(timeline[0].orderCount ?? 0),
    widgetPublisher.publish(formatWidgetSnapshot(timeline)),
  ]);
}

/** Shows today's stored figures on the widgets and the badge. Waiting calls share one run. */
export function publishToday(): Promise<void> {
  queuedRun ??= runExclusively(async () => {
    queuedRun = undefined;
    // Until then the accounts store is empty, which would read as a disconnect.
    await restoreStores();
    await publishStoredFigures();
  });
  return queuedRun;
}
