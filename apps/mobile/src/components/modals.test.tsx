import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { renderUi } from '../../test/render-ui';
import { Button, ConfirmDialog, Sheet, SheetAction, showToast } from '.';

function DeleteFlow({ onDelete = () => {}, onPin = () => {} }) {
  const [openModal, setOpenModal] = useState<'sheet' | 'dialog' | null>(null);
  const closeModal = () => setOpenModal(null);
  return (
    <>
      <Button label="Actions" onPress={() => setOpenModal('sheet')} />
      <Sheet label="Message" isVisible={openModal === 'sheet'} onClose={closeModal}>
        <SheetAction title="Pin" onPress={onPin} />
        <SheetAction title="Delete for me" onPress={() => setOpenModal('dialog')} />
      </Sheet>
      <ConfirmDialog
        isVisible={openModal === 'dialog'}
        title="Delete this message?"
        message="It cannot be restored."
        confirmLabel="Delete"
        onConfirm={onDelete}
        onClose={closeModal}
      />
    </>
  );
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function waitUntilClosed() {
  await waitFor(() => expect(screen.queryByTestId('modal')).not.toBeOnTheScreen());
}

beforeAll(() => {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

describe('Sheet', () => {
  it('runs an action only after it has closed', async () => {
    const onPin = jest.fn();
    renderUi(<DeleteFlow onPin={onPin} />);
    await pressButton('Actions');
    await pressButton('Pin');
    expect(onPin).not.toHaveBeenCalled();
    await waitUntilClosed();
    expect(onPin).toHaveBeenCalledTimes(1);
  });

  it('ignores a second action pressed while it closes', async () => {
    const onPin = jest.fn();
    renderUi(<DeleteFlow onPin={onPin} />);
    await pressButton('Actions');
    fireEvent.press(screen.getByRole('button', { name: 'Pin' }));
    fireEvent.press(screen.getByRole('button', { name: 'Delete for me' }));
    await waitUntilClosed();
    expect(onPin).toHaveBeenCalledTimes(1);
  });

  it('has a labelled button that closes it for a screen reader', async () => {
    renderUi(<DeleteFlow />);
    await pressButton('Actions');
    fireEvent(screen.getByRole('button', { name: 'Close' }), 'accessibilityTap');
    await waitUntilClosed();
    expect(screen.queryByRole('button', { name: 'Pin' })).not.toBeOnTheScreen();
  });

  it('hides a toast that its scrim would dim', async () => {
    renderUi(<DeleteFlow />);
    act(() => showToast('Message copied'));
    await pressButton('Actions');
    expect(screen.queryByText('Message copied')).not.toBeOnTheScreen();
  });

  it('delays a new toast until it has closed', async () => {
    renderUi(<DeleteFlow />);
    await pressButton('Actions');
    act(() => showToast('Report sent'));
    expect(screen.queryByText('Report sent')).not.toBeOnTheScreen();
    await pressButton('Pin');
    await waitUntilClosed();
    expect(screen.getByText('Report sent')).toBeOnTheScreen();
  });

  it('keeps a delayed toast for after the dialog that its action opens', async () => {
    renderUi(<DeleteFlow />);
    await pressButton('Actions');
    act(() => showToast('Report sent'));
    await pressButton('Delete for me');
    await pressButton('Cancel');
    await waitUntilClosed();
    expect(screen.getByText('Report sent')).toBeOnTheScreen();
  });

  it('opens again after the back button has closed it', async () => {
    renderUi(<DeleteFlow />);
    await pressButton('Actions');
    fireEvent(screen.getByTestId('modal'), 'requestClose');
    await waitUntilClosed();
    await pressButton('Actions');
    expect(screen.getByRole('button', { name: 'Pin' })).toBeOnTheScreen();
  });
});

describe('ConfirmDialog', () => {
  it('waits until an earlier modal has closed', async () => {
    const renderFlow = (isDialogVisible) => (
      <>
        <DeleteFlow />
        <ConfirmDialog
          isVisible={isDialogVisible}
          title="Leave?"
          message=""
          confirmLabel="Leave"
          onClose={() => {}}
        />
      </>
    );
    renderUi(renderFlow(false));
    await pressButton('Actions');
    screen.rerender(renderFlow(true));
    expect(screen.queryByRole('heading', { name: 'Leave?' })).not.toBeOnTheScreen();
    await pressButton('Pin');
    expect(await screen.findByRole('heading', { name: 'Leave?' })).toBeOnTheScreen();
  });

  it('disables a destructive action as it opens, so that a double tap cannot confirm', () => {
    renderUi(
      <ConfirmDialog
        isVisible
        isDestructive
        title="Remove?"
        message=""
        confirmLabel="Remove"
        onClose={() => {}}
      />,
    );
    expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
  });

  it.each([
    ['Delete', 1],
    ['Cancel', 0],
  ])('after "%s" has confirmed %i times', async (buttonName, expectedCount) => {
    const onDelete = jest.fn();
    renderUi(<DeleteFlow onDelete={onDelete} />);
    await pressButton('Actions');
    await pressButton('Delete for me');
    await pressButton(buttonName);
    await waitUntilClosed();
    expect(onDelete).toHaveBeenCalledTimes(expectedCount);
  });
});
