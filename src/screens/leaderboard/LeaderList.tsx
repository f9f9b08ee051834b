import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LEADER_COUNT, type Standing } from '../../../core/contracts/leaderboard';
import SectionHeading from '../../components/SectionHeading';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import ToneTag from '../../components/ToneTag';
import { formatCount } from '../../i18n/figures';
import { defineStyles, gaps, radii } from '../../theme';

const MAX_HIGHLIGHTED_RANK = 3;

export default function LeaderList({ standing: { entry, leaders } }: { standing: Standing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <SectionHeading title={t('leaderboard.leaders', { count: LEADER_COUNT })} />
      <SurfaceCard style={styles.card}>
        {leaders.map(({ handle, rank }) => {
          const isOwnRow = handle === entry.handle;
          const isHighlighted = rank <= MAX_HIGHLIGHTED_RANK;
          return (
            <View
              key={handle}
              accessible
              testID="leader-row"
              style={[styles.row, isOwnRow && styles.ownRow]}
            >
              <View style={[styles.rank, isHighlighted && styles.highlightedRank]}>
                <ThemedText variant="strong" color={isHighlighted ? 'onFill' : 'textMuted'}>
                  {formatCount(rank)}
                </ThemedText>
              </View>
              <ThemedText variant="strong" style={styles.handle}>
                {handle}
              </ThemedText>
              {isOwnRow && <ToneTag tone="info" label={t('leaderboard.you')} />}
            </View>
          );
        })}
      </SurfaceCard>
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  card: { gap: 0, padding: gaps.small },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.large,
    padding: gaps.small,
    borderRadius: radii.control,
  },
  ownRow: { backgroundColor: palette.infoFill },
  rank: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.neutralFill,
  },
  highlightedRank: { backgroundColor: palette.primaryFill },
  handle: { flex: 1, minWidth: 0 },
}));
