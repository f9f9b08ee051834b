import { useMutation } from '@tanstack/react-query';
import type { AlertSettings } from '../../core/alertSettings';
import { saveAlertSettings } from '../services/alerts/saveAlertSettings';

/** Each caller gets its own pending and error state. */
export function useSaveAlertSettings() {
  return useMutation({
    mutationFn: (changeSettings: (current: AlertSettings) => AlertSettings) =>
      saveAlertSettings(changeSettings),
  });
}
