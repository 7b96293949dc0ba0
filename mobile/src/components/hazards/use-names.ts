import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n';

/** "Miso, Luna and 4 more". One name is never swapped for "1 more". */
export function useNames() {
  const { t } = useTranslation('hazards');
  const format = useFormat();
  return (members: readonly { name: string }[], most = Infinity) => {
    const names = members.map(({ name }) => name);
    if (names.length <= most + 1) return format.list(names);
    return format.list([...names.slice(0, most), t('more', { count: names.length - most })]);
  };
}
