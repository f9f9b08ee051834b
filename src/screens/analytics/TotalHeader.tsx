import { View } from 'react-native';
import type { Channel } from '../../../core/channels';
import FittedFigure, { type FittedFigureProps } from '../../components/FittedFigure';
import ThemedText from '../../components/ThemedText';
import { joinChannelNames } from '../../i18n/names';
import CardNote from './CardNote';

type TotalHeaderProps = FittedFigureProps & {
  title: string;
  dates: string;
  channels: { channel: Channel }[];
};

/** A currency's total, with the days and marketplaces that it covers. */
export default function TotalHeader({ title, dates, channels, ...figureProps }: TotalHeaderProps) {
  return (
    <View>
      <ThemedText role="heading" variant="overline" color="textMuted">
        {title}
      </ThemedText>
      <FittedFigure variant="amount" testID="card-total" {...figureProps} />
      <CardNote text={`${dates} · ${joinChannelNames(channels)}`} />
    </View>
  );
}
