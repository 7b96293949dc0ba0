import { Image } from 'expo-image';
import { View } from 'react-native';
import { illustrations, type IllustrationName } from './illustrations';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
  /** Without a label the picture is decorative and screen readers skip it. */
  label?: string;
}

export function Illustration({ name, size, label }: IllustrationProps) {
  return (
    <View {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>
      <Image
        source={illustrations[name]}
        style={{ width: size, height: size }}
        contentFit="contain"
        accessibilityLabel=""
        recyclingKey={name}
        testID={`illustration-${name}`}
      />
    </View>
  );
}
