// One gesture serves the whole list, and only the swiped row has animated views. A gesture and
// animated styles in every row would be created for each row, and updated each time it is recycled.
import type { Message } from '@waxwing/client';
import Reply from 'lucide-react-native/icons/reply';
import {
  createContext,
  use,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { Icon } from '../../components';
import { spacing, useDuration } from '../../theme';
import { listMessageActions } from './message-actions';
import { useMessageContext } from './useMessageContext';

/** The drag must go this far sideways before it goes `MAX_VERTICAL_DRIFT` up or down. */
const ACTIVATION_DISTANCE = 16;
const MAX_VERTICAL_DRIFT = 10;
const REPLY_DISTANCE = 52;
const MAX_DISTANCE = 72;
/** The screen's edge belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 24;

interface Swipe {
  readonly sequence: number;
  readonly distance: SharedValue<number>;
}

const SwipeContext = createContext<Swipe | null>(null);

interface SwipeAreaProps {
  /** `y` is counted from the top of the area. */
  readonly findMessageAt: (y: number) => Message | undefined;
  readonly children: ReactNode;
}

/** Starts a reply to the message that is dragged to the right. A vertical drag is left to the list. */
export function SwipeArea({ findMessageAt, children }: SwipeAreaProps): ReactElement {
  const { canSend, runAction } = useMessageContext();
  const duration = useDuration('fade');
  const startY = useSharedValue(0);
  const distance = useSharedValue(0);
  const [swipe, setSwipe] = useState<Swipe | null>(null);
  const swipedMessage = useRef<Message | null>(null);

  const startSwipe = useLatestCallback((y: number) => {
    const message = findMessageAt(y);
    const canReply = message && listMessageActions(message, canSend).includes('reply');
    swipedMessage.current = canReply ? message : null;
    setSwipe(canReply ? { sequence: message.sequence, distance } : null);
  });
  const startReply = useLatestCallback(() => {
    if (swipedMessage.current) runAction('reply', swipedMessage.current);
  });

  const gesture = usePanGesture(
    useMemo<PanGestureConfig>(
      () => ({
        enabled: canSend,
        activeOffsetX: ACTIVATION_DISTANCE,
        failOffsetY: [-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT],
        hitSlop: { left: -BACK_GESTURE_WIDTH },
        onBegin: ({ y }) => {
          'worklet';
          startY.set(y);
        },
        onActivate: () => {
          'worklet';
          scheduleOnRN(startSwipe, startY.get());
        },
        onUpdate: ({ translationX }) => {
          'worklet';
          distance.set(Math.min(Math.max(translationX, 0), MAX_DISTANCE));
        },
        onDeactivate: ({ canceled, translationX }) => {
          'worklet';
          if (!canceled && translationX >= REPLY_DISTANCE) scheduleOnRN(startReply);
          distance.set(
            withTiming(0, { duration }, (isFinished) => {
              if (isFinished) scheduleOnRN(setSwipe, null);
            }),
          );
        },
      }),
      [canSend, distance, duration, startReply, startSwipe, startY],
    ),
  );

  return (
    <SwipeContext value={swipe}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View style={styles.area}>{children}</View>
      </GestureDetector>
    </SwipeContext>
  );
}

interface SwipeableProps {
  readonly sequence: number;
  readonly style: ViewStyle;
  readonly children: ReactNode;
}

/**
 * The last child of a row. During a swipe, a copy of it moves: the original holds the touch, so it
 * has to stay mounted.
 */
export function Swipeable({ sequence, style, children }: SwipeableProps): ReactElement {
  const swipe = use(SwipeContext);
  const isSwiped = swipe?.sequence === sequence;
  return (
    <>
      <View collapsable={false} style={[style, isSwiped && styles.hidden]}>
        {children}
      </View>
      {isSwiped && (
        <MovingCopy distance={swipe.distance}>
          <View style={style}>{children}</View>
        </MovingCopy>
      )}
    </>
  );
}

interface MovingCopyProps {
  readonly distance: SharedValue<number>;
  readonly children: ReactNode;
}

function MovingCopy({ distance, children }: MovingCopyProps): ReactElement {
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() }] }));
  const iconStyle = useAnimatedStyle(() => {
    const progress = Math.min(distance.get() / REPLY_DISTANCE, 1);
    return { opacity: progress, transform: [{ scale: progress < 1 ? 0.8 : 1 }] };
  });
  return (
    <View aria-hidden style={styles.copy}>
      <Animated.View style={[styles.icon, iconStyle]}>
        <Icon icon={Reply} color="accentText" />
      </Animated.View>
      <Animated.View style={contentStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  hidden: { opacity: 0 },
  copy: { position: 'absolute', bottom: 0, start: 0, end: 0, pointerEvents: 'none' },
  icon: { position: 'absolute', top: 0, bottom: 0, start: spacing.xl, justifyContent: 'center' },
});
