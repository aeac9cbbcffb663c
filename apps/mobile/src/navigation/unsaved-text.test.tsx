import { screen } from '@testing-library/react-native';

import { enterText, pressControl, pressInModal } from '../../test/interactions';
import { actAndSettle, createEnvironment } from '../../test/render-app';
import { renderNotifyingApp } from '../../test/render-notifying-app';
import { formatNotificationId } from '../notifications/notification-ids';

const NEW_NAME = 'Alexandra';

/** Starts with a changed display name that has not been saved, on a phone with a second account. */
async function renderUnsavedForm() {
  const environment = createEnvironment();
  const phone = await environment.createPhone('Alex');
  const work = await phone.createAccount({ host: environment.remote.host, displayName: 'Work' });
  const app = await renderNotifyingApp(phone, { route: { name: 'DisplayName' } });
  await enterText('Your name', NEW_NAME);
  return {
    environment,
    app,
    openInviteLink: () =>
      actAndSettle(() => app.platform.links.openAppLink(`waxwing://join/${environment.home.host}`)),
    pressOtherNotification: () =>
      app.pressNotification(formatNotificationId({ accountId: work.id, subject: 'requests' })),
  };
}

describe('a notification of another account', () => {
  it('opens after the user has discarded the text', async () => {
    const { pressOtherNotification } = await renderUnsavedForm();
    await pressOtherNotification();
    await pressInModal('Discard');
    expect(screen.getByRole('heading', { name: 'Requests' })).toBeOnTheScreen();
  });

  it('leaves the text when the user keeps editing', async () => {
    const { pressOtherNotification } = await renderUnsavedForm();
    await pressOtherNotification();
    await pressInModal('Keep editing');
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue(NEW_NAME);
  });

  it('does not switch accounts later, once the user has kept editing', async () => {
    const { pressOtherNotification, environment, app } = await renderUnsavedForm();
    await pressOtherNotification();
    await pressInModal('Keep editing');
    await pressControl('Save');
    await app.openRoute({ name: 'Identity' });
    expect(screen.getByText(`@${environment.home.host}`)).toBeOnTheScreen();
  });

  it('returns to a covered form before it asks', async () => {
    const { pressOtherNotification, openInviteLink } = await renderUnsavedForm();
    await openInviteLink();
    await pressOtherNotification();
    await pressInModal('Keep editing');
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue(NEW_NAME);
  });

  it('asks once for each of two forms', async () => {
    const { pressOtherNotification, openInviteLink } = await renderUnsavedForm();
    await openInviteLink();
    await enterText('Your name', 'Third');
    await pressOtherNotification();
    await pressInModal('Discard');
    await pressInModal('Discard');
    expect(screen.getByRole('heading', { name: 'Requests' })).toBeOnTheScreen();
  });
});

it('asks about a covered form before it switches to a new account', async () => {
  const { openInviteLink } = await renderUnsavedForm();
  await openInviteLink();
  await enterText('Your name', 'Third');
  await pressControl('Create my identity');
  await pressInModal('Keep editing');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue(NEW_NAME);
});
