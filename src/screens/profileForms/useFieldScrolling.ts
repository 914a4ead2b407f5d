import noop from 'lodash/noop';
import { createContext, useRef, type RefObject } from 'react';
import type { HostInstance, ScrollView, View } from 'react-native';
import { useReducedMotion } from '../../components/useReducedMotion';

type ScrollToField = (fieldView: View) => void;

export const ScrollToFieldContext = createContext<ScrollToField>(noop);

interface FieldScrolling {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For a view that starts at the top of the scroll view's content. */
  contentRef: RefObject<View | null>;
  /** Scrolls a field to the top, unless all of it is visible, its error included. */
  scrollToField: ScrollToField;
}

function measureEdges(view: HostInstance): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) => {
    view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height }));
  });
}

export function useFieldScrolling(): FieldScrolling {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  async function scrollToField(fieldView: View): Promise<void> {
    const viewportView = scrollViewRef.current?.getNativeScrollRef();
    if (!viewportView || !contentRef.current) return;
    const [viewport, content, field] = await Promise.all([
      measureEdges(viewportView),
      measureEdges(contentRef.current),
      measureEdges(fieldView),
    ]);
    if (field.top >= viewport.top && field.bottom <= viewport.bottom) return;
    scrollViewRef.current?.scrollTo({ y: field.top - content.top, animated: !isMotionReduced });
  }

  return { scrollViewRef, contentRef, scrollToField: (fieldView) => void scrollToField(fieldView) };
}
