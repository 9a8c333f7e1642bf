import { creatorFilters } from '@seedha/api';
import { groupDigits, languages } from '@seedha/domain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceField,
  CityField,
  Column,
  Heading,
  IconButton,
  resolverFor,
  Row,
  Sheet,
  TextField,
} from '@/ui';
import { refinements, setFilters, type Filters, type Refinements } from './filters';

interface FilterForm {
  control: Control<Refinements>;
  apply: () => void;
  clear: () => void;
}

const typedIn = (filters: Filters): Refinements => ({
  city: filters.city ?? '',
  language: filters.language ?? '',
  minFollowers: filters.minFollowers ?? '',
  maxFollowers: filters.maxFollowers ?? '',
  minEngagement: filters.minEngagement ?? '',
});

function useFilterForm(filters: Filters, onDone?: () => void): FilterForm {
  const { control, handleSubmit, reset } = useForm<Refinements>({
    resolver: resolverFor(refinements),
    values: typedIn(filters),
  });
  const finish = (values: Refinements): void => {
    setFilters(values);
    onDone?.();
  };
  return {
    control,
    apply: () => void handleSubmit(finish)(),
    clear: (): void => {
      reset(typedIn({}));
      finish(typedIn({}));
    },
  };
}

/** Echoes the count as it was understood. The full keyboard stays, for `10k` and `1.5 lakh`. */
function FollowersField({
  form: { control, apply },
  name,
  example,
}: {
  form: FilterForm;
  name: 'minFollowers' | 'maxFollowers';
  example: string;
}): ReactNode {
  const { t } = useTranslation('discovery');
  const count = creatorFilters.shape[name].safeParse(useWatch({ control, name })).data;
  return (
    <Column grow>
      <TextField
        control={control}
        name={name}
        label={t(`filters.${name}`)}
        hint={typeof count === 'number' ? groupDigits(count) : t('filters.example', { example })}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={apply}
      />
    </Column>
  );
}

function Fields({ form }: { form: FilterForm }): ReactNode {
  const { t } = useTranslation(['discovery', 'common']);
  const { control, apply } = form;
  return (
    <>
      <CityField control={control} name="city" label={t('filters.city')} onSubmitEditing={apply} />
      <Row align="flex-start">
        <FollowersField form={form} name="minFollowers" example="10k" />
        <FollowersField form={form} name="maxFollowers" example={t('filters.lakh')} />
      </Row>
      <TextField
        control={control}
        name="minEngagement"
        label={t('filters.minEngagement')}
        hint={t('filters.engagementHint')}
        inputMode="decimal"
        onSubmitEditing={apply}
      />
      <ChoiceField
        control={control}
        name="language"
        label={t('filters.language')}
        options={[
          { value: '', label: t('filters.anyLanguage') },
          ...languages.map((value) => ({ value, label: t(`common:languages.${value}`) })),
        ]}
      />
    </>
  );
}

function Buttons({ form }: { form: FilterForm }): ReactNode {
  const { t } = useTranslation('discovery', { keyPrefix: 'filters' });
  return (
    <Row gap="sm">
      <Button variant="text" label={t('reset')} onPress={form.clear} />
      <Button label={t('apply')} onPress={form.apply} style={{ flex: 1 }} />
    </Row>
  );
}

/** Beside the table, on a laptop. */
export function FilterPanel({ filters }: { filters: Filters }): ReactNode {
  const { t } = useTranslation('discovery');
  const form = useFilterForm(filters);
  return (
    <Card accessibilityLabel={t('filters.title')}>
      <Heading>{t('filters.title')}</Heading>
      <Fields form={form} />
      <Buttons form={form} />
    </Card>
  );
}

/** A button and its sheet, on a phone. */
export function FilterSheet({ filters }: { filters: Filters }): ReactNode {
  const { t } = useTranslation('discovery');
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const form = useFilterForm(filters, close);
  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={t('filters.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('filters.title')}
        onClose={close}
        footer={<Buttons form={form} />}
      >
        <Fields form={form} />
      </Sheet>
    </>
  );
}
