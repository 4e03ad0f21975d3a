import Bean from 'lucide-react-native/icons/bean';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Sprout from 'lucide-react-native/icons/sprout';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ComponentType } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Crop } from '@/api/records';

interface CropIconProps {
  size: number;
  color: string;
  strokeWidth: number;
}

/** Draws `paths` on Lucide's 24-unit grid, for crops that Lucide has no icon for. */
function createLineIcon(paths: string[]): ComponentType<CropIconProps> {
  return function LineIcon({ size, color, strokeWidth }: CropIconProps) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none" stroke={color} strokeWidth={strokeWidth}>
        <Path d={paths.join(' ')} strokeLinecap="round" strokeLinejoin="round" />
      </Svg>
    );
  };
}

const MaizeCob = createLineIcon([
  'M8 12.5C7.6 7 9 2 12 2s4.4 5 4 10.5',
  'M12 5.5v8M9 7h6M8.2 10.5h7.6',
  'M12 22c-5 0-6.5-5-8.5-10.5C9 11.5 12 16 12 22Z',
  'M12 22c5 0 6.5-5 8.5-10.5C15 11.5 12 16 12 22Z',
]);

const SorghumHead = createLineIcon([
  'M12 2c2.8 1.6 4.5 4.2 4.5 7a4.5 4.5 0 0 1-9 0c0-2.8 1.7-5.4 4.5-7Z',
  'M12 6.3h.01M10.5 9.3h.01M13.5 9.3h.01',
  'M12 13.5V22M12 21c-1-3-3.5-4.5-7-4M12 21c1-3 3.5-4.5 7-4',
]);

export const cropIcons: Record<Crop, ComponentType<CropIconProps>> = {
  'maize-white': MaizeCob,
  'maize-yellow': MaizeCob,
  soybeans: Bean,
  sunflower: Flower2,
  wheat: Wheat,
  sorghum: SorghumHead,
  other: Sprout,
};
