import type { SourceLink } from '@household-care/core/catalog';
import { View } from 'react-native';
import { Link } from '@/components/ui';

/** Labelled by publisher, and numbered where one publisher has several pages. */
export function SourceLinks({ links }: { links: readonly SourceLink[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-5">
      {links.map((link) => {
        const pages = links.filter(({ publisher }) => publisher === link.publisher);
        const label = pages.length > 1 ? `${link.publisher} (${pages.indexOf(link) + 1})` : link.publisher;
        return <Link key={link.url} href={link.url} label={label} />;
      })}
    </View>
  );
}
