import { useTranslation } from 'react-i18next';
import type { HealthStatus } from '../../../core/contracts/health';
import type { GlyphName } from '../../components/Glyph';
import ToneTag from '../../components/ToneTag';
import type { Tone } from '../../theme';

const APPEARANCES: Record<HealthStatus, { tone: Tone; icon: GlyphName }> = {
  normal: { tone: 'success', icon: 'check-circle' },
  at_risk: { tone: 'warning', icon: 'alert' },
  critical: { tone: 'error', icon: 'alert-octagon' },
};

type HealthStatusTagProps = { status: HealthStatus; testID?: string };

export default function HealthStatusTag({ status, testID }: HealthStatusTagProps) {
  const { t } = useTranslation();
  return (
    <ToneTag {...APPEARANCES[status]} label={t(`health.statuses.${status}`)} testID={testID} />
  );
}
