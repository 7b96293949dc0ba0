import { View } from 'react-native';
import type { PagesProps } from './pages';

/** pager-view has no web build, and in a browser a sideways swipe already means Back. */
export function Pages({ pages, index }: PagesProps) {
  return pages.map(({ key, content }, position) => (
    <View key={key} role="tabpanel" className={position === index ? 'flex-1' : 'hidden'}>
      {content}
    </View>
  ));
}
