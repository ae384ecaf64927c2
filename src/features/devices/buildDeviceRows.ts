import { groupBy, partition } from 'es-toolkit';

import type { SegmentPosition } from '@/components/ui/Card';
import type { ProblemItem } from '@/domain/devices/problems';
import type { DeviceItem, DeviceListItem, SceneItem } from '@/domain/devices/types';
import type { Endpoint, Room } from '@/domain/home/types';
import { t } from '@/translations';

type RowContent = { key: string } & (
  | { type: 'device'; item: DeviceItem }
  | { type: 'strip'; item: DeviceItem; isExpanded: boolean }
  | { type: 'socket'; item: DeviceItem; endpoint: Endpoint }
  | { type: 'scene'; item: SceneItem }
  | { type: 'problem'; item: ProblemItem }
);

type Section = { title: string; items: DeviceListItem[] };

export type DeviceListRow =
  (RowContent & SegmentPosition) | ({ type: 'header'; key: string } & Section);

/** Appends a header and one card of contents to rows. */
function appendSection(rows: DeviceListRow[], section: Section, contents: RowContent[]) {
  if (contents.length === 0) return;
  rows.push({ type: 'header', key: `header:${rows.length}`, ...section });
  contents.forEach((content, index) =>
    rows.push({ ...content, isFirst: index === 0, isLast: index === contents.length - 1 }),
  );
}

function buildItemContents(
  item: DeviceListItem,
  isExpanded: (strip: DeviceItem) => boolean,
): RowContent[] {
  const key = item.id;
  if (item.type === 'scene') return [{ type: 'scene', key, item }];
  if (item.type === 'device') return [{ type: 'device', key, item }];
  const sockets = isExpanded(item) ? item.endpoints : [];
  return [
    { type: 'strip', key, item, isExpanded: sockets.length > 0 },
    ...sockets.map((endpoint): RowContent => ({
      type: 'socket',
      key: `socket:${endpoint.id}`,
      item,
      endpoint,
    })),
  ];
}

/** Rooms keep the home's order. A device whose room is unknown comes last. */
function groupByRoom(devices: DeviceItem[], rooms: Room[]): Section[] {
  const devicesByRoomId = groupBy(devices, ({ accessory }) => accessory.roomId ?? '');
  return [
    ...rooms.map(({ id, name }) => ({ title: name, items: devicesByRoomId[id] ?? [] })),
    {
      title: t('devices.section.noRoom'),
      items: devices.filter(({ roomName }) => roomName === undefined),
    },
  ];
}

/** Groups devices by rooms if given, and otherwise keeps their ranking. Scenes follow either way. */
export function buildDeviceRows(
  items: DeviceListItem[],
  rooms: Room[] | undefined,
  isExpanded: (strip: DeviceItem) => boolean,
): DeviceListRow[] {
  const [scenes, devices] = partition(items, (item) => item.type === 'scene');
  const deviceSections = rooms
    ? groupByRoom(devices, rooms)
    : [{ title: t('common.tab.Devices'), items: devices }];
  const rows: DeviceListRow[] = [];
  for (const section of [...deviceSections, { title: t('devices.filter.scene'), items: scenes }]) {
    appendSection(
      rows,
      section,
      section.items.flatMap((item) => buildItemContents(item, isExpanded)),
    );
  }
  return rows;
}

export function buildProblemRows(items: ProblemItem[]): DeviceListRow[] {
  const rows: DeviceListRow[] = [];
  for (const problem of ['notResponding', 'jammed'] as const) {
    appendSection(
      rows,
      { title: t(`devices.section.${problem}`), items: [] },
      items
        .filter((item) => item.problem === problem)
        .map((item) => ({ type: 'problem', key: `problem:${item.id}`, item })),
    );
  }
  return rows;
}
