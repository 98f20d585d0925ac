import rawZones from '@vvo/tzdb/raw-time-zones.json';
import zoneNames from '@vvo/tzdb/time-zones-names.json';
import countryToCurrency from 'country-to-currency';
import { joined } from '../../i18n/joined';
import { deviceSettings } from '../../platform/device';
import type { Option } from '../../ui/Chips';

// Hermes cannot list zones, so they come as data, with the countries and cities that people search by.

const factsOf = new Map(
  rawZones.flatMap((zone) => zone.group.map((name) => [name, zone] as const)),
);

function optionOf(name: string): Option<string> {
  const facts = factsOf.get(name);
  const cities = facts?.name === name ? facts.mainCities.join(', ') : '';
  const detail = joined(facts?.countryName, cities);
  return { value: name, label: name.replaceAll('_', ' '), detail };
}

/** `current` comes first, and is there even if it is an older name such as Asia/Calcutta. */
export function zoneOptions(current: string): Option<string>[] {
  return [...new Set([current, ...zoneNames, 'UTC'])].map(optionOf);
}

/** Browsers do not tell their currency, so there it is that of the zone's country. */
export function placeOfDevice(): { timezone: string; currency: string } {
  const { timeZone, currency } = deviceSettings();
  const currencies: Record<string, string> = countryToCurrency;
  const local = currencies[factsOf.get(timeZone)?.countryCode ?? ''];
  return { timezone: timeZone, currency: currency ?? local ?? '' };
}
