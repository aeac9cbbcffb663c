import Reply from 'lucide-react-native/icons/reply';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components';
import { spacing, useDuration } from '../../theme';

/** The drag must go this far sideways before it goes `MAX_VERTICAL_DRIFT` up or down. */
const ACTIVATION_DISTANCE = 16;
const MAX_VERTICAL_DRIFT = 10;
const REPLY_DISTANCE = 52;
const MAX_DISTANCE = 72;
/** The screen's edge belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 24;

interface SwipeToReplyProps {
  readonly isEnabled: boolean;
  readonly onReply: () => void;
  readonly children: ReactNode;
}

/** Follows a drag to the right and springs back. A vertical drag is left to the list. */
export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps): ReactElement {
  const distance = useSharedValue(0);
  const duration = useDuration('fade');
  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT],
    hitSlop: { left: -BACK_GESTURE_WIDTH },
    onUpdate: ({ translationX }) => {
      'worklet';
      distance.set(Math.min(Math.max(translationX, 0), MAX_DISTANCE));
    },
    onDeactivate: ({ canceled, translationX }) => {
      'worklet';
      if (!canceled && translationX >= REPLY_DISTANCE) scheduleOnRN(onReply);
      distance.set(withTiming(0, { duration }));
    },
  });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() }] }));
  const iconStyle = useAnimatedStyle(() => {
    const progress = Math.min(distance.get() / REPLY_DISTANCE, 1);
    return { opacity: progress, transform: [{ scale: progress < 1 ? 0.8 : 1 }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View>
        <Animated.View style={[styles.icon, iconStyle]}>
          <Icon icon={Reply} color="accentText" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 0, bottom: 0, start: spacing.xl, justifyContent: 'center' },
});
