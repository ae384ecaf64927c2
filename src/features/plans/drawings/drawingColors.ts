/** A sample plan is a picture, like a photographed one, so its colours do not follow the theme. */
export const DRAWING_COLORS = {
  wall: '#3B3F4A',
  line: '#BDB5A6',
  label: '#6F6859',
  wood: '#F7F0E4',
  tile: '#EDF0F4',
  bathroom: '#E2F0F4',
  glass: '#B5DDF2',
  furniture: '#FFFFFF',
  fabric: '#E3E7F3',
  rug: '#EDE2CE',
  lawn: '#E6F2D6',
  foliage: '#C5E0A5',
};
