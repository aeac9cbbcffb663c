import { fireEvent, screen } from '@testing-library/react-native';
import { ClientError } from '@waxwing/client';

import { createHold, dropRequest, refuseWith, respondWith } from '../../../../../test/stand-in';
import { enterText, pressControl } from '../../../test/interactions';
import { actAndSettle, createEnvironment, renderApp } from '../../../test/render-app';

const HOME = 'chat.example.org';

async function renderForm() {
  const environment = createEnvironment();
  const phone = await environment.createEmptyPhone();
  const app = await renderApp(phone);
  await pressControl('Connect to a server');
  return { environment, home: environment.home, phone, app };
}

async function submitForm({ server = HOME, inviteCode = '', name = 'Alex' } = {}) {
  await enterText('Server address', server);
  await enterText('Invite code', inviteCode);
  await enterText('Your name', name);
  await pressControl('Create my identity');
}

function focusField(label) {
  return actAndSettle(() => fireEvent(screen.getByLabelText(label), 'focus'));
}

function getFieldError(label) {
  return screen.getByLabelText(label).props.accessibilityHint;
}

function listStoredKeys(phone) {
  return [...phone.platform.secureStorage.items.keys()];
}

describe('the server address', () => {
  it('is not contacted while it is being typed', async () => {
    const { phone } = await renderForm();
    await enterText('Server address', 'chat.ex');
    await enterText('Server address', HOME);
    expect(phone.connection.requests).toEqual([]);
  });

  it('shows the name and the policy once the user moves on', async () => {
    const { home } = await renderForm();
    home.state.registrationPolicy = 'invite_only';
    await enterText('Server address', HOME);
    await focusField('Your name');
    expect(screen.getByText(/Harbour Street/)).toBeOnTheScreen();
    expect(screen.getByText('Invite only')).toBeOnTheScreen();
  });

  it('stops showing a server once the address changes', async () => {
    await renderForm();
    await enterText('Server address', HOME);
    await focusField('Your name');
    await enterText('Server address', 'relay.example.net');
    expect(screen.queryByText(/Harbour Street/)).toBeNull();
  });

  it.each([
    ['Chat.Example', 'chat.example'],
    [' https://chat.example/ ', 'chat.example'],
    ['chat.example:443', 'chat.example'],
    ['http://chat.example', 'chat.example'],
    ['chat.example:8443', 'chat.example:8443'],
  ])('"%s" registers on %s, over HTTPS only', async (server, host) => {
    const { environment, phone } = await renderForm();
    environment.network.addServer(host);
    await submitForm({ server });
    expect(phone.address.split('@')[1]).toBe(host);
    expect(
      phone.connection.requests.filter(({ url }) => !url.startsWith(`https://${host}/`)),
    ).toEqual([]);
  });

  it.each([
    ['is unreachable', dropRequest, /^Can’t reach chat.example.org/],
    ['is a website', respondWith({ status: 200, body: '<html>' }), /isn’t from a Waxwing server/],
    [
      'has an untrusted certificate',
      () => Promise.reject(new ClientError('untrusted_certificate')),
      /doesn’t trust the security certificate/,
    ],
  ])('of a host that %s gets an error, and no key is stored', async (_, interceptor, expected) => {
    const { phone } = await renderForm();
    phone.connection.intercept(/./, interceptor);
    await submitForm();
    expect(getFieldError('Server address')).toMatch(expected);
    expect(listStoredKeys(phone)).toEqual([]);
  });

  it('can be tried again after a failure, with the input kept', async () => {
    const { home } = await renderForm();
    home.stop();
    await submitForm();
    home.start();
    await pressControl('Create my identity');
    expect(screen.getByText('No chats yet – scan or enter an address.')).toBeOnTheScreen();
  });
});

describe('invalid input', () => {
  it.each([
    [{ server: '' }, 'Server address', /^Enter a server address/],
    [{ server: 'not a server' }, 'Server address', /isn’t a server address/],
    [{ server: `k7m2q@${HOME}` }, 'Server address', /person’s address/],
    [{ server: 'http://192.168.1.4:8000' }, 'Server address', /^An IP address/],
    [{ inviteCode: '1234' }, 'Invite code', /isn’t valid/],
    [{ name: '\u200b ' }, 'Your name', /^Enter the name/],
    [{ name: 'x'.repeat(41) }, 'Your name', /40 characters or fewer/],
  ])('%j gets an error beside its field, and causes no request', async (input, label, expected) => {
    const { phone } = await renderForm();
    await submitForm(input);
    expect(getFieldError(label)).toMatch(expected);
    expect(phone.connection.requests).toEqual([]);
  });
});

