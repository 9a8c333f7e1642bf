import { categories, categoryNames, type Category } from '@seedha/domain';
import Baby from 'lucide-react-native/icons/baby';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plane from 'lucide-react-native/icons/plane';
import Shapes from 'lucide-react-native/icons/shapes';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n';
import { Badge } from './Badge';
import { ChipGroup, type Option } from './Chips';
import { IconTile, type IconType } from './Icon';
import { useHue, type Hue } from './theme';

export const categoryLooks: Record<Category, { hue: Hue; icon: IconType }> = {
  fashion: { hue: 'rose', icon: Shirt },
  food: { hue: 'orange', icon: Utensils },
  beauty: { hue: 'plum', icon: Sparkles },
  travel: { hue: 'sky', icon: Plane },
  tech: { hue: 'blue', icon: Smartphone },
  fitness: { hue: 'green', icon: Dumbbell },
  gaming: { hue: 'violet', icon: Gamepad },
  lifestyle: { hue: 'gold', icon: Coffee },
  finance: { hue: 'teal', icon: PiggyBank },
  education: { hue: 'blue', icon: GraduationCap },
  parenting: { hue: 'rose', icon: Baby },
  entertainment: { hue: 'plum', icon: Clapperboard },
  other: { hue: 'slate', icon: Shapes },
};

export function useCategoryOptions(): Option<Category>[] {
  const language = useLanguage();
  return categories.map((value) => ({
    value,
    label: categoryNames[value][language],
    icon: categoryLooks[value].icon,
  }));
}

/** Filters a list by one category, or by none. */
export function CategoryChips({
  value,
  onChange,
}: {
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup<Category | 'all'>
      scroll
      label={t('category')}
      options={[{ value: 'all', label: t('allCategories') }, ...useCategoryOptions()]}
      value={value ?? 'all'}
      onChange={(category) => onChange(category === 'all' ? undefined : category)}
    />
  );
}

export function CategoryBadge({ category }: { category: Category }): ReactNode {
  const language = useLanguage();
  const { hue, icon } = categoryLooks[category];
  return <Badge label={categoryNames[category][language]} icon={icon} tint={useHue(hue)} />;
}

export function CategoryTile({ category, size }: { category: Category; size?: number }): ReactNode {
  const { hue, icon } = categoryLooks[category];
  return <IconTile icon={icon} size={size} tint={useHue(hue)} />;
}
