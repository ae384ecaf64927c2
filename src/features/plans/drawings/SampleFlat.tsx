import { Rect } from 'react-native-svg';

import { t } from '@/translations';

import { DRAWING_COLORS } from './drawingColors';
import { Furniture } from './furniture';
import { DoorSwing, RoomLabel, Walls, WindowPane } from './structure';

export function SampleFlat() {
  return (
    <>
      <Rect
        x={32}
        y={32}
        width={368}
        height={110}
        rx={8}
        fill={DRAWING_COLORS.lawn}
        stroke={DRAWING_COLORS.line}
        strokeWidth={3}
      />
      <Rect x={32} y={136} width={368} height={592} fill={DRAWING_COLORS.wood} />
      <Rect x={399} y={32} width={289} height={490} fill={DRAWING_COLORS.wood} />
      <Rect x={32} y={480} width={368} height={248} fill={DRAWING_COLORS.tile} />
      <Rect x={400} y={520} width={288} height={208} fill={DRAWING_COLORS.bathroom} />

      <Furniture shape="plant" x={68} y={70} />
      <Furniture shape="plant" x={364} y={68} angle={40} />
      <Furniture shape="coffeeTable" x={132} y={186} />
      <Furniture shape="sofa" x={48} y={371} angle={-90} />
      <Furniture shape="television" x={390} y={216} angle={90} />
      <Furniture shape="diningTable" x={76} y={516} />
      <Furniture shape="kitchenCounter" x={390} y={720} angle={180} />
      <Furniture shape="plant" x={72} y={690} />
      <Furniture shape="bed" x={678} y={66} angle={90} />
      <Furniture shape="armchair" x={412} y={84} angle={-35} />
      <Furniture shape="wardrobe" x={678} y={362} angle={180} />
      <Furniture shape="bath" x={614} y={568} />
      <Furniture shape="toiletAndBasin" x={560} y={720} angle={180} />

      <DoorSwing x={300} y={136} />
      <DoorSwing x={486} y={370} angle={180} />
      <DoorSwing x={424} y={520} />
      <DoorSwing x={688} y={414} angle={90} />
      <Walls path="M300 136H32V728H688V476M688 414V32H400V400M362 136H400M400 370H424M486 370H688M400 490V728M400 520H424M486 520H688" />
      <WindowPane x={80} y={136} width={180} />
      <WindowPane x={480} y={32} width={130} />
      <WindowPane x={32} y={510} width={120} angle={90} />

      <RoomLabel x={216} y={90} text={t('plans.room.balcony')} />
      <RoomLabel x={210} y={432} text={t('plans.room.livingRoom')} />
      <RoomLabel x={284} y={600} text={t('plans.room.kitchen')} />
      <RoomLabel x={566} y={296} text={t('plans.room.bedroom')} />
      <RoomLabel x={520} y={452} text={t('plans.room.hall')} />
      <RoomLabel x={510} y={634} text={t('plans.room.bathroom')} />
    </>
  );
}
