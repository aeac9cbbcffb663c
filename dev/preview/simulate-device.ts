import { BackHandler, Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => unknown;
}

/** react-native-web has no font scale, so this multiplies text styles as a phone does. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const renderUnscaled = component.render;
    component.render = (props, ref) => {
      const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
      const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
      const scaledStyle = {
        fontSize: fontSize && fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      };
      return renderUnscaled({ ...props, style: [props.style, scaledStyle] }, ref);
    };
  }
}

/** Turns on the rule in preview.css that gives the page a phone's safe-area insets. */
export function simulateInsets(): void {
  document.body.classList.add('with-insets');
}

/** react-native-web logs an error for each back listener. Its modals close on Escape instead. */
export function ignoreBackListeners(): void {
  BackHandler.addEventListener = () => ({ remove: () => {} });
}
