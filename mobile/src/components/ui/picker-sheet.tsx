import { deburr } from 'es-toolkit/string';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { classes } from './classes';
import { Field } from './field';
import { Icon } from './icon';
import type { Option } from './option';
import { Sheet } from './sheet';
import { Tappable } from './tappable';
import { Text } from './text';

const SEARCH_FROM = 16;
const MOST_SHOWN = 60;

export interface PickerProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface PickerSheetProps<Value> extends PickerProps<Value> {
  open: boolean;
  onClose: () => void;
  title: string;
}

const searchable = (text: string) =>
  deburr(text)
    .toLowerCase()
    .replace(/[\s_]+/g, ' ')
    .trim();

/** A long list gets a search box, and starts with the current choice. */
export function PickerSheet<Value>(props: PickerSheetProps<Value>) {
  return props.open ? <OpenPicker {...props} /> : null;
}

function OpenPicker<Value>({ title, options, value, onChange, onClose }: PickerSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const long = options.length >= SEARCH_FROM;
  const matches = options.filter(({ label, description = '' }) =>
    searchable(`${label} ${description}`).includes(searchable(query)),
  );
  if (long) matches.sort((a, b) => Number(b.value === value) - Number(a.value === value));

  return (
    <Sheet open onClose={onClose} title={title} tall={long}>
      {long && (
        <Field
          hideLabel
          icon="search"
          label={t('actions.search')}
          placeholder={t('actions.search')}
          autoCorrect={false}
          value={query}
          onChange={setQuery}
        />
      )}
      <View role="radiogroup" aria-label={title} className="-mx-2">
        {matches.slice(0, MOST_SHOWN).map((option) => {
          const chosen = option.value === value;
          return (
            <Tappable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              className={classes(
                'min-h-[52px] flex-row items-center gap-3 rounded-field px-3 py-2',
                chosen && 'bg-brand-wash',
              )}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            >
              {option.icon && <Icon name={option.icon} color={chosen ? 'brandInk' : 'inkQuiet'} />}
              <View className="flex-1">
                <Text variant={chosen ? 'strong' : 'body'} color={chosen ? 'brandInk' : 'ink'}>
                  {option.label}
                </Text>
                {option.description ? (
                  <Text variant="small" color="inkQuiet">
                    {option.description}
                  </Text>
                ) : null}
              </View>
              {chosen && <Icon name="checkmark-circle" size={22} color="brandInk" />}
            </Tappable>
          );
        })}
      </View>
      {matches.length === 0 && <Text color="inkHint">{t('noMatches')}</Text>}
      {matches.length > MOST_SHOWN && <Text color="inkHint">{t('moreMatches')}</Text>}
    </Sheet>
  );
}
