import { Text } from '@/components/ui';

export function QuietLines({ lines }: { lines: string[] }) {
  return lines.filter(Boolean).map((line, index) => (
    <Text key={index} variant="small" color="inkHint">
      {line}
    </Text>
  ));
}
