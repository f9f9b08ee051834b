import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import GlyphButton from '../../components/GlyphButton';
import ThemedText from '../../components/ThemedText';
import { defineStyles, gaps } from '../../theme';
import PushNotice from './PushNotice';

// At this scale, "Leaderboard" and its action still share a 320-point header.
const MAX_TITLE_SCALE = 1.4;

type DetailLayoutProps = {
  title: string;
  headerAction?: ReactNode;
  /** A `ScrollPage` or a `PageList`. */
  children: ReactNode;
};

/** The header and frame of every screen that is pushed over the shell. */
export default function DetailLayout({ title, headerAction, children }: DetailLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + gaps.tight }]}>
        <GlyphButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={navigation.goBack}
          testID={isFocused ? 'back' : undefined}
        />
        <ThemedText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.title}
        >
          {title}
        </ThemedText>
        {headerAction}
      </View>
      <PushNotice />
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.tight,
    padding: gaps.tight,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  title: { flex: 1 },
}));
