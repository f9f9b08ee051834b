import { create } from 'zustand';

export const ANALYTICS_TABS = [
  'sales',
  'monthly',
  'growth',
  'compare',
  'returns',
  'net',
  'organic',
  'efficiency',
] as const;
export type AnalyticsTab = (typeof ANALYTICS_TABS)[number];

/** Keeps the seller's place while another shell tab is open. */
export const useAnalyticsViewStore = create<{ activeTab: AnalyticsTab }>(() => ({
  activeTab: 'sales',
}));
