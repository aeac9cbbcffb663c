import { screen } from '@testing-library/react-native';

import { respondWith } from '../../../../../test/stand-in';
import { createStaffChat, renderAdminTab } from '../../../test/admin';
import { dismissSheet, enterText, pressControl, pressInModal } from '../../../test/interactions';

const INVITE_FORM = {
  tab: 'Invites',
  button: 'Create invite',
  field: 'Maximum uses',
  text: '25',
  warning: /invite hasn’t been created/,
};
const RULES_FORM = {
  tab: 'Federation',
  button: 'Block servers',
  field: 'Servers to block',
  text: 'a.example.com',
  warning: /haven’t been added to the list/,
};
const TEST_FORM = {
  tab: 'Federation',
  button: 'Test a server',
  field: 'Server to test',
  text: 'relay.example.net',
  warning: /hasn’t been tested/,
};

async function renderAdmin() {
  const { server, alice } = await createStaffChat();
  server.state.federation = { mode: 'blocklist', domains: [] };
  return { alice, app: await renderAdminTab(alice, 'Users') };
}

async function openForm({ tab, button }) {
  await pressControl(tab, 'tab');
  await pressControl(button);
}

async function fillForm(form) {
  await openForm(form);
  await enterText(form.field, form.text);
}

describe.each([INVITE_FORM, RULES_FORM, TEST_FORM])('the text in "$field"', (form) => {
  it('is kept while another tab is open', async () => {
    await renderAdmin();
    await fillForm(form);
    await dismissSheet();

    await pressControl('Users', 'tab');
    await openForm(form);

    expect(screen.getByLabelText(form.field)).toHaveDisplayValue(form.text);
  });

  it('is kept if the user declines a route that would remove the open form', async () => {
    const { app } = await renderAdmin();
    await fillForm(form);

    await app.openRoute({ name: 'Chats' });
    await screen.findByText(form.warning);
    await pressInModal('Keep editing');

    await openForm(form);
    expect(screen.getByLabelText(form.field)).toHaveDisplayValue(form.text);
  });
});

test('one question names every unsaved form', async () => {
  await renderAdmin();
  for (const form of [INVITE_FORM, TEST_FORM]) {
    await fillForm(form);
    await dismissSheet();
  }

  await pressControl('Back');
  expect(screen.getByText(INVITE_FORM.warning)).toHaveTextContent(TEST_FORM.warning);
  await pressInModal('Discard');

  expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

test('Back asks nothing after the invite has been created', async () => {
  await renderAdmin();
  await fillForm(INVITE_FORM);
  await pressInModal('Create invite');
  await dismissSheet();

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

test('Back asks nothing after the server has been tested', async () => {
  const { alice } = await renderAdmin();
  const body = JSON.stringify({ host: TEST_FORM.text, result: 'works' });
  alice.connection.intercept('POST /admin/federation/test', respondWith({ status: 200, body }));
  await fillForm(TEST_FORM);
  await pressControl('Test');
  await dismissSheet();

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});
