import { limits } from '@seedha/domain';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Input } from './form/Input';
import { Icon } from './Icon';
import { space } from './theme';

const pauseMs = 350;

interface SearchBoxProps {
  label: string;
  /** What is being searched for now, usually from the address. */
  value: string | undefined;
  onSearch: (words: string | undefined) => void;
}

/** Searches when the typing pauses. */
export function SearchBox({ label, value = '', onSearch }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const [sent, setSent] = useState(value);
  const [seen, setSeen] = useState(value);
  // A search comes back as `value` a moment later, and must not undo what was typed meanwhile.
  if (value !== seen) {
    setSeen(value);
    setSent(value);
    if (value !== sent) setText(value);
  }

  const search = (typed: string): void => {
    setSent(typed.trim());
    onSearch(typed.trim() || undefined);
  };
  const searchAfterPause = useEffectEvent(search);
  useEffect(() => {
    if (text.trim() === sent.trim()) return;
    const timer = setTimeout(() => searchAfterPause(text), pauseMs);
    return (): void => clearTimeout(timer);
  }, [text, sent]);

  const clear = (): void => {
    setText('');
    search('');
  };
  return (
    <Input
      label={label}
      placeholder={label}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={limits.nameChars}
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => search(text)}
      leading={<Icon icon={Search} tone="muted" />}
      trailing={
        text !== '' && (
          <View style={{ marginRight: -space.md }}>
            <IconButton icon={X} label={t('clearSearch')} onPress={clear} />
          </View>
        )
      }
    />
  );
}
