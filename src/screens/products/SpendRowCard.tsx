import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateAcos } from '../../../core/metrics';
import type { SpendRow } from '../../../core/productRanking';
import LabeledFigure from '../../components/LabeledFigure';
import SurfaceCard from '../../components/SurfaceCard';
import { formatMinorAmount, formatRatio } from '../../i18n/figures';
import { getChannelName } from '../../i18n/names';
import { gaps, radii } from '../../theme';
import PicturedTitle from './PicturedTitle';
import ProductIdentity from './ProductIdentity';

export default function SpendRowCard({ channel, asin, spendMinor, adSalesMinor }: SpendRow) {
  const { t } = useTranslation();
  const { currency } = channel.marketplace;
  const name = getChannelName(channel);
  return (
    <SurfaceCard testID={asin === null ? 'unassigned-row' : 'product-row'} style={styles.card}>
      {asin === null ? (
        <PicturedTitle
          title={t('products.unassigned')}
          detail={t('products.unassignedDetail', { name })}
          placeholderIcon="bullhorn-outline"
        />
      ) : (
        <ProductIdentity channel={channel} asin={asin} subtitle={name} />
      )}
      <View style={styles.figures}>
        <LabeledFigure
          label={t('products.spend')}
          value={formatMinorAmount(spendMinor, currency)}
          style={styles.amount}
          testID="row-spend"
        />
        <LabeledFigure
          label={t('products.adSales')}
          value={formatMinorAmount(adSalesMinor, currency)}
          color="text"
          style={styles.amount}
          testID="row-sales"
        />
        <LabeledFigure
          label={t('products.acos')}
          value={formatRatio(calculateAcos(spendMinor, adSalesMinor))}
          color="text"
          align="right"
          style={styles.ratio}
          testID="row-acos"
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: gaps.large, borderRadius: radii.row },
  figures: { flexDirection: 'row', gap: gaps.small },
  amount: { flex: 5 },
  ratio: { flex: 3 },
});
