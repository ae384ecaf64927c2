import * as fc from 'fast-check';

import { createTimelineUrl, parseTimelineUrl } from './timelineUrl';

it('encodes the home id', () => {
  expect(createTimelineUrl('A&B #1')).toBe('lampcast://timeline?homeId=A%26B%20%231');
});

it('parses every URL that it creates', () => {
  const property = fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (homeId) => {
    expect(parseTimelineUrl(createTimelineUrl(homeId))).toEqual({ homeId });
  });
  fc.assert(property, { seed: 1 });
});

it('ignores other parameters and the fragment', () => {
  expect(parseTimelineUrl('lampcast://timeline/?run=1&homeId=A#top')).toEqual({ homeId: 'A' });
});

it.each(['', '?', '?homeId=', '?homeId=%E0%A4%A', '?otherhomeId=A', '#?homeId=A'])(
  'finds no home in the suffix "%s"',
  (suffix) => {
    expect(parseTimelineUrl(`lampcast://timeline${suffix}`)).toStrictEqual({});
  },
);

it.each(['', '%', 'lampcast://', 'lampcast://timelines', 'other://timeline?homeId=A'])(
  'rejects "%s"',
  (url) => {
    expect(parseTimelineUrl(url)).toBeUndefined();
  },
);
