import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';

import type { HabitType } from '@/lib/api/generated';

export const HABIT_ICONS: Record<HabitType, LucideIcon> = {
  sleep: Moon,
  exercise: Flame,
  water: Droplet,
};
