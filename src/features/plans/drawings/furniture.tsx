import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { DRAWING_COLORS } from './drawingColors';
import { getTransform, type Placement } from './structure';

const { fabric, foliage, glass, rug, wall } = DRAWING_COLORS;

const SHAPES = {
  sofa: (
    <>
      <Rect width={180} height={70} rx={14} fill={fabric} />
      <Rect x={16} y={18} width={74} height={52} rx={8} />
      <Rect x={90} y={18} width={74} height={52} rx={8} />
    </>
  ),
  armchair: (
    <>
      <Rect width={66} height={62} rx={16} fill={fabric} />
      <Rect x={12} y={16} width={42} height={46} rx={8} />
    </>
  ),
  coffeeTable: (
    <>
      <Rect width={150} height={190} rx={12} fill={rug} stroke="none" />
      <Rect x={46} y={45} width={58} height={100} rx={29} />
    </>
  ),
  television: (
    <>
      <Rect width={130} height={28} rx={5} />
      <Rect x={18} y={9} width={94} height={5} rx={2} fill={wall} stroke="none" />
    </>
  ),
  diningTable: (
    <>
      <Rect x={14} width={34} height={100} rx={10} fill={fabric} />
      <Rect x={64} width={34} height={100} rx={10} fill={fabric} />
      <Rect y={17} width={112} height={66} rx={10} />
    </>
  ),
  kitchenCounter: (
    <>
      <Rect width={256} height={52} rx={4} />
      <Rect x={34} y={12} width={58} height={30} rx={8} fill={glass} fillOpacity={0.4} />
      <Path d="M63 5v13M128 0v52M186 0v52M206 0v52" fill="none" />
      <Circle cx={145} cy={15} r={7} />
      <Circle cx={169} cy={15} r={7} />
      <Circle cx={145} cy={37} r={7} />
      <Circle cx={169} cy={37} r={7} />
    </>
  ),
  bed: (
    <>
      <Rect width={34} height={34} rx={6} />
      <Rect x={174} width={34} height={34} rx={6} />
      <Rect x={40} width={128} height={160} rx={9} />
      <Rect x={50} y={10} width={49} height={28} rx={9} />
      <Rect x={109} y={10} width={49} height={28} rx={9} />
      <Rect x={40} y={50} width={128} height={110} rx={9} fill={fabric} />
      <Path d="M40 70h128" />
    </>
  ),
  wardrobe: <Path d="M0 0h120v36H0ZM60 0v36M52 29h-8M68 29h8" />,
  bath: (
    <>
      <Rect width={66} height={150} rx={8} />
      <Rect x={8} y={9} width={50} height={132} rx={25} fill={glass} fillOpacity={0.4} />
      <Circle cx={33} cy={28} r={3} />
    </>
  ),
  toiletAndBasin: (
    <>
      <Ellipse cx={20} cy={31} rx={16} ry={22} />
      <Rect width={40} height={15} rx={4} />
      <Rect x={58} width={52} height={36} rx={7} />
      <Ellipse cx={84} cy={19} rx={17} ry={10} fill={glass} fillOpacity={0.4} />
    </>
  ),
  plant: (
    <G fill={foliage} stroke="none">
      <Circle cx={-7} cy={4} r={11} />
      <Circle cx={7} cy={4} r={11} />
      <Circle cy={-8} r={11} />
    </G>
  ),
  tree: (
    <G fill={foliage} stroke="none">
      <Circle r={38} opacity={0.7} />
      <Circle cx={44} cy={-12} r={24} opacity={0.7} />
      <Circle cx={-4} cy={-3} r={22} />
    </G>
  ),
};

export function Furniture({ shape, ...placement }: Placement & { shape: keyof typeof SHAPES }) {
  return (
    <G
      transform={getTransform(placement)}
      fill={DRAWING_COLORS.furniture}
      stroke={DRAWING_COLORS.line}
      strokeWidth={1.5}
    >
      {SHAPES[shape]}
    </G>
  );
}
