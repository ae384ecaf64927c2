import { Rect } from 'react-native-svg';

import { t } from '@/translations';

import { DRAWING_COLORS } from './drawingColors';
import { Furniture } from './furniture';
import { DoorSwing, RoomLabel, Stairs, Walls, WindowPane } from './structure';

export function SampleHouse() {
  return (
    <>
      <Rect x={28} y={26} width={664} height={126} rx={18} fill={DRAWING_COLORS.lawn} />
      <Rect x={32} y={168} width={656} height={640} fill={DRAWING_COLORS.wood} />
      <Rect x={400} y={168} width={288} height={282} fill={DRAWING_COLORS.tile} />
      <Rect x={470} y={610} width={218} height={198} fill={DRAWING_COLORS.bathroom} />

      <Furniture shape="tree" x={96} y={90} />
      <Furniture shape="tree" x={630} y={84} angle={170} />
      <Furniture shape="coffeeTable" x={132} y={232} />
      <Furniture shape="sofa" x={48} y={417} angle={-90} />
      <Furniture shape="television" x={390} y={262} angle={90} />
      <Furniture shape="plant" x={366} y={202} />
      <Furniture shape="kitchenCounter" x={680} y={180} angle={90} />
      <Furniture shape="diningTable" x={462} y={270} />
      <Furniture shape="bed" x={42} y={790} angle={-90} />
      <Furniture shape="bath" x={614} y={648} />
      <Furniture shape="toiletAndBasin" x={598} y={800} angle={180} />
      <Furniture shape="plant" x={658} y={576} />
      <Stairs x={520} y={456} width={162} />

      <DoorSwing x={420} y={168} />
      <DoorSwing x={384} y={520} angle={180} />
      <DoorSwing x={300} y={600} angle={90} />
      <DoorSwing x={490} y={610} />
      <DoorSwing x={416} y={808} angle={180} />
      <Walls path="M420 168H32V808H354M416 808H688V168H482M400 168V520H384M322 520H32M300 520V600M300 662V808M400 450H424M496 450H688M490 610H470V808M552 610H688" />
      <WindowPane x={120} y={168} width={190} />
      <WindowPane x={520} y={168} width={90} />
      <WindowPane x={110} y={808} width={120} />
      <WindowPane x={688} y={680} width={80} angle={90} />

      <RoomLabel x={350} y={96} text={t('plans.room.garden')} />
      <RoomLabel x={190} y={478} text={t('plans.room.livingRoom')} />
      <RoomLabel x={518} y={416} text={t('plans.room.kitchen')} />
      <RoomLabel x={166} y={564} text={t('plans.room.bedroom')} />
      <RoomLabel x={385} y={690} text={t('plans.room.hall')} />
      <RoomLabel x={544} y={716} text={t('plans.room.bathroom')} />
    </>
  );
}
