import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../components/ChoiceChips';
import LabeledInput from '../../components/LabeledInput';
import ThemedText from '../../components/ThemedText';
import type { CampaignFilter } from '../../hooks/useCampaignFilter';

const MAX_SEARCH_LENGTH = 200;

export default function CampaignFilters({ filter }: { filter: CampaignFilter }) {
  const { t } = useTranslation();
  return (
    <>
      {filter.isSearchable ? (
        <LabeledInput
          label={t('campaigns.search')}
          placeholder={t('campaigns.searchPlaceholder')}
          value={filter.searchText}
          onChangeText={filter.setSearchText}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="none"
          clearButtonMode="while-editing"
          enterKeyHint="search"
          testID="campaign-search"
        />
      ) : (
        <ThemedText variant="caption" color="textMuted">
          {t('campaigns.searchHidden')}
        </ThemedText>
      )}
      {filter.scopes.length > 1 && (
        <ChoiceChips
          accessibilityLabel={t('campaigns.scopes.label')}
          choices={filter.scopes}
          selectedValue={filter.scope}
          onSelect={filter.setScope}
        />
      )}
    </>
  );
}
