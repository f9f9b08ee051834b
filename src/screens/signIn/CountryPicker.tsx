import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Marketplace } from '../../../core/marketplaces';
import CountryFlag from '../../components/CountryFlag';
import Glyph from '../../components/Glyph';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import { getCountryName } from '../../i18n/names';
import { gaps } from '../../theme';
import CountrySheet from './CountrySheet';

type CountryPickerProps = { selected: Marketplace; onSelect: (marketplace: Marketplace) => void };

export default function CountryPicker({ selected, onSelect }: CountryPickerProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(marketplace: Marketplace): void {
    onSelect(marketplace);
    setIsSheetOpen(false);
  }

  return (
    <>
      <SurfaceCard onPress={() => setIsSheetOpen(true)} testID="country-picker" style={styles.card}>
        <CountryFlag countryCode={selected.countryCode} size={28} />
        <View style={styles.texts}>
          <ThemedText variant="caption" color="textMuted">
            {t('signIn.countryLabel')}
          </ThemedText>
          <ThemedText variant="heading">{getCountryName(selected.countryCode)}</ThemedText>
        </View>
        <Glyph name="chevron-down" size={22} color="textMuted" />
      </SurfaceCard>
      {isSheetOpen && (
        <CountrySheet
          selected={selected}
          onSelect={handleSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.large,
    paddingVertical: gaps.medium,
  },
  texts: { flex: 1, gap: 2 },
});
