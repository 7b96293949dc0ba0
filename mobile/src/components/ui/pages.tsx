import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagesProps {
  pages: { key: string; content: ReactNode }[];
  index: number;
  onSwipe: (index: number) => void;
}

export function Pages({ pages, index, onSwipe }: PagesProps) {
  const pager = useRef<PagerView>(null);
  useEffect(() => pager.current?.setPageWithoutAnimation(index), [index]);

  return (
    <PagerView
      ref={pager}
      style={{ flex: 1 }}
      initialPage={index}
      onPageSelected={(event) => onSwipe(event.nativeEvent.position)}
    >
      {pages.map(({ key, content }, position) => (
        <View key={key} collapsable={false} aria-hidden={position !== index} className="h-full w-full">
          {content}
        </View>
      ))}
    </PagerView>
  );
}