describe('registration', () => {
  it.each([
    ['invite_required', 'Invite code', /^Invite required$/],
    ['invite_invalid', 'Invite code', /isn’t valid/],
    ['invite_expired', 'Invite code', /has expired/],
    ['invite_exhausted', 'Invite code', /used up/],
    ['registration_closed', 'Server address', /isn’t taking new accounts/],
  ] as const)('shows %s beside its field, and stores no key', async (code, label, expected) => {
    const { phone } = await renderForm();
    phone.connection.intercept('POST /register', refuseWith(code));
    await submitForm();
    expect(getFieldError(label)).toMatch(expected);
    expect(listStoredKeys(phone)).toEqual([]);
  });

  it('says that an open server needs no code after refusing one', async () => {
    await renderForm();

    await submitForm({ inviteCode: 'AAAA-AAAA-AAAA' });

    expect(getFieldError('Invite code')).toMatch(/isn’t valid.*join without one/);
  });

  it('shows an error that concerns no field', async () => {
    const { phone } = await renderForm();
    phone.connection.intercept('POST /register', refuseWith('rate_limited'));
    await submitForm();
    expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
  });

  it('works on a closed server with an admin invite', async () => {
    const { home, phone } = await renderForm();
    home.state.registrationPolicy = 'closed';
    await submitForm({ inviteCode: home.createInvite({ role: 'admin' }) });
    expect(home.state.accounts[phone.address].role).toBe('admin');
  });

  it('creates one identity for a double tap', async () => {
    const { phone } = await renderForm();
    await enterText('Server address', HOME);
    await enterText('Your name', 'Alex');
    const button = screen.getByRole('button', { name: 'Create my identity' });
    await actAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(listStoredKeys(phone)).toHaveLength(1);
  });

  it.each(['Server address', 'Invite code', 'Your name'])(
    'asks before leaving with text in %s',
    async (label) => {
      await renderForm();
      await enterText(label, 'Alex');
      await pressControl('Back');
      expect(screen.getByText('Leave without an identity?')).toBeOnTheScreen();
    },
  );

  it('does not ask before leaving a form that only a link has filled in', async () => {
    const { app } = await renderForm();
    await app.openRoute({ name: 'Connect', params: { link: `waxwing://join/${HOME}` } });
    expect(screen.getByDisplayValue(HOME)).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.queryByLabelText('Server address')).toBeNull();
  });

  it('says that leaving does not cancel a registration in progress', async () => {
    const { phone } = await renderForm();
    phone.connection.intercept('POST /register', createHold('response').interceptor);
    await submitForm();
    await pressControl('Back');
    expect(screen.getByText(/^Your identity is already being created/)).toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  const LINK = `waxwing://join/${HOME}?code=7KQ4-M2XD-9WTB`;

  it.each(['Server address', 'Invite code'])(
    'fills in the form when pasted into "%s"',
    async (label) => {
      await renderForm();
      await enterText(label, `Join me: ${LINK}.`);
      expect(screen.getByLabelText('Server address')).toHaveDisplayValue(HOME);
      expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('7KQ4-M2XD-9WTB');
    },
  );

  it('fills in the form when scanned, and keeps the name', async () => {
    const { app } = await renderForm();
    await enterText('Your name', 'Alex');
    await pressControl('Scan an invite');
    await actAndSettle(() => app.platform.qrScanner.scanText(LINK));
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(HOME);
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex');
  });

  it('contacts its server only when the user asks', async () => {
    const { phone } = await renderForm();
    await enterText('Server address', LINK);
    await focusField('Your name');
    expect(phone.connection.requests).toEqual([]);
    await pressControl('Check server');
    expect(screen.getByText(/Harbour Street/)).toBeOnTheScreen();
  });

  async function joinWithContact(getContactAddress) {
    const { environment, phone } = await renderForm();
    const contactAddress = await getContactAddress(environment);
    await enterText('Server address', `waxwing://join/${HOME}?contact=${contactAddress}`);
    await enterText('Your name', 'Alex');
    await pressControl('Create my identity');
    return { phone, contactAddress };
  }

  it('opens the chat with its contact after registration', async () => {
    const { phone, contactAddress } = await joinWithContact(
      async (environment) => (await environment.createPhone('Mara')).address,
    );
    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    expect(await phone.findContactId({ address: contactAddress })).not.toBeNull();
  });

  it('offers its contact in New chat if the chat cannot be opened', async () => {
    const { contactAddress } = await joinWithContact(() => `${'a'.repeat(26)}@${HOME}`);
    expect(await screen.findByDisplayValue(contactAddress)).toBeOnTheScreen();
  });
});
