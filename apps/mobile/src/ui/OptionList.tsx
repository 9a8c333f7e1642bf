import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { optionName, type Option } from './Chips';
import { Input } from './form/Input';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { radius, space, touchTarget, useColors } from './theme';
import { Touchable } from './Touchable';

const searchFrom = 8;
const mostShown = 50;

interface OptionListProps<Value extends string> {
  label: string;
  /** `keywords` are other names that search finds it by. */
  options: readonly (Option<Value> & { leading?: ReactNode; keywords?: string })[];
  value: string | null | undefined;
  onChange: (value: Value) => void;
}

/** A list to choose one from, for a sheet. A long one gets a search box. */
export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { primarySoft } = useColors();
  const { height } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const canSearch = options.length >= searchFrom;
  const wanted = search.trim().toLowerCase();
  const found = options.filter((option) =>
    `${option.label} ${option.keywords ?? ''}`.toLowerCase().includes(wanted),
  );
  return (
    // A steady height keeps the search box still while the list shrinks.
    <Column gap="sm" style={canSearch && { minHeight: height }}>
      {canSearch && (
        <Input
          label={t('search')}
          placeholder={t('search')}
          inputMode="search"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View role="radiogroup" aria-label={label}>
        {found.slice(0, mostShown).map((option) => {
          const checked = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={checked}
              {...optionName(option)}
              onPress={() => onChange(option.value)}
              style={[styles.row, checked && { backgroundColor: primarySoft }]}
            >
              {option.leading ?? (option.icon && <Icon icon={option.icon} tone="muted" />)}
              <Column gap="none" grow>
                <Text>{option.label}</Text>
                {option.description ? (
                  <Text variant="small" tone="muted">
                    {option.description}
                  </Text>
                ) : null}
              </Column>
              {checked && <Icon icon={Check} tone="primary" />}
            </Touchable>
          );
        })}
      </View>
      {found.length === 0 && <Text tone="muted">{t('noMatches')}</Text>}
      {found.length > mostShown && <Text tone="muted">{t('searchForMore')}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});
