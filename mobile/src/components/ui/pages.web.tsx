import { View } from 'react-native';
import type { PagesProps } from './pages';

/** pager-view has no web build, and in a browser a sideways swipe already means Back. */
export function Pages({ pages, index }: PagesProps) {
  return pages.map(({ key, content }, position) => (
    // A covered page keeps its size, as a list that measures no rows draws them all.
    <View key={key} role="tabpanel" className={position === index ? 'flex-1' : 'invisible absolute inset-0'}>
      {content}
    </View>
  ));
}
