import { useTranslation } from 'react-i18next';
import type { ChannelSales } from '../../../core/salesSummary';
import ThemedText from '../../components/ThemedText';
import { useOrdersByHourLastWeek } from '../../hooks/useOrdersByHourLastWeek';
import { formatWeekday } from '../../i18n/dates';
import { formatCount } from '../../i18n/figures';

export default function LastWeekComparison({ channelSales }: { channelSales: ChannelSales[] }) {
  const { t } = useTranslation();
  const orders = formatCount(useOrdersByHourLastWeek(channelSales));
  const [sharedDay, otherDay] = new Set(channelSales.map(({ channel }) => channel.today));

  return (
    <ThemedText variant="label" color="headlineMuted" testID="last-week-orders">
      {sharedDay && !otherDay
        ? t('dashboard.lastWeekday', { orders, weekday: formatWeekday(sharedDay) })
        : t('dashboard.lastWeek', { orders })}
    </ThemedText>
  );
}
