import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { setAlertEnabled, type AlertSettings } from '../../../core/alertSettings';
import SurfaceCard from '../../components/SurfaceCard';
import { useAlertSettingsStore } from '../../stores/alertSettingsStore';
import { defineStyles, gaps } from '../../theme';
import AlertSwitchRow from './AlertSwitchRow';

type AlertCardProps = { kind: keyof AlertSettings; children: ReactNode };

/** One alert's main switch, above its choices for each marketplace. */
export default function AlertCard({ kind, children }: AlertCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEnabled = useAlertSettingsStore((state) => state.settings[kind].isEnabled);
  return (
    <SurfaceCard>
      <AlertSwitchRow
        title={t(`alerts.${kind}.title`)}
        subtitle={t(`alerts.${kind}.subtitle`)}
        value={isEnabled}
        applyValue={(settings, value) => setAlertEnabled(settings, kind, value)}
        testID={`alert-${kind}`}
      />
      {children ? <View style={styles.details}>{children}</View> : null}
    </SurfaceCard>
  );
}

const useStyles = defineStyles((palette) => ({
  details: { paddingTop: gaps.tight, borderTopWidth: 1, borderColor: palette.border },
}));
