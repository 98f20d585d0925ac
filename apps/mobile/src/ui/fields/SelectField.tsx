import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Option } from '../Chips';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { space, TARGET } from '../theme';
import { type FieldProps, useField } from './field';
import { PickerButton, type PickerProps } from './PickerButton';
import { SearchBox } from './SearchBox';

interface Options<Value> {
  options: readonly Option<Value>[];
}

const FITS_WITHOUT_SEARCH = 8;

/** Lets "sao paulo" find "São_Paulo". */
export function searchable(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('_', ' ')
    .toLowerCase();
}

/** One choice among many, made in a sheet that gains a search box when the list is long. */
export function Select<Value>(props: PickerProps<Value> & Options<Value>): ReactElement {
  const { options, value, onChange, ...frame } = props;
  const [open, setOpen] = useState(false);
  const choose = (choice: Value): void => {
    setOpen(false);
    onChange(choice);
  };
  return (
    <>
      <PickerButton
        {...frame}
        chosen={options.find((option) => option.value === value)?.label}
        icon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={frame.label} scroll={false} onClose={() => setOpen(false)}>
          <OptionList label={frame.label} options={options} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

function OptionList<Value>(props: PickerProps<Value> & Options<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const long = options.length > FITS_WITHOUT_SEARCH;
  const wanted = searchable(search.trim());
  const matches = options.filter((option) =>
    searchable(`${option.label} ${option.detail ?? ''}`).includes(wanted),
  );
  return (
    <>
      {long && <SearchBox label={t('form.search')} value={search} onChangeText={setSearch} />}
      <FlatList
        role="radiogroup"
        aria-label={label}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        style={long && styles.longList}
        ListEmptyComponent={<Text ink="muted">{t('form.noMatches')}</Text>}
        renderItem={({ item }) => (
          <Touchable
            role="radio"
            aria-checked={item.value === value}
            onPress={() => onChange(item.value)}
            style={styles.option}
          >
            <View style={styles.words}>
              <Text weight={item.value === value ? 'medium' : 'regular'}>{item.label}</Text>
              {item.detail ? (
                <Text preset="caption" ink="muted">
                  {item.detail}
                </Text>
              ) : null}
            </View>
            {item.value === value && <Icon glyph={Check} ink="accent" />}
          </Touchable>
        )}
      />
    </>
  );
}

export function SelectField<Value, Values extends FieldValues>({
  form,
  name,
  ...select
}: FieldProps<Values> & Options<Value>): ReactElement {
  const { value, onChange, error } = useField<Value, Values>({ form, name });
  return <Select {...select} {...{ value, onChange, error }} />;
}

const styles = StyleSheet.create({
  longList: { height: 380 },
  option: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    outlineOffset: -2,
  },
  words: { flex: 1 },
});
