import { useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { clampValue } from '../../geometry/interpolation';

interface CenteredScrollerProps extends ScrollViewProps {
  optionCount: number;
  selectedIndex: number;
}

/** A horizontal radio group of equally wide options, which keeps the selected one centred. */
export function CenteredScroller({ optionCount, selectedIndex, ...props }: CenteredScrollerProps) {
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  useEffect(() => {
    if (viewportWidth > 0 && contentWidth > 0) {
      const centerX = (contentWidth * (selectedIndex + 0.5)) / optionCount;
      scrollRef.current?.scrollTo({
        x: clampValue(centerX - viewportWidth / 2, 0, Math.max(contentWidth - viewportWidth, 0)),
        animated: hasScrolled.current && !isMotionReduced,
      });
      hasScrolled.current = true;
    }
  }, [viewportWidth, contentWidth, optionCount, selectedIndex, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onContentSizeChange={width => setContentWidth(width)}
      {...props}
    />
  );
}
