import { useCallback, useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

// Leaves part of the previous choice in view, which shows that the row scrolls.
const SELECTED_CHOICE_INSET = 96;

/** Keeps the selected choice of a horizontal `ScrollView` in view. */
export function useChoiceScroll<Value>(selectedValue: Value) {
  const scrollViewRef = useRef<ScrollView>(null);
  const choiceOffsets = useRef(new Map<Value, number>());

  const scrollToChoice = useCallback((value: Value, animated: boolean) => {
    const x = Math.max(0, (choiceOffsets.current.get(value) ?? 0) - SELECTED_CHOICE_INSET);
    scrollViewRef.current?.scrollTo({ x, animated });
  }, []);

  function handleChoiceLayout(value: Value, { nativeEvent }: LayoutChangeEvent): void {
    choiceOffsets.current.set(value, nativeEvent.layout.x);
    if (value === selectedValue) scrollToChoice(value, false);
  }

  useEffect(() => scrollToChoice(selectedValue, true), [scrollToChoice, selectedValue]);

  return { scrollViewRef, handleChoiceLayout };
}
