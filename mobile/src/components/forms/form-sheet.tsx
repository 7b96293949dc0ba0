import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/ui';

interface FormSheetProps extends Pick<
  ComponentProps<typeof Sheet>,
  'title' | 'subtitle' | 'onClose' | 'children'
> {
  form: { dirty: boolean; busy: boolean };
  onSave: () => void;
}

/** A short form with Save pinned below it. Open while it is rendered. */
export function FormSheet({ form, onSave, ...sheet }: FormSheetProps) {
  const { t } = useTranslation();
  const save = <Button label={t('actions.save')} busy={form.busy} onPress={onSave} />;
  return <Sheet open dirty={form.dirty} footer={save} {...sheet} />;
}
