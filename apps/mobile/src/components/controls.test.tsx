import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '../../test/render-ui';
import { Badge, Button, ContactName, showToast, SwitchRow, TextField } from '.';

describe('Button', () => {
  it('ignores presses while loading', () => {
    const onPress = jest.fn();
    renderUi(<Button label="Send" isLoading onPress={onPress} />);
    fireEvent.press(screen.getByRole('button', { name: 'Send', busy: true }));
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  it('counts code points', () => {
    renderUi(<TextField label="Name" value="Al🐦" characterLimit={40} />);
    expect(screen.getByText('3/40')).toBeOnTheScreen();
  });

  it('keeps input that exceeds the limit', () => {
    renderUi(<TextField label="Name" value="Alexandra" characterLimit={4} />);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Alexandra');
    expect(screen.getByLabelText('Name')).not.toHaveProp('maxLength');
  });

  it('replaces the hint with the error', () => {
    renderUi(<TextField label="Name" value="" hint="Others see this." error="Enter a name." />);
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
    expect(screen.queryByText('Others see this.')).toBeNull();
  });
});

describe('SwitchRow', () => {
  it('reports the opposite of its state when pressed', () => {
    const onChange = jest.fn();
    renderUi(<SwitchRow title="Block" isChecked onChange={onChange} />);
    fireEvent.press(screen.getByRole('switch', { name: 'Block', checked: true }));
    expect(onChange).toHaveBeenCalledWith(false);
  });
});

describe('Badge', () => {
  it('abbreviates a count above 99', () => {
    renderUi(<Badge count={100} />);
    expect(screen.getByText('99+')).toBeOnTheScreen();
  });
});

describe('ContactName', () => {
  it('isolates the name from the surrounding text', () => {
    renderUi(<ContactName name="نور" />);
    expect(screen.getByText('\u2068نور\u2069')).toBeOnTheScreen();
  });
});

describe('showToast', () => {
  it('shows the message as an alert', () => {
    renderUi(<></>);
    act(() => showToast('Report sent'));
    expect(screen.getByRole('alert')).toHaveTextContent('Report sent');
  });
});
