import { create } from 'zustand';

export const SHELL_TABS = ['dashboard', 'analytics', 'health', 'menu'] as const;
export type ShellTab = (typeof SHELL_TABS)[number];

/** Not persisted: a seller opens the app for the Dashboard. */
export const useShellTabStore = create<{ activeTab: ShellTab }>(() => ({ activeTab: 'dashboard' }));

export function selectShellTab(activeTab: ShellTab): void {
  useShellTabStore.setState({ activeTab });
}
