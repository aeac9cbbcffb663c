import { Appearance } from 'react-native';

import { actAndSettle, createEnvironment } from '../../test/render-app';
import { renderNotifyingApp } from '../../test/render-notifying-app';

it('applies the choice to the window that opens after a launch in the background', async () => {
  const phone = await createEnvironment().createEmptyPhone();
  const app = await renderNotifyingApp(phone, { isInForeground: false });
  await actAndSettle(() => app.services.appearance.saveAppearance('dark'));
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await app.setForeground(true);
  expect(setColorScheme).toHaveBeenCalledWith('dark');
});
