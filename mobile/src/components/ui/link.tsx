import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { toast } from './toast';

/** Opens a page outside the app. It is plain ink, since crimson has no place on a hazard. */
export function Link({ href, label }: { href: string; label: string }) {
  // In a browser it is a real anchor, which opens itself.
  const anchor: object | undefined = Platform.select({
    web: { href, hrefAttrs: { target: '_blank', rel: 'noreferrer' } },
  });
  const open = () => anchor ?? openURL(href).catch(() => toast.error('linkFailed'));

  return (
    <Tappable
      role="link"
      onPress={open}
      className="max-w-full flex-row items-center gap-1.5 self-start"
      {...anchor}
    >
      <Text variant="small" className="shrink underline">
        {label}
      </Text>
      <Icon name="open-outline" size={14} color="inkQuiet" />
    </Tappable>
  );
}
