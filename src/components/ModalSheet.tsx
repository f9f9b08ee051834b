import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, gaps, radii } from '../theme';
import GlyphButton from './GlyphButton';
import ThemedText from './ThemedText';

const CLOSE_DRAG_DISTANCE = 80;
const CLOSE_DRAG_VELOCITY = 800;

type ModalSheetProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  testID?: string;
};

/** A bottom sheet, open while it is mounted. */
export default function ModalSheet({ title, onClose, children, footer, testID }: ModalSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [dragOffset] = useState(() => new Animated.Value(0));
  const navigation = useNavigation();

  // A tap on a push or a widget can open another screen, which the modal would cover.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) onClose();
      Animated.spring(dragOffset, {
        toValue: 0,
        overshootClamping: true,
        useNativeDriver: false,
      }).start();
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + gaps.section }]}
        >
          <Animated.View
            testID={testID}
            style={[
              styles.sheet,
              { paddingBottom: insets.bottom, transform: [{ translateY: dragOffset }] },
            ]}
          >
            <View style={styles.handle} />
            <View style={styles.header}>
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} style={styles.dragArea}>
                  <ThemedText role="heading" variant="title">
                    {title}
                  </ThemedText>
                </View>
              </GestureDetector>
              <GlyphButton
                icon="close"
                label={t('common.close')}
                color="textMuted"
                onPress={onClose}
              />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.content}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = defineStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.card,
  },
  handle: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 44,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: palette.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: gaps.small },
  dragArea: { flex: 1, padding: gaps.page, paddingTop: 20 },
  content: { gap: gaps.large, padding: gaps.page, paddingTop: gaps.tight },
}));
