import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { MARKETPLACES, REGIONS, type Marketplace } from '../../../core/marketplaces';
import CountryFlag from '../../components/CountryFlag';
import Glyph from '../../components/Glyph';
import LabeledInput from '../../components/LabeledInput';
import ModalSheet from '../../components/ModalSheet';
import SectionHeading from '../../components/SectionHeading';
import StateMessage from '../../components/StateMessage';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import { getCountryName } from '../../i18n/names';
import { defineStyles, gaps, radii } from '../../theme';

type CountrySheetProps = {
  selected: Marketplace;
  onSelect: (marketplace: Marketplace) => void;
  onClose: () => void;
};

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

export default function CountrySheet({ selected, onSelect, onClose }: CountrySheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const aliases: Partial<Record<string, string>> = t('signIn.countryAliases', {
    returnObjects: true,
  });

  const matches = MARKETPLACES.filter(({ countryCode, storeDomain }) =>
    [getCountryName(countryCode), countryCode, aliases[countryCode] ?? '', storeDomain].some(
      (name) => ` ${normalizeSearchText(name)}`.includes(` ${normalizeSearchText(query)}`),
    ),
  );
  const sections = REGIONS.map((region) => ({
    region,
    marketplaces: matches.filter((marketplace) => marketplace.region === region),
  })).filter(({ marketplaces }) => marketplaces.length > 0);

  return (
    <ModalSheet title={t('signIn.countryLabel')} onClose={onClose}>
      <LabeledInput
        label={t('signIn.searchCountries')}
        placeholder={t('signIn.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        returnKeyType="search"
        clearButtonMode="while-editing"
      />
      {/* The minimum height keeps the search field still while the list shrinks. */}
      <View style={[styles.sections, { minHeight: height }]}>
        {sections.length === 0 && (
          <StateMessage
            icon="earth-off"
            title={t('signIn.noCountryTitle')}
            message={t('signIn.noCountryMessage')}
          />
        )}
        {sections.map(({ region, marketplaces }) => (
          <View key={region} style={styles.section}>
            <SectionHeading title={t(`signIn.regions.${region}`)} />
            <View role="radiogroup" aria-label={t(`signIn.regions.${region}`)}>
              {marketplaces.map((marketplace) => (
                <Tappable
                  key={marketplace.id}
                  role="radio"
                  aria-checked={marketplace === selected}
                  onPress={() => onSelect(marketplace)}
                  testID={`country-${marketplace.countryCode}`}
                  style={[styles.row, marketplace === selected && styles.selectedRow]}
                >
                  <CountryFlag countryCode={marketplace.countryCode} size={22} />
                  <ThemedText variant="strong" style={styles.name}>
                    {getCountryName(marketplace.countryCode)}
                  </ThemedText>
                  <ThemedText variant="caption" color="textMuted">
                    {marketplace.storeDomain}
                  </ThemedText>
                  {marketplace === selected && <Glyph name="check" />}
                </Tappable>
              ))}
            </View>
          </View>
        ))}
      </View>
    </ModalSheet>
  );
}

const useStyles = defineStyles((palette) => ({
  sections: { gap: gaps.large },
  section: { gap: gaps.small },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.medium,
    padding: gaps.medium,
    borderRadius: radii.control,
  },
  selectedRow: { backgroundColor: palette.infoFill },
  name: { flex: 1 },
}));
