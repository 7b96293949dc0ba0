import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Text } from './text';
import type { WashTone } from './tones';

export const Divider = () => <View className="h-px bg-hairline" />;

export function SectionTitle({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pl-1 pt-2">
      <Text variant="overline" color="brandInk" level={2}>
        {title}
      </Text>
      {action && <View className="-my-3 max-w-full">{action}</View>}
    </View>
  );
}

interface SectionProps {
  title?: string;
  action?: ReactNode;
  /** A quiet line under the group. */
  note?: string;
  tone?: WashTone;
  children: ReactNode;
}

/** Rows grouped in one card, with a hairline between them. */
export function Section({ title, action, note, tone, children }: SectionProps) {
  return (
    <View className="gap-2.5">
      {title ? <SectionTitle title={title} action={action} /> : null}
      <Card flush tone={tone}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {note ? (
        <Text variant="small" color="inkHint" className="px-1">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
