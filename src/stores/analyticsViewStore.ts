import { create } from 'zustand';

const PAID_TABS = ['net', 'organic', 'efficiency'] as const;
type PaidTab = (typeof PAID_TABS)[number];

export const ANALYTICS_TABS = [
  'sales',
  'monthly',
  'growth',
  'compare',
  'returns',
  ...PAID_TABS,
] as const;
export type AnalyticsTab = (typeof ANALYTICS_TABS)[number];

export function isPaidTab(tab: AnalyticsTab): tab is PaidTab {
  return PAID_TABS.some((paidTab) => paidTab === tab);
}

/** These always show thirteen months, so no period applies. */
export function isMonthlyHistoryTab(tab: AnalyticsTab): boolean {
  return tab === 'monthly' || tab === 'net';
}

export type ChartMeasure = 'sales' | 'units';

type AnalyticsView = {
  activeTab: AnalyticsTab;
  granularity: 'day' | 'week';
  measure: ChartMeasure;
};

/** Keeps the selected view while another shell tab is open. */
export const useAnalyticsViewStore = create<AnalyticsView>(() => ({
  activeTab: 'sales',
  granularity: 'day',
  measure: 'sales',
}));
