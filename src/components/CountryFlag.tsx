import { Text } from 'react-native';
import type { CountryCode } from '../../core/marketplaces';

// A flag emoji is its country code in regional indicator symbols.
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export default function CountryFlag({
  countryCode,
  size = 16,
}: {
  countryCode: CountryCode;
  size?: number;
}) {
  const codePoints = [...countryCode].map(
    (letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
  );
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size }}>
      {String.fromCodePoint(...codePoints)}
    </Text>
  );
}
