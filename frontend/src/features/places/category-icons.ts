import type { PlaceCategory } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import BusFront from 'lucide-react-native/icons/bus-front';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import Landmark from 'lucide-react-native/icons/landmark';
import FoldedMap from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Milestone from 'lucide-react-native/icons/milestone';
import Plane from 'lucide-react-native/icons/plane';
import Road from 'lucide-react-native/icons/road';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';

export const CATEGORY_ICONS: Record<PlaceCategory, LucideIcon> = {
  town: Milestone,
  area: FoldedMap,
  street: Road,
  airport: Plane,
  railway: TrainFront,
  metro: TramFront,
  bus: BusFront,
  hospital: Hospital,
  education: GraduationCap,
  shop: ShoppingBag,
  food: Utensils,
  hotel: BedDouble,
  park: Trees,
  sight: Landmark,
  building: Building,
  other: MapPin,
};
