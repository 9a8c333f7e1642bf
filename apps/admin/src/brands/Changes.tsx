import { Box, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWords } from '../i18n';
import { BrandLogo, Gstin, NotGiven, type ReviewedValues } from './parts';

interface ReviewedField {
  label: 'name' | 'logo' | 'gstin';
  compared: keyof ReviewedValues;
  show: (brand: ReviewedValues) => ReactNode;
}

const reviewedFields: ReviewedField[] = [
  { label: 'name', compared: 'name', show: (brand): ReactNode => brand.name },
  {
    label: 'logo',
    compared: 'logoId',
    show: (brand): ReactNode =>
      brand.logoUrl ? <BrandLogo brand={brand} size={64} /> : <NotGiven />,
  },
  { label: 'gstin', compared: 'gstin', show: (brand): ReactNode => <Gstin gstin={brand.gstin} /> },
];

function Side({
  label,
  ground,
  children,
}: {
  label: string;
  ground: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Box bg={ground} px="sm" py="xs" bdrs="md">
      <Text size="xs" fw={600} c="dimmed" mb={4}>
        {label}
      </Text>
      {children}
    </Box>
  );
}

/** The submitted values that differ from the approved ones, side by side. */
export function Changes({
  approved,
  submitted,
}: Record<'approved' | 'submitted', ReviewedValues>): ReactNode {
  const { brands } = useWords();
  const changed = reviewedFields.filter(
    ({ compared }) => approved[compared] !== submitted[compared],
  );
  return (
    <Stack component="section" aria-label={brands.changes} gap="sm">
      <div>
        <Title order={3}>{brands.changes}</Title>
        <Text size="sm" c="dimmed">
          {brands.changesHint}
        </Text>
      </div>
      {changed.map(({ label, show }) => (
        <div key={label} role="group" aria-label={brands[label]}>
          <Text size="sm" fw={600} mb={4}>
            {brands[label]}
          </Text>
          <SimpleGrid minColWidth="12rem" autoFlow="auto-fit" spacing={8}>
            <Side label={brands.approved} ground="var(--sunken)">
              {show(approved)}
            </Side>
            <Side label={brands.submitted} ground="var(--highlight)">
              {show(submitted)}
            </Side>
          </SimpleGrid>
        </div>
      ))}
    </Stack>
  );
}
