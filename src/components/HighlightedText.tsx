import { Text as NativeText } from 'react-native';

import { splitByMatches } from '@/domain/search/splitByMatches';

import { Text, type TextProps } from './ui/Text';

type Props = Omit<TextProps, 'children'> & { text: string; query: string; searchText: string };

/** Shows text with the parts that match query marked. */
export function HighlightedText({ text, query, searchText, ...props }: Props) {
  if (query === '') return <Text {...props}>{text}</Text>;
  return (
    <Text {...props}>
      {splitByMatches(text, query, searchText).map((segment, index) =>
        segment.isMatch ? (
          <NativeText
            key={index}
            testID="search-match"
            className="bg-accent-soft text-accent-strong"
          >
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
