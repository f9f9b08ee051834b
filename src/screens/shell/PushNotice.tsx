import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { PushMessage } from '../../../core/contracts/alerts';
import { MINUTE_MS, SECOND_MS } from '../../../core/time';
import Glyph, { type GlyphName } from '../../components/Glyph';
import GlyphButton from '../../components/GlyphButton';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import { openPush } from '../../services/alerts/handlePush';
import { dismissNotice, usePushStore } from '../../stores/pushStore';
import { gaps, radii, usePalette, type Tone } from '../../theme';

const SHORT_DURATION_MS = 20 * SECOND_MS;
/** For alerts that the Dashboard does not repeat in its headline or a banner. */
const LONG_DURATION_MS = 5 * MINUTE_MS;

type Appearance = { icon: GlyphName; tone: Tone; durationMs: number };

const APPEARANCES: Record<PushMessage['kind'], Appearance> = {
  sale: { icon: 'bell-ring', tone: 'success', durationMs: SHORT_DURATION_MS },
  spend: { icon: 'cash-multiple', tone: 'warning', durationMs: LONG_DURATION_MS },
  health: { icon: 'heart-pulse', tone: 'error', durationMs: LONG_DURATION_MS },
  reconnect: { icon: 'link-variant-off', tone: 'error', durationMs: SHORT_DURATION_MS },
};

function NoticeRow({ push }: { push: PushMessage }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { icon, tone, durationMs } = APPEARANCES[push.kind];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${push.title}. ${push.body}`);
    const timer = setTimeout(() => dismissNotice(push.id), durationMs);
    return () => clearTimeout(timer);
  }, [push, durationMs]);

  return (
    <View
      testID="push-notice"
      style={[
        styles.notice,
        { backgroundColor: palette[`${tone}Fill`], borderColor: palette[tone] },
      ]}
    >
      <Tappable onPress={() => void openPush(push)} testID="open-push" style={styles.content}>
        <Glyph name={icon} color={tone} />
        <View style={styles.texts}>
          <ThemedText variant="strong">{push.title}</ThemedText>
          <ThemedText variant="caption">{push.body}</ThemedText>
        </View>
      </Tappable>
      <GlyphButton
        icon="close"
        color="textMuted"
        label={t('common.dismiss')}
        onPress={() => dismissNotice(push.id)}
      />
    </View>
  );
}

/** The newest push that reached the open app. Dismissing it shows the one before. */
export default function PushNotice() {
  const push = usePushStore((state) => state.notices.at(-1));
  const isFocused = useIsFocused();
  return push && isFocused ? <NoticeRow push={push} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: gaps.small,
    marginHorizontal: gaps.page,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.medium,
    paddingVertical: gaps.small,
    paddingLeft: gaps.large,
  },
  texts: { flex: 1, gap: 2 },
});
