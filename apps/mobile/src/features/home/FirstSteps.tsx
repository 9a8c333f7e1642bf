import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Column,
  Icon,
  radius,
  Row,
  Section,
  space,
  Text,
  tintOf,
  useColors,
  type ButtonProps,
} from '@/ui';

export interface Step {
  title: string;
  message: string;
  isDone?: boolean;
  /** Shown while this is the first step not done. */
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

interface StepRowProps {
  step: Step;
  number: number;
  isNext: boolean;
  isLast: boolean;
}

function StepRow({ step, number, isNext, isLast }: StepRowProps): ReactNode {
  const { t } = useTranslation('home');
  const colors = useColors();
  const { ink, fill } = isNext
    ? { ink: colors.onPrimary, fill: colors.primary }
    : tintOf(colors, step.isDone ? 'money' : 'muted');
  return (
    <Row align="stretch">
      <Column gap="none" align="center">
        <View
          accessible
          role="img"
          aria-label={step.isDone ? t('stepDone') : t('step', { number })}
          style={[styles.dot, { backgroundColor: fill }]}
        >
          {step.isDone ? (
            <Icon icon={Check} size={16} color={ink} />
          ) : (
            <Text variant="label" allowFontScaling={false} style={{ color: ink }}>
              {number}
            </Text>
          )}
        </View>
        {!isLast && <View style={[styles.line, { backgroundColor: colors.hairline }]} />}
      </Column>
      <Column gap="sm" grow style={{ paddingTop: 2, paddingBottom: isLast ? 0 : space.lg }}>
        <Column gap="none">
          <Text variant="strong" tone={step.isDone ? 'muted' : 'ink'}>
            {step.title}
          </Text>
          {!step.isDone && (
            <Text variant="small" tone="muted">
              {step.message}
            </Text>
          )}
        </Column>
        {isNext && step.action && <Button {...step.action} style={styles.action} />}
      </Column>
    </Row>
  );
}

/** The way to a first deal, with a button on the step that comes next. */
export function FirstSteps({ title, steps }: { title: string; steps: Step[] }): ReactNode {
  const next = steps.find((step) => !step.isDone);
  return (
    <Section title={title}>
      <Card>
        <Column gap="none">
          {steps.map((step, index) => (
            <StepRow
              key={step.title}
              step={step}
              number={index + 1}
              isNext={step === next}
              isLast={index === steps.length - 1}
            />
          ))}
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2 },
  action: { alignSelf: 'flex-start' },
});
