import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../testing/render';
import { DayGrid } from './DayGrid';
import { DatePicker } from './fields/DateField';
import { Select } from './fields/SelectField';

const radio = (name) => screen.getByRole('radio', { name });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('full and closed days say which they are, and cannot be chosen', async () => {
  const onChange = jest.fn();
  const days = [
    { date: '2027-01-30', freeSlots: 0, closed: false },
    { date: '2027-01-31', freeSlots: 0, closed: true },
    { date: '2027-02-01', freeSlots: 1, closed: false },
    { date: '2027-02-02', freeSlots: 0, closed: true },
  ];
  await renderScreen(<DayGrid days={days} value={undefined} onChange={onChange} />);
  fireEvent.press(radio('Saturday, January 30, Full'));
  fireEvent.press(radio('Sunday, January 31, Closed'));
  fireEvent.press(radio('Monday, February 1, 1 time free'));
  expect(onChange.mock.calls).toEqual([['2027-02-01']]);
  expect(screen.queryByRole('radio', { name: /February 2/ })).toBeNull();
});

test('the date picker moves by month and year, within its limits', async () => {
  const onChange = jest.fn();
  await renderScreen(
    <DatePicker
      label="Date"
      today="2027-01-06"
      max="2027-01-06"
      value={null}
      onChange={onChange}
    />,
  );
  press('Date: Choose');
  expect(radio('Thursday, January 7, 2027')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  press('Previous year');
  press('Previous month');
  fireEvent.press(radio('Wednesday, December 31, 2025'));
  expect(onChange.mock.calls).toEqual([['2025-12-31']]);
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a long list of options is searched without regard to accents or case', async () => {
  const onChange = jest.fn();
  const options = [...'ABCDEFGHIJ', 'São_Paulo'].map((label) => ({ label, value: label }));
  await renderScreen(<Select label="Zone" options={options} value="A" onChange={onChange} />);
  press('Zone: A');
  fireEvent.changeText(screen.getByLabelText('Search'), 'sao PAU');
  fireEvent.press(screen.getByRole('radio'));
  expect(onChange.mock.calls).toEqual([['São_Paulo']]);
});
