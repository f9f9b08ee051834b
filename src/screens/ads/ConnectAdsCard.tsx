import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Channel } from '../../../core/channels';
import Glyph from '../../components/Glyph';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import { useStackNavigation } from '../../navigation';
import { defineStyles, gaps } from '../../theme';

type ConnectAdsCardProps = { channel: Channel; style?: StyleProp<ViewStyle>; testID: string };

export default function ConnectAdsCard({ channel, style, testID }: ConnectAdsCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  return (
    <SurfaceCard
      onPress={() => navigation.navigate('ConnectAds', { sellerId: channel.sellerId })}
      testID={testID}
      style={[styles.card, style]}
    >
      <Glyph name="bullhorn-outline" size={24} />
      <ThemedText variant="strong" color="primary" style={styles.text}>
        {t('ads.connect')}
      </ThemedText>
      <ThemedText variant="caption" color="textMuted" style={styles.text}>
        {t('ads.connectHint')}
      </ThemedText>
    </SurfaceCard>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.tight,
    padding: gaps.large,
    backgroundColor: palette.inset,
  },
  text: { textAlign: 'center' },
}));
