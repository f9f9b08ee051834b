import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculateAcos } from '../../../core/metrics';
import type { SpendRow } from '../../../core/productRanking';
import FigureColumn from '../../components/FigureColumn';
import FigureRow from '../../components/FigureRow';
import SurfaceCard from '../../components/SurfaceCard';
import { formatMinorAmount, formatRatio } from '../../i18n/figures';
import { getChannelName } from '../../i18n/names';
import { gaps, radii } from '../../theme';
import PicturedTitle from './PicturedTitle';
import ProductIdentity from './ProductIdentity';

// With the ratio, two of these fill a 320-point screen.
const AMOUNT_MIN_WIDTH = 90;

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
      <FigureRow>
        <FigureColumn
          label={t('products.spend')}
          value={formatMinorAmount(spendMinor, currency)}
          minWidth={AMOUNT_MIN_WIDTH}
          testID="row-spend"
        />
        <FigureColumn
          label={t('products.adSales')}
          value={formatMinorAmount(adSalesMinor, currency)}
          color="text"
          minWidth={AMOUNT_MIN_WIDTH}
          testID="row-sales"
        />
        <FigureColumn
          label={t('products.acos')}
          value={formatRatio(calculateAcos(spendMinor, adSalesMinor))}
          color="text"
          align="right"
          testID="row-acos"
        />
      </FigureRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: gaps.large, borderRadius: radii.row },
});
