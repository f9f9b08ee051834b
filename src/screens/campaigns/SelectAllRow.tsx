import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Glyph from '../../components/Glyph';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import type { CampaignSelection } from '../../hooks/useCampaignSelection';
import { gaps } from '../../theme';
import { formatCampaignCount } from './campaignText';

type SelectAllRowProps = {
  selection: CampaignSelection;
  visibleCount: number;
  /** "All" is not known until every marketplace has answered. */
  isLoading: boolean;
  isSyncing: boolean;
};

function getCheckboxState({ isAllSelected, selectedItems }: CampaignSelection) {
  if (isAllSelected) return { checked: true, icon: 'checkbox-marked' } as const;
  if (selectedItems.length > 0) return { checked: 'mixed', icon: 'minus-box' } as const;
  return { checked: false, icon: 'checkbox-blank-outline' } as const;
}

export default function SelectAllRow({
  selection,
  visibleCount,
  isLoading,
  isSyncing,
}: SelectAllRowProps) {
  const { t } = useTranslation();
  const { checked, icon } = getCheckboxState(selection);
  return (
    <View style={styles.row}>
      <Tappable
        role="checkbox"
        aria-checked={checked}
        disabled={isLoading || !selection.hasSelectableItems}
        onPress={selection.toggleAll}
        testID="select-all"
        style={styles.checkbox}
      >
        <Glyph name={icon} size={22} />
        <ThemedText variant="strong" color="primary">
          {t('campaigns.selectAll')}
        </ThemedText>
      </Tappable>
      <ThemedText variant="caption" color="textMuted">
        {isSyncing ? t('shell.status.syncing') : formatCampaignCount(visibleCount)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.medium,
    paddingHorizontal: gaps.large,
  },
});
