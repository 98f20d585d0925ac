export const logbook = {
  entry_too_old: 'Enter a date in {{year}} or later.',
  entry_in_future: 'That date is in the future.',
  mileage_range_miles: 'Mileage must be between 0 and {{max, number}} mi.',
  logbook_full: 'A logbook holds at most {{max, number}} entries of your own.',

  import_empty: 'The file has no rows to import.',
  import_not_csv: 'This is not a CSV file. In your spreadsheet, save it as CSV first.',
  import_no_services: 'This Drivvo file has no Service section.',
  import_too_long: 'The file has more than {{max, number}} rows. Split it and import each part.',
  import_too_wide: 'Line {{line}} has more than {{max}} columns.',
  import_broken_quotes:
    'The row at line {{line}} has a quotation mark that is not closed properly.',
  import_stray_quotes:
    'Quotation marks join lines {{line}} to {{last}} into one row. Write out what a ditto or inch mark stands for.',
  import_no_such_column: 'The file has no column {{column}}.',
  import_incomplete: 'Nothing was imported. The file has open questions or rows with problems.',

  import_ask_encoding:
    'The file is not in UTF-8, so its accents and signs cannot be read yet. Where was the file saved?',
  import_ask_columns: 'The headings do not say which column is which. Choose the columns.',
  import_ask_dateOrder: 'Does the day or the month come first in the dates?',
  import_ask_yearFirst: 'Does the day, the month or the year come first in the dates?',
  import_ask_decimalMark: 'Is the decimal mark in the costs a point or a comma?',
  import_ask_distanceUnit: 'Are the readings in kilometres or in miles?',

  import_extra_cells:
    'This row has more cells than there are headings. Give every column a heading, or put quotation marks around a value that holds the separator.',
  import_bad_date: 'This is not a real date. Write it like 2024-03-31.',
  import_bad_number: 'This is not a number of zero or more.',
  import_bad_currency: 'This currency is unknown. Use a three-letter code, such as EUR.',
  import_short_mileage: 'This reading seems to count thousands. Write it in full, like 12300.',
  import_unclear_mileage:
    'Other readings use this mark for decimals. Write the readings without separators.',
};
