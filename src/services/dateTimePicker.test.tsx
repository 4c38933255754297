import { fireEvent, render, screen } from '@testing-library/react-native';

import { nativeDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('react-native').View);

function renderPicker() {
  const onChange = jest.fn();
  render(
    <nativeDateTimePicker.Picker
      mode="time"
      label="Start"
      value={new Date(0)}
      timeZone="Europe/Lisbon"
      locale="de"
      onChange={onChange}
      onDismiss={jest.fn()}
    />,
  );
  return onChange;
}

it('passes the time zone to the system picker', () => {
  renderPicker();

  expect(screen.getByLabelText('Start')).toHaveProp('timeZoneName', 'Europe/Lisbon');
});

it('reports the picked instant', () => {
  const onChange = renderPicker();
  const expected = new Date('2027-03-28T01:30:00Z');

  fireEvent(screen.getByLabelText('Start'), 'valueChange', {}, expected);

  expect(onChange).toHaveBeenCalledWith(expected);
});
