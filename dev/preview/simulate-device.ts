import { useSyncExternalStore } from 'react';
import {
  Appearance,
  BackHandler,
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

import { Emitter } from '../stand-ins/emitter';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => unknown;
}

/**
 * react-native-web has no font scale, so this multiplies text styles as a phone does. Returns the
 * function that changes the scale while the app runs.
 */
export function simulateFontScale(initialScale: number): (fontScale: number) => void {
  let fontScale = initialScale;
  const changes = new Emitter<void>();
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  // This listener is the first, so it corrects the new dimensions before any component sees them.
  Dimensions.addEventListener('change', () => Dimensions.get('window'));

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const renderUnscaled = component.render;
    component.render = function ScaledText(props, ref) {
      const systemScale = useSyncExternalStore(changes.subscribe, () => fontScale);
      if (systemScale === 1) return renderUnscaled(props, ref);
      const scale = Math.min(systemScale, props.maxFontSizeMultiplier ?? systemScale);
      const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
      const scaledStyle = {
        fontSize: fontSize && fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      };
      return renderUnscaled({ ...props, style: [props.style, scaledStyle] }, ref);
    };
  }

  return (nextScale) => {
    fontScale = nextScale;
    void changes.emitEvent();
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}

/** Turns on the rule in preview.css that gives the page a phone's safe-area insets. */
export function simulateInsets(): void {
  document.body.classList.add('with-insets');
}

/** react-native-web logs an error for each back listener. Its modals close on Escape instead. */
export function ignoreBackListeners(): void {
  BackHandler.addEventListener = () => ({ remove: () => {} });
}

/** react-native-web lacks this method, and a page has no system views that would follow it. */
export function ignoreColorSchemeOverrides(): void {
  Appearance.setColorScheme = () => {};
}
