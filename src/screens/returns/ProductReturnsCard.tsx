import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculateReturnRate } from '../../../core/metrics';
import type { ProductReturns } from '../../../core/returns/returnRates';
import FigureColumn from '../../components/FigureColumn';
import FigureRow from '../../components/FigureRow';
import SurfaceCard from '../../components/SurfaceCard';
import { formatCount, formatRatio } from '../../i18n/figures';
import { gaps, radii } from '../../theme';
import ProductIdentity from '../products/ProductIdentity';

type ProductReturnsCardProps = { product: ProductReturns; reportTitle?: string };

export default function ProductReturnsCard({ product, reportTitle }: ProductReturnsCardProps) {
  const { t } = useTranslation();
  const { asin, channel, unitsReturned, unitsSold } = product;
  return (
    <SurfaceCard testID="returns-row" style={styles.card}>
      <ProductIdentity channel={channel} asin={asin} reportTitle={reportTitle} />
      <FigureRow>
        <FigureColumn
          label={t('returns.returned')}
          accessibilityLabel={t('returns.unitsReturned')}
          value={formatCount(unitsReturned)}
          variant="heading"
          color="text"
        />
        <FigureColumn
          label={t('returns.sold')}
          accessibilityLabel={t('returns.unitsSold')}
          value={formatCount(unitsSold)}
          variant="heading"
          color="text"
        />
        <FigureColumn
          label={t('returns.rate')}
          value={formatRatio(calculateReturnRate(unitsReturned, unitsSold))}
          variant="action"
          align="right"
          testID={`return-rate-${asin}`}
        />
      </FigureRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: gaps.medium, padding: gaps.large, borderRadius: radii.row },
});
