import { createRef, useRef, useState } from 'react';
import { SPACING } from '../../constants/designTokens';
import { useIsMotionReduced } from '../../context/ReducedMotionContext';

// `timeInput` is mounted only while the time is typed.
const LOWER_INPUT_FIELDS = ['timeInput', 'link', 'notes'];

/** Returns refs for the form's ScrollView, its content and its fields, and scrolls to a field. */
export function useFieldScrolling() {
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [fieldRefs] = useState(() => ({
    title: createRef(),
    time: createRef(),
    timeInput: createRef(),
    link: createRef(),
    notes: createRef(),
  }));

  function scrollToField(field) {
    fieldRefs[field].current.measureLayout(contentRef.current, (_left, top) => {
      const y = Math.max(0, top - SPACING[4]);
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  }

  /** iOS leaves a focused input behind the footer when the keyboard shrinks the ScrollView. */
  function scrollToFocusedField() {
    const focusedField = LOWER_INPUT_FIELDS.find(field => fieldRefs[field].current?.isFocused());
    if (focusedField) {
      scrollToField(focusedField);
    }
  }

  return { scrollViewRef, contentRef, fieldRefs, scrollToField, scrollToFocusedField };
}
