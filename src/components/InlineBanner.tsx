import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { gaps, radii, usePalette, type Tone } from '../theme';
import ActionButton from './ActionButton';
import GlyphButton from './GlyphButton';
import ThemedText from './ThemedText';

type InlineBannerProps = {
  tone: Tone;
  message: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean; testID?: string };
  onDismiss?: () => void;
  testID?: string;
};

export default function InlineBanner({
  tone,
  message,
  action,
  onDismiss,
  testID,
}: InlineBannerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isError = tone === 'error';

  // The alert role alone announces nothing on a phone.
  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <View
      testID={testID}
      style={[
        styles.banner,
        { backgroundColor: palette[`${tone}Fill`], borderColor: palette[tone] },
      ]}
    >
      <ThemedText variant="label" role={isError ? 'alert' : 'status'} style={styles.message}>
        {message}
      </ThemedText>
      {action && <ActionButton appearance="plain" {...action} />}
      {onDismiss && (
        <GlyphButton
          icon="close"
          label={t('common.dismiss')}
          color="textMuted"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: gaps.small,
    paddingHorizontal: gaps.large,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: gaps.medium },
});
