import { useMemo } from 'react';
import { listChannels, type Channel } from '../../core/channels';
import { useAccountsStore } from '../stores/accountsStore';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';

export function useChannels(): Channel[] {
  const accounts = useAccountsStore((state) => state.accounts);
  const nowMs = useCurrentMinuteMs();
  return useMemo(() => listChannels(accounts, nowMs), [accounts, nowMs]);
}
