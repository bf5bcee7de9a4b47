import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

interface Palette {
  ink: string;
  paper: string;
  blue: string;
  amber: string;
  white: string;
}

const LINE = {
  fill: 'none',
  strokeWidth: 3,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** The shapes of each illustration, on a 180 × 112 canvas. */
export const DRAWINGS = {
  shelf: ({ ink, blue, amber, white }: Palette): ReactElement => (
    <>
      <Rect x={45} y={20} width={14} height={11} rx={3} fill={ink} />
      <Rect x={36} y={30} width={32} height={58} rx={9} fill={blue} />
      <Rect x={36} y={52} width={32} height={16} fill={white} opacity={0.8} />
      <Rect x={76} y={54} width={30} height={34} rx={4} fill={amber} />
      <Rect x={76} y={64} width={30} height={14} fill={white} opacity={0.8} />
      <Rect
        x={114}
        y={44}
        width={32}
        height={43}
        rx={5}
        stroke={ink}
        {...LINE}
        strokeWidth={2}
        strokeDasharray="4 5"
      />
      <Path d="M130 58v16M122 66h16" stroke={ink} {...LINE} />
      <Rect x={20} y={87} width={140} height={6} rx={3} fill={ink} />
    </>
  ),
  bag: ({ ink, blue, amber, white }: Palette): ReactElement => (
    <>
      <Path d="M78 28v-4a8 8 0 0 1 8-8h8a8 8 0 0 1 8 8v4" stroke={ink} {...LINE} strokeWidth={4} />
      <Rect x={50} y={60} width={80} height={28} rx={7} fill={ink} />
      <Path
        d="M60 48a22 22 0 0 1 22-22h16a22 22 0 0 1 22 22v40a8 8 0 0 1-8 8H68a8 8 0 0 1-8-8z"
        fill={blue}
      />
      <Rect x={70} y={62} width={40} height={26} rx={6} fill={amber} />
      <Path d="M76 71h28M99 71v7M76 46h28" stroke={white} {...LINE} />
    </>
  ),
  battery: ({ ink, paper, blue, amber }: Palette): ReactElement => (
    <>
      <Path d="M66 34v-7a5 5 0 0 1 5-5h38a5 5 0 0 1 5 5v7" stroke={ink} {...LINE} strokeWidth={4} />
      <Rect x={44} y={34} width={92} height={56} rx={10} fill={blue} />
      <Rect x={54} y={44} width={44} height={36} rx={6} fill={paper} />
      <Path d="M79 48l-12 16h8l-2 12 12-16h-8z" fill={amber} />
      <Circle cx={117} cy={53} r={7} fill={paper} />
      <Circle cx={117} cy={72} r={7} fill={paper} />
      <Rect x={28} y={89} width={124} height={6} rx={3} fill={ink} />
    </>
  ),
  contacts: ({ ink, paper, blue, amber }: Palette): ReactElement => (
    <>
      <Rect
        x={40}
        y={26}
        width={100}
        height={62}
        rx={9}
        fill={paper}
        stroke={ink}
        strokeWidth={3}
      />
      <Circle cx={68} cy={50} r={10} fill={amber} />
      <Path d="M51 78a17 15 0 0 1 34 0z" fill={blue} />
      <Path d="M98 46h28M98 58h28M98 70h16" stroke={ink} {...LINE} />
    </>
  ),
  medicalCard: ({ ink, paper, blue, white }: Palette): ReactElement => (
    <>
      <Rect
        x={40}
        y={26}
        width={100}
        height={62}
        rx={9}
        fill={paper}
        stroke={ink}
        strokeWidth={3}
      />
      <Circle cx={69} cy={57} r={18} fill={blue} />
      <Path d="M69 48v18M60 57h18" stroke={white} {...LINE} strokeWidth={5} />
      <Path d="M98 46h28M98 58h28M98 70h16" stroke={ink} {...LINE} />
    </>
  ),
  route: ({ ink, blue, amber, white }: Palette): ReactElement => (
    <>
      <Path
        d="M64 84h24c16 0 16-16 2-16s-8-12 6-12h22"
        stroke={ink}
        {...LINE}
        strokeDasharray="1 7"
      />
      <Path d="M28 68l17-15 17 15v20H28z" fill={blue} />
      <Rect x={40} y={73} width={10} height={15} rx={2} fill={white} opacity={0.85} />
      <Path d="M128 62c-11-12-16-19-16-27a16 16 0 0 1 32 0c0 8-5 15-16 27z" fill={amber} />
      <Circle cx={128} cy={35} r={6} fill={white} />
    </>
  ),
  lock: ({ ink, blue, amber }: Palette): ReactElement => (
    <>
      <Path d="M72 50V36a18 18 0 0 1 36 0v14" stroke={ink} {...LINE} strokeWidth={7} />
      <Rect x={58} y={47} width={64} height={48} rx={10} fill={blue} />
      <Circle cx={90} cy={66} r={8} fill={amber} />
      <Rect x={87} y={68} width={6} height={15} rx={3} fill={amber} />
    </>
  ),
  note: ({ ink, paper, blue, amber }: Palette): ReactElement => (
    <>
      <Rect x={58} y={18} width={62} height={76} rx={8} fill={paper} stroke={ink} strokeWidth={3} />
      <Path d="M71 38h36M71 51h36M71 64h20" stroke={blue} {...LINE} strokeWidth={4} />
      <Path d="M134 46l9 9-30 30-12 3 3-12z" fill={amber} />
    </>
  ),
  search: ({ ink, paper, blue, amber }: Palette): ReactElement => (
    <>
      <Path d="M102 70l20 20" stroke={amber} {...LINE} strokeWidth={9} />
      <Circle cx={83} cy={51} r={26} fill={paper} stroke={ink} strokeWidth={5} />
      <Path d="M68 50a15 15 0 0 1 14-14" stroke={blue} {...LINE} strokeWidth={4} />
    </>
  ),
  done: ({ blue, amber, white }: Palette): ReactElement => (
    <>
      <Circle cx={90} cy={56} r={33} fill={blue} />
      <Path d="M75 57l11 11 20-22" stroke={white} {...LINE} strokeWidth={6} />
      <Circle cx={136} cy={34} r={5} fill={amber} />
      <Circle cx={43} cy={72} r={4} fill={amber} />
      <Circle cx={50} cy={32} r={2.5} fill={blue} />
    </>
  ),
  box: ({ ink, blue, amber, white }: Palette): ReactElement => (
    <>
      <Rect x={54} y={44} width={72} height={46} rx={6} fill={amber} />
      <Rect x={48} y={28} width={84} height={19} rx={5} fill={blue} />
      <Rect x={77} y={58} width={26} height={9} rx={4.5} fill={white} opacity={0.85} />
      <Rect x={32} y={89} width={116} height={6} rx={3} fill={ink} />
    </>
  ),
};
