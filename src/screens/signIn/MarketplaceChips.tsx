import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { SellerAccount } from '../../../core/contracts/session';
import { getMarketplace } from '../../../core/marketplaces';
import CountryFlag from '../../components/CountryFlag';
import ThemedText from '../../components/ThemedText';
import { getCountryName } from '../../i18n/names';
import { defineStyles, gaps, radii } from '../../theme';

type MarketplaceChipsProps = { account: SellerAccount; style?: StyleProp<ViewStyle> };

export default function MarketplaceChips({ account, style }: MarketplaceChipsProps) {
  const styles = useStyles();
  const countryCodes = account.marketplaces.map(({ id }) => getMarketplace(id).countryCode);
  return (
    <View style={[styles.chips, style]}>
      {countryCodes.map((countryCode) => (
        <View key={countryCode} style={styles.chip}>
          <CountryFlag countryCode={countryCode} size={14} />
          <ThemedText variant="caption">{getCountryName(countryCode)}</ThemedText>
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.small },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.small,
    paddingHorizontal: gaps.medium,
    paddingVertical: gaps.tight,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
}));
