import type { ReactElement } from 'react';

import { AppBar, Screen, Text } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { describeLicence, LICENCES, listParagraphs } from './licences';

export function LicenceScreen({ navigation, route }: ScreenProps<'Licence'>): ReactElement {
  const licence = LICENCES[route.params.index];
  if (licence === undefined) throw new RangeError(`No licence has index ${route.params.index}`);
  return (
    <Screen header={<AppBar title={licence.name} onBack={navigation.goBack} />}>
      <Text variant="name">{describeLicence(licence)}</Text>
      {listParagraphs(licence).map((paragraph, index) => (
        <Text key={index} variant="note" color="textSecondary" selectable>
          {paragraph}
        </Text>
      ))}
    </Screen>
  );
}
