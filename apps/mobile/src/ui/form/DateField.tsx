import type { IstDay } from '@seedha/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { today, useLanguage } from '@/i18n';
import { inIndia } from '@/i18n/dates';
import { IconButton } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { radius, touchTarget, useColors } from '../theme';
import { Touchable } from '../Touchable';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

const inFull = 'D MMMM YYYY';
const weekdays = [0, 1, 2, 3, 4, 5, 6];

interface CalendarProps {
  value: IstDay | undefined;
  min: IstDay | undefined;
  onChange: (day: IstDay) => void;
}

function Calendar({ value, min = '', onChange }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const [month, setMonth] = useState(() => inIndia(value ?? today(), language).date(1));
  const days = Array.from({ length: month.daysInMonth() }, (_, index) => month.date(index + 1));
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          disabled={month.format('YYYY-MM-DD') <= min}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <Text variant="strong" aria-live="polite">
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </Row>
      <Row aria-hidden gap="none">
        {weekdays.map((weekday) => (
          <Text key={weekday} variant="caption" tone="muted" align="center" style={styles.column}>
            {month.day(weekday).format('ddd')}
          </Text>
        ))}
      </Row>
      <View style={styles.days}>
        <View style={{ width: `${month.day() * columnPercent}%` }} />
        {days.map((date) => {
          const day = date.format('YYYY-MM-DD');
          const isChosen = day === value;
          return (
            <Touchable
              key={day}
              aria-label={date.format(inFull)}
              disabled={day < min}
              onPress={() => onChange(day)}
              style={[
                styles.column,
                styles.day,
                day < min && styles.past,
                day === today() && { backgroundColor: colors.primarySoft },
                isChosen && { backgroundColor: colors.primary },
              ]}
            >
              <Text
                variant={isChosen ? 'strong' : 'body'}
                style={isChosen && { color: colors.onPrimary }}
              >
                {date.date()}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

/** A day in India, held as YYYY-MM-DD. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  min,
  ...frame
}: FieldProps<Values> & { min?: IstDay }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const language = useLanguage();
  const value = field.value ? String(field.value) : undefined;
  return (
    <PickerField
      {...frame}
      icon={CalendarDays}
      shown={value && inIndia(value, language).format(inFull)}
      error={fieldState.error?.message}
    >
      {(close) => (
        <Calendar
          value={value}
          min={min}
          onChange={(day) => {
            field.onChange(day);
            close();
          }}
        />
      )}
    </PickerField>
  );
}

// Just under a seventh, so that rounding never wraps a week early.
const columnPercent = 14.28;

const styles = StyleSheet.create({
  column: { width: `${columnPercent}%` },
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    minHeight: 6 * touchTarget,
  },
  day: {
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  past: { opacity: 0.35 },
});
