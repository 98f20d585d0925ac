import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Input, type InputProps } from './Input';

type SearchBoxProps = Pick<
  InputProps,
  'label' | 'hint' | 'error' | 'value' | 'onChangeText' | 'autoFocus' | 'ref'
>;

/** Its label stands in the box until something is typed. */
export function SearchBox(props: SearchBoxProps): ReactElement {
  return (
    <Input
      hideLabel
      icon={SearchIcon}
      placeholder={props.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
