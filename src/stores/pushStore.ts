import { create } from 'zustand';
import type { PushMessage } from '../../core/contracts/alerts';
import type { OrderCountSample, PushedSale } from '../../core/pendingSales';
import type { PushPermission } from '../services/pushService';
import { onAccountRemoved } from './accountsStore';

type PushState = {
  /** Null until the system has been asked in this launch. */
  permission: PushPermission | null;
  /** The pushes that the open app is showing: the latest of each kind. */
  notices: PushMessage[];
  /** These two are keyed by channel, and tell whether Amazon's totals lack a pushed sale. */
  pushedSales: Record<string, PushedSale[]>;
  orderCountSamples: Record<string, OrderCountSample[]>;
};

export const usePushStore = create<PushState>(() => ({
  permission: null,
  notices: [],
  pushedSales: {},
  orderCountSamples: {},
}));

onAccountRemoved(() => {
  usePushStore.setState({ notices: [], pushedSales: {}, orderCountSamples: {} });
});

export function showNotice(push: PushMessage): void {
  usePushStore.setState(({ notices }) => ({
    notices: [...notices.filter(({ kind }) => kind !== push.kind), push],
  }));
}

export function dismissNotice(pushId: string): void {
  usePushStore.setState(({ notices }) => ({ notices: notices.filter(({ id }) => id !== pushId) }));
}
