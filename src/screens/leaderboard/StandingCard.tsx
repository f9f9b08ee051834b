import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Standing } from '../../../core/contracts/leaderboard';
import FigureColumn from '../../components/FigureColumn';
import FigureRow from '../../components/FigureRow';
import HeroCard from '../../components/HeroCard';
import ThemedText from '../../components/ThemedText';
import { formatCount, formatRatio } from '../../i18n/figures';
import { defineStyles, gaps } from '../../theme';
import { formatScore } from './formatScore';

export default function StandingCard({ standing }: { standing: Standing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entry, rank, percentile, memberCount } = standing;
  const { month, bucket } = formatScore(entry);
  const figures = [
    { name: 'rank', value: t('leaderboard.rankValue', { rank: formatCount(rank) }) },
    { name: 'percentile', value: formatCount(percentile) },
  ] as const;

  return (
    <HeroCard>
      <View>
        <ThemedText role="heading" variant="overline" color="headlineAccent">
          {month}
        </ThemedText>
        <ThemedText variant="title" color="onFill" testID="leaderboard-handle">
          {entry.handle}
        </ThemedText>
      </View>
      <FigureRow style={styles.figures}>
        {figures.map(({ name, value }) => (
          <FigureColumn
            key={name}
            label={t(`leaderboard.${name}`)}
            value={value}
            variant="display"
            color="onFill"
            labelColor="headlineMuted"
            testID={`leaderboard-${name}`}
          />
        ))}
      </FigureRow>
      <ThemedText variant="label" color="onFill">
        {memberCount === 1
          ? t('leaderboard.onlyMember')
          : t('leaderboard.comparison', {
              share: formatRatio(percentile / 100, 0),
              memberCount: formatCount(memberCount),
            })}
      </ThemedText>
      <ThemedText variant="caption" color="headlineMuted">
        {t('leaderboard.ownBucket', { bucket })}
      </ThemedText>
    </HeroCard>
  );
}

const useStyles = defineStyles((palette) => ({
  figures: {
    paddingTop: gaps.medium,
    borderTopWidth: 1,
    borderColor: palette.headlineRule,
  },
}));
