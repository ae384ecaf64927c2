import { View, type ViewProps } from 'react-native';

import { COLUMN_STYLE } from './layout';

export function Column({ style, ...props }: ViewProps) {
  return <View style={[COLUMN_STYLE, style]} {...props} />;
}
