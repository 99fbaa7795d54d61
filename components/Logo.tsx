import Svg, { Path, Rect } from 'react-native-svg';
import { artworkColors } from '@/styles';

export function Logo({ size = 48 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={artworkColors.indigoDark} />
      <Path
        d="M10 25q8-2 12-10h20q4 8 12 10v1H10z"
        fill={artworkColors.ivory}
        stroke={artworkColors.ivory}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Rect
        x={18}
        y={29}
        width={28}
        height={14.5}
        rx={1}
        fill={artworkColors.amber}
      />
      <Path
        d="M27 29v15M37 29v15M18 36.2h9M37 36.2h9"
        stroke={artworkColors.indigoDark}
        strokeWidth={1.4}
      />
      <Path
        d="M12 47h40M19 47v4.5M45 47v4.5"
        stroke={artworkColors.ivory}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
