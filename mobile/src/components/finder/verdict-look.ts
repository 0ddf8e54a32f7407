import type { GradeVerdict } from '@billetwise/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from '@/lib/theme';

export const VERDICT_LOOK: Record<GradeVerdict, { icon: LucideIcon; tone: Tone }> = {
  met: { icon: CircleCheck, tone: 'met' },
  doubtful: { icon: TriangleAlert, tone: 'warning' },
  failed: { icon: CircleX, tone: 'error' },
  unchecked: { icon: CircleDashed, tone: 'quiet' },
};
