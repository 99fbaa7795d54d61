import { useId } from 'react';
import {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { artworkColors } from '@/styles';

export function VerandaHouse() {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={artworkColors.interiorTop} />
          <Stop offset={1} stopColor={artworkColors.interiorBottom} />
        </LinearGradient>
      </Defs>
      <Circle cx={254} cy={34} r={30} fill={artworkColors.amber} />
      <Rect
        x={6}
        y={195}
        width={308}
        height={5}
        rx={2.5}
        fill={artworkColors.ground}
        opacity={0.14}
      />
      <Rect
        x={54}
        y={70}
        width={212}
        height={96}
        fill={`url(#${gradientId})`}
      />
      <Rect x={56} y={74} width={50} height={90} fill={artworkColors.paper} />
      <Path
        d="M72.67 74v76M89.34 74v76M56 96h50M56 114h50M56 132h50"
        stroke={artworkColors.lattice}
        strokeWidth={1.2}
      />
      <Rect
        x={56}
        y={150}
        width={50}
        height={14}
        fill={artworkColors.woodLight}
      />
      <Rect x={214} y={74} width={50} height={90} fill={artworkColors.paper} />
      <Path
        d="M230.67 74v76M247.34 74v76M214 96h50M214 114h50M214 132h50"
        stroke={artworkColors.lattice}
        strokeWidth={1.2}
      />
      <Rect
        x={214}
        y={150}
        width={50}
        height={14}
        fill={artworkColors.woodLight}
      />
      <Path
        d="M54 70v96M266 70v96"
        stroke={artworkColors.woodDark}
        strokeWidth={5}
      />
      <Path
        d="M106 70v96M214 70v96"
        stroke={artworkColors.wood}
        strokeWidth={2.5}
      />
      <Rect
        x={51.5}
        y={70}
        width={217}
        height={9}
        fill={artworkColors.woodDark}
      />
      <Path
        d="M18 65q36-6 56-35h172q20 29 56 35z"
        fill={artworkColors.indigo}
      />
      <Path
        d="M85 34L60 64M100 34L80 64M115 34L100 64M130 34L120 64M145 34L140 64M160 34L160 64M175 34L180 64M190 34L200 64M205 34L220 64M220 34L240 64M235 34L260 64"
        stroke={artworkColors.indigoLight}
        strokeWidth={1.5}
      />
      <Rect
        x={14}
        y={64}
        width={292}
        height={7}
        rx={3.5}
        fill={artworkColors.indigoDark}
      />
      <Rect
        x={68}
        y={24}
        width={184}
        height={8}
        rx={4}
        fill={artworkColors.indigoDark}
      />
      <Path
        d="M287 71v10M287 92l2 10"
        stroke={artworkColors.ground}
        strokeWidth={1.2}
      />
      <Path d="M279.5 92a8.3 8.3 0 1 1 15 0z" fill={artworkColors.paper} />
      <Rect
        x={286.5}
        y={100}
        width={6}
        height={18}
        rx={1}
        fill={artworkColors.terracotta}
        transform="rotate(-14 289 100)"
      />
      <Path
        d="M54 172v24M266 172v24M106 172v24M214 172v24"
        stroke={artworkColors.woodDark}
        strokeWidth={6}
      />
      <Rect
        x={32}
        y={163}
        width={256}
        height={10}
        rx={3}
        fill={artworkColors.wood}
      />
      <Rect
        x={120}
        y={189}
        width={80}
        height={9}
        rx={4.5}
        fill={artworkColors.step}
      />
      <Path
        d="M155.5 155h9v4.5a3.5 3.5 0 0 1-3.5 3.5h-2a3.5 3.5 0 0 1-3.5-3.5z"
        fill={artworkColors.leafDark}
      />
      <Path
        d="M160 151q-3-3 0-6t0-6"
        fill="none"
        stroke={artworkColors.steam}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path d="M8 197a21 21 0 1 1 38 0z" fill={artworkColors.leaf} />
      <Path d="M32 197a13 13 0 1 1 25 0z" fill={artworkColors.leafDark} />
      <Path d="M282 197a13 13 0 1 1 25 0z" fill={artworkColors.leaf} />
    </>
  );
}
