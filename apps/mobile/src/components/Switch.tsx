import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, View } from 'react-native';

import { createUseStyles, useDuration } from '../theme';

const TRACK_WIDTH = 46;
const TRACK_HEIGHT = 28;
const TRACK_PADDING = 4;
const THUMB_SIZE = TRACK_HEIGHT - 2 * TRACK_PADDING;
const THUMB_TRAVEL = TRACK_WIDTH - TRACK_HEIGHT;

/** Only the indicator. `SwitchRow` is the control, so that the whole row is one touch target. */
export function Switch({ isOn }: { readonly isOn: boolean }): ReactElement {
  const styles = useStyles();
  const duration = useDuration('press');
  const offset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(offset));
  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: offset,
      duration,
      easing: Easing.out(Easing.ease),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [translateX, offset, duration]);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, { transform: [{ translateX }] }]}
      />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
