import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_CAMPAIGN_COUNT } from '../../../core/contracts/campaigns';
import Glyph from '../../components/Glyph';
import GlyphButton from '../../components/GlyphButton';
import InlineBanner from '../../components/InlineBanner';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import type { CampaignSelection } from '../../hooks/useCampaignSelection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCount } from '../../i18n/figures';
import { defineStyles, gaps, radii } from '../../theme';
import type { ChangeRequest } from './ChangeSheet';

const ACTIONS = [
  { name: 'enabled', icon: 'play-circle-outline', testID: 'enable-campaigns' },
  { name: 'paused', icon: 'pause-circle-outline', testID: 'pause-campaigns' },
  { name: 'setBid', icon: 'pencil-outline', testID: 'set-bid' },
  { name: 'scaleBid', icon: 'percent-outline', testID: 'bid-by-percent' },
] as const;

type BulkActionsProps = {
  selection: CampaignSelection;
  onRequest: (request: ChangeRequest) => void;
};

export default function BulkActions({ selection, onRequest }: BulkActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const items = selection.selectedItems;
  const isTooLarge = items.length > MAX_CAMPAIGN_COUNT;

  function handleAction(name: (typeof ACTIONS)[number]['name']): void {
    if (name === 'setBid' || name === 'scaleBid') onRequest({ items, formType: name });
    else onRequest({ items, action: { type: 'setState', state: name } });
  }

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <ThemedText variant="strong" testID="selected-count">
          {t('campaigns.selectedCount', { formattedCount: formatCount(items.length) })}
        </ThemedText>
        <GlyphButton
          icon="close"
          color="textMuted"
          label={t('campaigns.clearSelection')}
          onPress={selection.clearSelection}
        />
      </View>
      {!isOnline && <InlineBanner tone="warning" message={t('campaigns.offline')} />}
      {isTooLarge && (
        <InlineBanner
          tone="warning"
          message={t('campaigns.tooManyCampaigns', { limit: formatCount(MAX_CAMPAIGN_COUNT) })}
        />
      )}
      <View style={styles.tiles}>
        {ACTIONS.map(({ name, icon, testID }) => (
          <Tappable
            key={name}
            disabled={!isOnline || isTooLarge}
            onPress={() => handleAction(name)}
            testID={testID}
            style={styles.tile}
          >
            <Glyph name={icon} />
            <ThemedText variant="tag" color="primary">
              {t(`campaigns.actions.${name}`)}
            </ThemedText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { gap: gaps.small },
  // The close button's touch target overlaps the bar's padding.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -gaps.large,
    marginRight: -gaps.large,
    marginBottom: -gaps.small,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.small },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: gaps.tight,
    paddingHorizontal: gaps.small,
    paddingVertical: gaps.medium,
    borderRadius: radii.row,
    backgroundColor: palette.infoFill,
  },
}));
