import {
  ActionIcon,
  Alert,
  Badge,
  Button,
  createTheme,
  type CSSVariablesResolver,
  defaultVariantColorsResolver,
  Paper,
  Textarea,
  TextInput,
  type VariantColorsResolver,
} from '@mantine/core';

/** LOOK.md's colours, as [light, dark]. Each becomes a CSS variable of the same name. */
const tokens = {
  background: ['#FAF8F4', '#12101A'],
  surface: ['#FFFFFF', '#1D1A29'],
  sunken: ['#F2EFE8', '#272336'],
  highlight: ['#ECEAFC', '#2B2656'],
  hairline: ['#E6E1D8', '#322E44'],
  outline: ['#8C8698', '#7A7490'],
  ink: ['#1A1726', '#F3F0FA'],
  muted: ['#5F5A6E', '#ABA5BD'],
  primary: ['#3B2FC9', '#B4ACFF'],
  money: ['#0A6E44', '#5FD6A0'],
  attention: ['#8A4B00', '#FFC266'],
  danger: ['#B3261E', '#FFB4AB'],
} as const;

/** What a `color` prop may mean. */
export type Tone = 'primary' | 'money' | 'attention' | 'danger' | 'muted';

const TOUCH_TARGET = 48;

function scheme(index: 0 | 1): Record<string, string> {
  return {
    ...Object.fromEntries(Object.entries(tokens).map(([name, pair]) => [`--${name}`, pair[index]])),
    '--mantine-color-body': 'var(--surface)',
    '--mantine-color-text': 'var(--ink)',
    '--mantine-color-bright': 'var(--ink)',
    '--mantine-color-dimmed': 'var(--muted)',
    '--mantine-color-placeholder': 'var(--muted)',
    '--mantine-color-error': 'var(--danger)',
    '--mantine-color-anchor': 'var(--primary)',
    '--mantine-color-default': 'var(--surface)',
    '--mantine-color-default-hover': 'var(--sunken)',
    '--mantine-color-default-color': 'var(--ink)',
    '--mantine-color-default-border': 'var(--outline)',
    '--mantine-color-disabled': 'var(--sunken)',
    '--mantine-color-disabled-color': 'var(--muted)',
    // Mantine reads its accent from the primary colour's variables; the default one is blue.
    '--mantine-color-blue-filled': 'var(--primary)',
    '--mantine-color-blue-light': 'var(--highlight)',
    '--mantine-color-gray-3': 'var(--hairline)',
    '--mantine-color-dark-4': 'var(--hairline)',
    '--mantine-color-dark-6': 'var(--sunken)',
  };
}

export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: scheme(0),
  dark: scheme(1),
});

function mix(token: string, percent: number, ground: string): string {
  return `color-mix(in srgb, var(--${token}) ${percent}%, var(--${ground}))`;
}

/** Draws Mantine's variants from our tokens, in place of its ten-shade palettes. */
const variantColorResolver: VariantColorsResolver = (input) => {
  const tone = input.color && input.color in tokens ? input.color : 'primary';
  const color = `var(--${tone})`;
  const border = '1px solid transparent';
  switch (input.variant) {
    case 'filled':
      return { color: 'var(--surface)', background: color, hover: mix(tone, 85, 'ink'), border };
    case 'light':
      return {
        color,
        background: mix(tone, 10, 'surface'),
        hover: mix(tone, 16, 'surface'),
        border,
      };
    case 'subtle':
      return { color, background: 'transparent', hover: mix(tone, 10, 'surface'), border };
    default:
      return defaultVariantColorsResolver(input);
  }
};

const field = {
  defaultProps: { size: 'md' },
  styles: {
    input: { minHeight: TOUCH_TARGET },
    label: { marginBottom: 4 },
    description: { lineHeight: 1.5, marginBottom: 8 },
  },
} as const;

export const theme = createTheme({
  variantColorResolver,
  defaultRadius: 'md',
  radius: { md: '0.75rem', lg: '1rem' },
  fontFamily: 'system-ui, "Segoe UI", Roboto, "Noto Sans", "Noto Sans Devanagari", sans-serif',
  // Tall enough for Devanagari's marks above and below the line.
  headings: {
    sizes: {
      h1: { fontSize: '1.5rem', lineHeight: '1.45' },
      h2: { fontSize: '1.5rem', lineHeight: '1.45' },
      h3: { fontSize: '1rem', lineHeight: '1.5' },
    },
  },
  breakpoints: { md: '56.25em' },
  components: {
    ActionIcon: ActionIcon.extend({
      defaultProps: { size: TOUCH_TARGET, variant: 'subtle', color: 'muted' },
    }),
    Alert: Alert.extend({
      defaultProps: { variant: 'light', color: 'primary' },
      styles: { message: { color: 'var(--ink)', overflowWrap: 'anywhere' } },
    }),
    Badge: Badge.extend({
      defaultProps: {
        variant: 'light',
        tt: 'none',
        fz: 'xs',
        fw: 600,
        h: 24,
        lts: 0,
        flex: 'none',
        miw: 'max-content',
      },
    }),
    Button: Button.extend({
      defaultProps: { size: 'md', variant: 'filled', h: TOUCH_TARGET },
      styles: { label: { lineHeight: 1.5 } },
    }),
    Paper: Paper.extend({ defaultProps: { radius: 'lg' } }),
    Textarea: Textarea.extend(field),
    TextInput: TextInput.extend(field),
  },
});
