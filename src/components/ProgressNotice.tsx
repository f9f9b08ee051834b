import { View } from 'react-native';
import { defineStyles, gaps, radii } from '../theme';
import ThemedText from './ThemedText';

type ProgressNoticeProps = {
  message: string;
  doneCount: number;
  totalCount: number;
  testID?: string;
};

export default function ProgressNotice({
  message,
  doneCount,
  totalCount,
  testID,
}: ProgressNoticeProps) {
  const styles = useStyles();
  const percent = totalCount === 0 ? 0 : Math.round((100 * doneCount) / totalCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
      style={styles.notice}
    >
      <ThemedText variant="caption" color="textMuted">
        {message}
      </ThemedText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  notice: { gap: gaps.small },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: palette.border },
  fill: { height: 6, minWidth: 6, borderRadius: radii.pill, backgroundColor: palette.primaryFill },
}));
