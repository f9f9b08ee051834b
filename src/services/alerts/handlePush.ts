import { StackActions } from '@react-navigation/native';
import type { Channel } from '../../../core/channels';
import type { PushMessage } from '../../../core/contracts/alerts';
import { listRecentSales } from '../../../core/pendingSales';
import { getLocalDay } from '../../../core/zoneOffsets';
import { navigationRef } from '../../navigation';
import { openToday } from '../../openToday';
import { findAccount, getChannels } from '../../stores/accountsStore';
import { dismissNotice, showNotice, usePushStore } from '../../stores/pushStore';
import { selectShellTab } from '../../stores/shellTabStore';
import { getNowMs } from '../deviceServices';
import type { ReceivedPush } from '../pushService';
import { SYNC_KEY, queryClient } from '../queryClient';

const queuedSyncKeys = new Set<string>();

function findPushChannel({ sellerId, marketplaceId }: PushMessage): Channel | undefined {
  return getChannels().find(
    (channel) => channel.sellerId === sellerId && channel.marketplace.id === marketplaceId,
  );
}

function recordPushedSale(push: PushMessage): void {
  const channel = findPushChannel(push);
  const { id: pushId, orderedAtMs } = push;
  if (!channel || orderedAtMs === null) return;
  const sale = { pushId, orderedAtMs, day: getLocalDay(channel.zoneOffsets, orderedAtMs) };
  usePushStore.setState(({ pushedSales }) => {
    const otherSales = (pushedSales[channel.key] ?? []).filter((other) => other.pushId !== pushId);
    return {
      pushedSales: {
        ...pushedSales,
        [channel.key]: listRecentSales([...otherSales, sale], getNowMs()),
      },
    };
  });
}

/** A running sync may predate the push, so another follows it. A burst of pushes shares that one. */
async function queueSync(queryKey: string[]): Promise<void> {
  const queuedKey = queryKey.join(':');
  if (queuedSyncKeys.has(queuedKey)) return;
  queuedSyncKeys.add(queuedKey);
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  queuedSyncKeys.delete(queuedKey);
  await queryClient.invalidateQueries({ queryKey });
}

/** Opens Account Health, the marketplace's products on Today, or else the Dashboard on Today. */
export async function openPush(push: PushMessage): Promise<void> {
  dismissNotice(push.id);
  if (push.kind === 'health') {
    selectShellTab('health');
    if (navigationRef.isReady()) navigationRef.dispatch(StackActions.popTo('Shell'));
    return;
  }
  await openToday();
  if (push.kind === 'spend')
    navigationRef.navigate('ProductAdSpend', { channelKey: findPushChannel(push)?.key });
}

export function handlePush(push: ReceivedPush): void {
  if (!findAccount(push.sellerId)) return;
  recordPushedSale(push);
  void queueSync(push.kind === 'sale' ? [SYNC_KEY, 'sales', push.sellerId] : [SYNC_KEY]);
  if (push.wasTapped) void openPush(push);
  else showNotice(push);
}
