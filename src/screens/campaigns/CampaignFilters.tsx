import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../components/ChoiceChips';
import LabeledInput from '../../components/LabeledInput';
import ThemedText from '../../components/ThemedText';
import { ALL_CHANNELS, type CampaignFilter } from '../../hooks/useCampaignFilter';
import { getChannelName } from '../../i18n/names';

const MAX_SEARCH_LENGTH = 200;

export default function CampaignFilters({ filter }: { filter: CampaignFilter }) {
  const { t } = useTranslation();
  const choices = [
    { value: ALL_CHANNELS, label: t('campaigns.allMarketplaces') },
    ...filter.channels.map((channel) => ({ value: channel.key, label: getChannelName(channel) })),
  ];
  return (
    <>
      {filter.isSearchable ? (
        <LabeledInput
          label={t('campaigns.search')}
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
      {filter.channels.length > 1 && (
        <ChoiceChips
          accessibilityLabel={t('campaigns.marketplace')}
          choices={choices}
          selectedValue={filter.channelKey}
          onSelect={filter.setChannelKey}
        />
      )}
    </>
  );
}
