import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { pressControl } from '../../test/interactions';
import { createEnvironment, renderApp } from '../../test/render-app';
import { renderUi } from '../../test/render-ui';
import { Screen } from '.';

it('dismisses the keyboard, which would cover a new error', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderUi(<Screen error="Too many attempts.">{null}</Screen>);
  expect(screen.getByRole('alert')).toHaveTextContent('Too many attempts.');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe('the buttons of the navigation bar, in the light appearance', () => {
  async function renderChats() {
    const app = await renderApp(await createEnvironment().createPhone('Alex'));
    const getBarStyle = () =>
      screen.UNSAFE_getAllByType(app.platform.NavigationBar).at(-1)!.props.barStyle;
    return { app, getBarStyle };
  }

  it('are light on a brand-coloured screen', async () => {
    const { app, getBarStyle } = await renderChats();
    await app.openRoute({ name: 'Identity' });
    expect(getBarStyle()).toBe('light-content');
  });

  it('are dark again after leaving that screen', async () => {
    const { app, getBarStyle } = await renderChats();
    await app.openRoute({ name: 'Identity' });
    await pressControl('Back');
    expect(getBarStyle()).toBe('dark-content');
  });
});
