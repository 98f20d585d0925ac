import { datesOfMonth, shiftMonth, weeksOf } from './calendar';
import { createFormat } from './format';
import { i18n } from './i18n';

const american = createFormat('en-US', 'America/Chicago');
const brazilian = createFormat('pt-BR', 'America/Sao_Paulo');
const plain = (text) => text.replace(/\s/g, ' ');

test('dates and times follow the locale and are never shifted', () => {
  const moment = { localDate: '2025-09-08', localTime: '00:30' };
  expect(plain(american.dateTime(moment, 'long'))).toBe('Monday, September 8 · 12:30 AM');
  expect(brazilian.dateTime(moment, 'dayMonth')).toMatch(/^8 de setembro · 0?0:30$/);
  expect(brazilian.time('24:00')).toBe('24:00');
  expect(american.weekday('sun', 'long')).toBe('Sunday');
});

test('a unit’s zone is named only when it is not the device’s', () => {
  expect(american.zone('America/Argentina/Buenos_Aires')).toBe('Buenos Aires time');
  expect(american.zone('America/Chicago')).toBeUndefined();
});

test('a zone is named in Portuguese', async () => {
  await i18n.changeLanguage('pt-BR');
  const names = ['Europe/Lisbon', 'Atlantic/Azores', 'America/Manaus'].map(brazilian.zone);
  await i18n.changeLanguage('en');
  expect(names).toEqual(['horário de Lisboa', 'horário dos Açores', 'horário de Manaus']);
});

test('amounts, distances and durations', () => {
  expect(plain(brazilian.money(123_450, 'BRL'))).toBe('R$ 1.234,50');
  expect(american.money(1200, 'JPY')).toBe('¥1,200');
  expect(american.distance(16_095, 'mi')).toBe('10,001 mi');
  expect(brazilian.distance(8400)).toBe('8.400 km');
  expect([45, 60, 119.7, 135].map(american.duration)).toEqual([
    '45 min',
    '1 h',
    '2 h',
    '2 h 15 min',
  ]);
});

test('a month is laid out in whole weeks from the locale’s first weekday', () => {
  const february = datesOfMonth(shiftMonth('2028-01-31', 1));
  expect(february.at(-1)).toBe('2028-02-29');
  expect(weeksOf(february, american.firstWeekday)[0][0]).toBe('2028-01-30');
  expect(weeksOf(february, createFormat('en-GB', 'UTC').firstWeekday)[0][0]).toBe('2028-01-31');
});
