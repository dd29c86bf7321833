import Ionicons from '@expo/vector-icons/Ionicons';
import { colours } from '@/src/theme';

export function Icon({ name, size = 18, tone = 'secondary' }) {
  return <Ionicons name={name} size={size} color={colours[tone]} aria-hidden />;
}
