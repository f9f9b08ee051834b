import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { compareChannels, type ComparedChannel } from '../../../core/analytics/comparison';
import ChannelHeader from '../../components/ChannelHeader';
import ShareBar from '../../components/charts/ShareBar';
import LabeledFigure from '../../components/LabeledFigure';
import SurfaceCard from '../../components/SurfaceCard';
import type { AnalyticsSummary } from '../../hooks/useAnalyticsSummary';
import { formatMinorAmount, formatCount, formatRatio } from '../../i18n/figures';
import { joinChannelNames } from '../../i18n/names';
import AnalyticsList from './AnalyticsList';
import CardNote from './CardNote';
import { useCardStyles } from './cardStyles';
import PeriodNote from './PeriodNote';
import SalesGapNotes from './SalesGapNotes';

function CompareCard({ item }: { item: ComparedChannel }) {
  const { t } = useTranslation();
  const styles = useCardStyles();
  const { countryCode, currency } = item.channel.marketplace;
  const figures = [
    {
      name: 'sales',
      value: formatMinorAmount(item.salesMinor, currency),
      style: styles.wideColumn,
    },
    { name: 'orders', value: formatCount(item.orderCount), style: styles.column },
    { name: 'units', value: formatCount(item.unitCount), style: styles.column },
  ] as const;

  return (
    <SurfaceCard testID={`compare-card-${countryCode}`}>
      <ChannelHeader channel={item.channel}>
        {item.orderShare !== null && (
          <CardNote
            text={t('analytics.compare.orderShare', { share: formatRatio(item.orderShare) })}
          />
        )}
      </ChannelHeader>
      <ShareBar share={item.orderShare} />
      <View style={styles.columns}>
        {figures.map(({ name, ...figureProps }) => (
          <LabeledFigure
            key={name}
            label={t(`dashboard.${name}`)}
            variant="heading"
            align={name === 'sales' ? 'left' : 'right'}
            testID={`compare-${name}`}
            {...figureProps}
          />
        ))}
      </View>
    </SurfaceCard>
  );
}

export default function CompareTab({ source }: { source: AnalyticsSummary }) {
  const { t } = useTranslation();
  const { activeChannels, inactiveChannels } = source.summary;
  const names = joinChannelNames(inactiveChannels);
  return (
    <AnalyticsList
      source={source}
      items={compareChannels(source.summary)}
      header={
        <>
          <PeriodNote channels={activeChannels} text={t('analytics.compare.intro')} />
          <SalesGapNotes channels={activeChannels} />
        </>
      }
      footer={names ? <CardNote text={t('dashboard.inactive', { names })} /> : undefined}
      renderCard={(item) => <CompareCard item={item} />}
    />
  );
}
