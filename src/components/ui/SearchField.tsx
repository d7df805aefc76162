import { useTranslation } from 'react-i18next';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import XCircleIcon from 'react-native-heroicons/solid/XCircleIcon';

import { textRules } from '@/constants/textRules';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      variant="plain"
      icon={XCircleIcon}
      color="textMuted"
      accessibilityLabel={t('actions.clear')}
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <TextField
      shape="capsule"
      isLabelHidden
      placeholder={props.label}
      icon={MagnifyingGlassIcon}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={textRules.searchQuery.maxLength}
      trailing={props.value ? clearButton : undefined}
      {...props}
    />
  );
}
