import type { ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/**
 * FlashList's container of a row. A layout event can arrive after the rows have changed, and the
 * earlier `onLayout` throws if its index no longer exists, so the event goes to the current one.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const handleLayout = useLatestCallback((event: LayoutChangeEvent) => onLayout?.(event));
  return <View {...props} onLayout={handleLayout} />;
}
