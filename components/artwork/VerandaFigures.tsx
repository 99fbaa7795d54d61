import { Circle, Path, Rect } from 'react-native-svg';
import { artworkColors } from '@/styles';

export function PersonWithBook() {
  return (
    <>
      <Path
        d="M127 163v18M141 163v18"
        stroke={artworkColors.indigo}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Path
        d="M117 163v-16a17 17 0 0 1 34 0v16z"
        fill={artworkColors.terracotta}
      />
      <Rect
        x={117}
        y={158}
        width={34}
        height={10}
        rx={5}
        fill={artworkColors.indigo}
      />
      <Circle cx={134} cy={117} r={11} fill={artworkColors.skinLight} />
      <Circle cx={134} cy={102} r={5} fill={artworkColors.hair} />
      <Path
        d="M122.6 118a11.5 12.5 0 1 1 22.8 0q-8-1.5-11.4-7q-3.4 5.5-11.4 7z"
        fill={artworkColors.hair}
      />
      <Path d="M122 143l12 3 12-3v13l-12 3-12-3z" fill={artworkColors.paper} />
      <Path d="M134 146v13" stroke={artworkColors.lattice} />
    </>
  );
}

export function PersonWithLaptop() {
  return (
    <>
      <Path
        d="M179 163v18M193 163v18"
        stroke={artworkColors.indigo}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Path d="M169 163v-16a17 17 0 0 1 34 0v16z" fill={artworkColors.blue} />
      <Rect
        x={169}
        y={158}
        width={34}
        height={10}
        rx={5}
        fill={artworkColors.indigo}
      />
      <Circle cx={186} cy={117} r={11} fill={artworkColors.skinTan} />
      <Path
        d="M174.6 117a11.5 12 0 1 1 22.8 0q-3-2-4.4-6q-8 5-18.4 6z"
        fill={artworkColors.hair}
      />
      <Rect
        x={173}
        y={142}
        width={26}
        height={17}
        rx={2.5}
        fill={artworkColors.laptop}
      />
      <Circle cx={186} cy={150.5} r={2} fill={artworkColors.laptopEmblem} />
    </>
  );
}

export function EmptyCushion() {
  return (
    <Rect
      x={168}
      y={155}
      width={38}
      height={9}
      rx={4.5}
      fill={artworkColors.blue}
    />
  );
}
