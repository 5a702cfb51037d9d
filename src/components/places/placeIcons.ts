import type {LucideIcon} from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import House from 'lucide-react-native/icons/house';
import Star from 'lucide-react-native/icons/star';

import type {PlaceKind} from '@/models/Place';

export const PLACE_ICONS: Record<PlaceKind, LucideIcon> = {
  home: House,
  work: BriefcaseBusiness,
  favorite: Star,
};
