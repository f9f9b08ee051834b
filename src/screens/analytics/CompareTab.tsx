import { useTranslation } from 'react-i18next';
import { compareChannels, type ComparedChannel } from '../../../core/analytics/comparison';
import ChannelHeader from '../../components/ChannelHeader';
import ShareBar from '../../components/charts/ShareBar';
import FigureColumn from '../../components/FigureColumn';
import FigureRow from '../../components/FigureRow';
import SurfaceCard from '../../components/SurfaceCard';
import type { AnalyticsSummary } from '../../hooks/useAnalyticsSummary';
import { formatMinorAmount, formatCount, formatRatio } from '../../i18n/figures';
import { joinChannelNames } from '../../i18n/names';
import AnalyticsList from './AnalyticsList';
import CardNote from './CardNote';
import PeriodNote from './PeriodNote';
import SalesGapNotes from './SalesGapNotes';

// With the two counts, this fills a 320-point screen.
const SALES_MIN_WIDTH = 112;

function CompareCard({ item }: { item: ComparedChannel }) {
  const { t } = useTranslation();
  const { countryCode, currency } = item.channel.marketplace;
  const figures = [
    {
      name: 'sales',
      value: formatMinorAmount(item.salesMinor, currency),
      minWidth: SALES_MIN_WIDTH,
    },
    { name: 'orders', value: formatCount(item.orderCount), align: 'right' },
    { name: 'units', value: formatCount(item.unitCount), align: 'right' },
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
      <FigureRow>
        {figures.map(({ name, ...figureProps }) => (
          <FigureColumn
            key={name}
            label={t(`dashboard.${name}`)}
            variant="heading"
            testID={`compare-${name}`}
            {...figureProps}
          />
        ))}
      </FigureRow>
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
