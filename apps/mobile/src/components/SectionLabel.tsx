import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

export function SectionLabel(props: TextProps): ReactElement {
  return <Text role="heading" variant="label" color="textSecondary" {...props} />;
}
